import { z } from 'zod';

import { canReadFolder, canWriteFolder } from '../../../access/folder-access.ts';
import { Folder } from '../../../models/folder.ts';
import { User } from '../../../models/user.ts';
import { assertReferencesExist } from '../input-checks.ts';
import { getRecord } from '../versioned-records.ts';
import { folderAccessSchema } from './schemas.ts';

const accessLevelSchema = z.enum(['none', 'read', 'write']);

export const accessPreviewInputSchema = folderAccessSchema.extend({
  folderId: z.uuid().optional().meta({ description: 'Omitted for a new folder' }),
});

export const accessChangeSchema = z
  .object({ email: z.string(), displayName: z.string(), before: accessLevelSchema, after: accessLevelSchema })
  .meta({ id: 'AccessChange' });

function getAccessLevel(user: User, folder?: Parameters<typeof canWriteFolder>[1]): z.infer<typeof accessLevelSchema> {
  if (!folder || !canReadFolder(user, folder)) {
    return 'none';
  }
  return canWriteFolder(user, folder) ? 'write' : 'read';
}

/** Lists every active user whose access to the folder would differ with the proposed access lists. */
export async function previewFolderAccess(
  administrator: User,
  { folderId, ...proposedAccess }: z.infer<typeof accessPreviewInputSchema>,
): Promise<z.infer<typeof accessChangeSchema>[]> {
  const { environmentId } = administrator;
  const departmentIds = [...proposedAccess.allowedDepartments, ...proposedAccess.writeDepartments];
  await assertReferencesExist(environmentId, { departmentIds });
  const currentFolder = folderId ? await getRecord(Folder, administrator, folderId) : undefined;
  const users = await User.findAll({ where: { environmentId, active: true }, order: ['displayName', 'id'], raw: true });

  return users
    .map((user) => ({
      email: user.email,
      displayName: user.displayName,
      before: getAccessLevel(user, currentFolder),
      after: getAccessLevel(user, { ...proposedAccess, environmentId }),
    }))
    .filter(({ before, after }) => before !== after);
}

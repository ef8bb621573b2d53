import type { Transaction } from 'sequelize';

import { MAX_NAME_LENGTH } from '../../contract/admin-input.ts';
import { ApiError } from '../../errors.ts';
import { Folder } from '../../models/folder.ts';
import { normalizeText } from '../../text-processing/normalize-text.ts';
import { findDepartmentNames } from '../admin/departments/find-department-names.ts';
import { nameSchema } from '../admin/schemas.ts';
import { lockConfiguration } from '../admin/write-routes.ts';
import { recordAuditEvents } from '../audit/record-audit-event.ts';
import type { ImportTarget } from './load-import-target.ts';

/** The console does not allow sibling names that differ only in letter case or homoglyphs. */
function getSiblingKey(parentId: string | null, name: string): string {
  return `${parentId}/${normalizeText(name)}`;
}

function parseFolderName(text: string, folderPath: string): string {
  const { data: name } = nameSchema.safeParse(text);
  if (!name) {
    const message = `each folder name must have 1 to ${MAX_NAME_LENGTH} characters, received "${folderPath}"`;
    throw new ApiError('validation_failed', message);
  }
  return name;
}

/**
 * Maps each path, such as `Contracts/2024`, to a folder. A missing folder is built but not saved.
 * It takes the configuration lock, so that the result holds until `transaction` ends.
 */
export async function planFolders(target: ImportTarget, folderPaths: Iterable<string>, transaction: Transaction) {
  const environmentId = target.environment.id;
  await lockConfiguration(environmentId, transaction);
  const existingFolders = await Folder.findAll({ where: { environmentId }, transaction });
  const foldersByKey = new Map(existingFolders.map((folder) => [getSiblingKey(folder.parentId, folder.name), folder]));
  const newFolders: Folder[] = [];

  function resolveFolder(names: string[]): Folder {
    const parentId = names.length > 1 ? resolveFolder(names.slice(0, -1)).id : null;
    const name = parseFolderName(names.at(-1) ?? '', names.join('/'));
    const key = getSiblingKey(parentId, name);
    let folder = foldersByKey.get(key);
    if (!folder) {
      folder = Folder.build({ environmentId, parentId, name, ...target.newFolderAccess });
      foldersByKey.set(key, folder);
      newFolders.push(folder);
    }
    return folder;
  }

  const foldersByPath = new Map(
    [...folderPaths].map((folderPath) => [folderPath, resolveFolder(folderPath.split('/'))]),
  );
  return { foldersByPath, newFolders };
}

export async function saveNewFolders(target: ImportTarget, folders: Folder[], transaction: Transaction): Promise<void> {
  const { environment, newFolderAccess } = target;
  const access = {
    ...newFolderAccess,
    allowedDepartments: await findDepartmentNames(newFolderAccess.allowedDepartments, transaction),
    writeDepartments: await findDepartmentNames(newFolderAccess.writeDepartments, transaction),
  };
  const rows = folders.map((folder) => folder.get());

  await Folder.bulkCreate(rows, { returning: false, transaction });
  await recordAuditEvents(
    { id: null, environmentId: environment.id },
    rows.map(({ name }) => ({ category: 'configuration', action: 'folder_created', details: { name, ...access } })),
    transaction,
  );
}

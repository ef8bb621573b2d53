import type { Transaction } from 'sequelize';

import { canWriteFolder } from '../../access/folder-access.ts';
import { ApiError } from '../../errors.ts';
import type { Document } from '../../models/document.ts';
import { Folder } from '../../models/folder.ts';
import type { User } from '../../models/user.ts';
import { reconcileOpenTasks } from '../workflows/reconcile-open-tasks.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { lockDocumentForAction } from './lock-document-for-action.ts';
import { saveDocumentVersion } from './save-document-version.ts';
import type { DocumentWriteResult } from './schemas.ts';

/** Sets the document's folder. Returns the ids for the movement event, or undefined when the folder is the same. */
export function applyFolderChange(document: Document, folder: Folder) {
  const sourceFolderId = document.folderId;
  document.set({ folderId: folder.id });
  document.folder = folder;
  return sourceFolderId === folder.id ? undefined : { sourceFolderId, targetFolderId: folder.id };
}

/** Needs write access to both folders. A hidden target and a missing one get the same refusal. */
export async function moveDocument(
  user: User,
  input: VersionedInput & { folderId: string },
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document } = await lockDocumentForAction(user, input, 'move', transaction);
  const folder = await Folder.findByPk(input.folderId, { transaction });
  if (!folder || !canWriteFolder(user, folder)) {
    throw new ApiError('folder_write_forbidden', `user ${user.id} cannot write to folder ${input.folderId}`);
  }

  const folderChange = applyFolderChange(document, folder);
  if (!folderChange) {
    return { documentId: document.id, version: document.version };
  }
  await reconcileOpenTasks(document, transaction);
  const stageId = document.currentStageId;
  return saveDocumentVersion(user, document, { action: 'moved', stageId, ...folderChange }, transaction);
}

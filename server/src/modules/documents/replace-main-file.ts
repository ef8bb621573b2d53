import type { Transaction } from 'sequelize';

import { DocumentFile } from '../../models/document-file.ts';
import type { User } from '../../models/user.ts';
import type { StoredFile } from '../files/store-file.ts';
import { addDocumentFile } from './add-document-file.ts';
import { describeChange } from './document-changes.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { lockDocumentForAction } from './lock-document-for-action.ts';
import { saveDocumentVersion } from './save-document-version.ts';
import type { DocumentWriteResult } from './schemas.ts';

/** The replaced file keeps its row and its stored content. */
export async function replaceMainFile(
  user: User,
  input: VersionedInput & { file: StoredFile },
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document } = await lockDocumentForAction(user, input, 'edit_content', transaction);
  const where = { documentId: document.id, kind: 'main', replacedAt: null };
  const oldFile = await DocumentFile.findOne({ where, rejectOnEmpty: true, transaction });

  await oldFile.update({ replacedAt: new Date() }, { transaction });
  const newFile = await addDocumentFile(document, { ...input.file, kind: 'main' }, transaction);
  document.set({ pageCount: newFile.pageCount });

  const changes = [describeChange('main_file', oldFile.fileName, newFile.fileName)];
  const event = { stageId: document.currentStageId, changes, isContentChange: true };
  return saveDocumentVersion(user, document, { action: 'updated', ...event }, transaction);
}

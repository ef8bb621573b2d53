import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import type { User } from '../../models/user.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { addDocumentFile } from '../documents/add-document-file.ts';
import { applyEdits, describeChange, hasContentChange, type DocumentEdits } from '../documents/document-changes.ts';
import { saveDocumentVersion } from '../documents/save-document-version.ts';
import type { DocumentWriteResult } from '../documents/schemas.ts';
import type { StoredFile } from '../files/store-file.ts';
import { lockOpenTask, type TaskActionInput } from './lock-open-task.ts';

/** Lets the assignee edit the document or attach a file, also without write access. The task stays open. */
export async function supplementTask(
  user: User,
  input: TaskActionInput & DocumentEdits & { file?: StoredFile; note?: string },
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document, task } = await lockOpenTask(user, input, transaction);
  const { fields } = await getDocumentType(document.environmentId, document.type, transaction);

  const changes = applyEdits(document, fields, input);
  if (input.file) {
    await addDocumentFile(document, { ...input.file, kind: 'attachment' }, transaction);
    changes.push(describeChange('attachment', null, input.file.fileName));
  }
  if (changes.length === 0) {
    throw new ApiError('supplement_empty', 'a supplement must have a file, a changed title or changed metadata');
  }

  const { stageId, onBehalfOfId } = task;
  const isContentChange = hasContentChange(changes, fields);
  const event = { stageId, onBehalfOfId, changes, isContentChange, note: input.note || null };
  return saveDocumentVersion(user, document, { action: 'supplemented', ...event }, transaction);
}

import type { Transaction } from 'sequelize';

import { assertActionAllowed } from '../../access/get-allowed-actions.ts';
import type { DocumentChange } from '../../models/movement-event.ts';
import type { User } from '../../models/user.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { applyEdits, applyTypeChange, hasContentChange, type DocumentEdits } from './document-changes.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { lockDocumentForAction } from './lock-document-for-action.ts';
import { saveDocumentVersion } from './save-document-version.ts';
import type { DocumentWriteResult } from './schemas.ts';

/** Changes the title, fields or a draft's type. An input that changes nothing keeps the version. */
export async function updateDocument(
  user: User,
  input: VersionedInput & DocumentEdits & { type?: string },
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const context = await lockDocumentForAction(user, input, 'edit', transaction);
  const { document } = context;
  const documentType = await getDocumentType(user.environmentId, input.type ?? document.type, transaction);

  const changes: DocumentChange[] = [];
  if (documentType.key !== document.type) {
    assertActionAllowed(context, 'change_type');
    const oldType = await getDocumentType(user.environmentId, document.type, transaction);
    changes.push(...applyTypeChange(document, oldType, documentType));
  }
  changes.push(...applyEdits(document, documentType.fields, input));
  if (changes.length === 0) {
    return { documentId: document.id, version: document.version };
  }

  const isContentChange = hasContentChange(changes, documentType.fields);
  if (isContentChange) {
    assertActionAllowed(context, 'edit_content');
  }
  const stageId = document.currentStageId;
  return saveDocumentVersion(user, document, { action: 'updated', stageId, changes, isContentChange }, transaction);
}

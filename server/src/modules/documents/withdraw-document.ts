import type { Transaction } from 'sequelize';

import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { endWorkflow, getCurrentStageId } from '../workflows/stage-transitions.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { lockDocumentForAction } from './lock-document-for-action.ts';
import { saveDocumentVersion } from './save-document-version.ts';
import type { DocumentWriteResult } from './schemas.ts';

/** Cancels the open tasks and makes the document a draft. The caller has authorized `actor`. */
export async function withdrawLockedDocument(
  actor: User,
  document: Document,
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const stageId = getCurrentStageId(document);
  await endWorkflow(document, 'draft', transaction);
  return saveDocumentVersion(actor, document, { action: 'withdrawn', stageId }, transaction);
}

export async function withdrawDocument(
  user: User,
  input: VersionedInput,
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document } = await lockDocumentForAction(user, input, 'withdraw', transaction);
  return withdrawLockedDocument(user, document, transaction);
}

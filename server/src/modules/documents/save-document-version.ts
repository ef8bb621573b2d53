import type { Transaction } from 'sequelize';

import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { indexDocument } from '../search-index/index-document.ts';
import { recordMovementEvent, type MovementEventInput } from '../workflows/record-movement-event.ts';
import type { DocumentWriteResult } from './schemas.ts';

/** The last step of every document write: saves the changed attributes as the next version and records the event. */
export async function saveDocumentVersion(
  actor: User,
  document: Document,
  event: MovementEventInput,
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  document.set({ version: document.version + 1, updatedAt: new Date() });
  await document.save({ transaction });
  await indexDocument(document, transaction);
  await recordMovementEvent(actor, document, event, transaction);
  return { documentId: document.id, version: document.version };
}

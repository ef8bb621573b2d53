import type { Transaction } from 'sequelize';

import type { User } from '../../models/user.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { lockDocumentForAction } from './lock-document-for-action.ts';
import { saveDocumentVersion } from './save-document-version.ts';
import type { DocumentWriteResult } from './schemas.ts';

export async function archiveDocument(
  user: User,
  input: VersionedInput,
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document } = await lockDocumentForAction(user, input, 'archive', transaction);
  document.set({ status: 'archived', archivedFromStatus: document.status });
  return saveDocumentVersion(user, document, { action: 'archived' }, transaction);
}

export async function restoreDocument(
  user: User,
  input: VersionedInput,
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document } = await lockDocumentForAction(user, input, 'restore', transaction);
  document.set({ status: document.archivedFromStatus ?? 'draft', archivedFromStatus: null });
  return saveDocumentVersion(user, document, { action: 'restored' }, transaction);
}

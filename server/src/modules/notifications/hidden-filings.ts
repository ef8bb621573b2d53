import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import type { Document } from '../../models/document.ts';

// A rule can file an upload where its owner cannot read. That owner is still told the final status,
// unlike an owner who loses access later.

export async function recordHiddenFiling({ id }: Document, transaction: Transaction): Promise<void> {
  await queryRows('INSERT INTO hidden_filings VALUES ($id) ON CONFLICT DO NOTHING', { id }, transaction);
}

export async function hasHiddenFiling({ id }: Document, transaction: Transaction): Promise<boolean> {
  const rows = await queryRows('SELECT 1 FROM hidden_filings WHERE document_id = $id', { id }, transaction);
  return rows.length > 0;
}

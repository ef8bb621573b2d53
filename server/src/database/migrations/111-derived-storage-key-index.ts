import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = 'CREATE UNIQUE INDEX ON document_files (derived_storage_key) WHERE derived_storage_key IS NOT NULL';

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

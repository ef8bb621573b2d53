import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE INDEX documents_by_title ON documents (folder_id, title, id);
  CREATE INDEX documents_by_due_time ON documents (folder_id, coalesce(due_at, 'infinity'), id);
  CREATE INDEX documents_to_reconcile ON documents (environment_id, id) WHERE status = 'in_process';
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

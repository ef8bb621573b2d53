import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// Existing entries lack the stems of words beside a number, and the prefixes of serial numbers and dotted dates.
// They stay searchable while a job rewrites them.
const SQL = "SELECT graphile_worker.add_job('rebuild-search-index') WHERE EXISTS (SELECT FROM documents)";

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// Unlogged, because a heartbeat is obsolete within seconds and so need not survive a database crash.
const SQL = `
  CREATE UNLOGGED TABLE job_heartbeats (
    job_id bigint PRIMARY KEY,
    sent_at timestamptz NOT NULL
  );
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE TABLE saved_filters (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text COLLATE "uk-x-icu" NOT NULL,
    criteria jsonb NOT NULL
  );
  CREATE INDEX ON saved_filters (owner_id);
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

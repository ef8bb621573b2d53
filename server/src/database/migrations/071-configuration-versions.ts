import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// A document type's version also covers its folder rules and workflow; a user's covers their substitutions.
const SQL = `
  ALTER TABLE environments ADD COLUMN version integer NOT NULL DEFAULT 1;
  ALTER TABLE roles ADD COLUMN version integer NOT NULL DEFAULT 1;
  ALTER TABLE departments ADD COLUMN version integer NOT NULL DEFAULT 1;
  ALTER TABLE users ADD COLUMN version integer NOT NULL DEFAULT 1;
  ALTER TABLE folders ADD COLUMN version integer NOT NULL DEFAULT 1;
  ALTER TABLE document_types ADD COLUMN version integer NOT NULL DEFAULT 1;

  CREATE INDEX ON users (environment_id, display_name, id);
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

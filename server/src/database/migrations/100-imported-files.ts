import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// The index holds a hash of the path, because a path can exceed the size limit of an index entry.
const SQL = `
  CREATE TABLE imported_files (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    environment_id uuid NOT NULL,
    relative_path text NOT NULL,
    sha256 text NOT NULL
  );
  CREATE UNIQUE INDEX ON imported_files (environment_id, md5(relative_path), sha256);
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

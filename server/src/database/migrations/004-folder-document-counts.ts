import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// Counting per request grows with the archive, so statement-level triggers maintain one counter per folder.
// ORDER BY gives opposite moves (A to B, B to A) the same lock order.
const SQL = `
  CREATE TABLE folder_document_counts (
    folder_id uuid PRIMARY KEY REFERENCES folders ON DELETE CASCADE,
    document_count integer NOT NULL
  );

  CREATE FUNCTION count_inserted_documents() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN
    INSERT INTO folder_document_counts AS counts
    SELECT folder_id, count(*) FROM new_rows GROUP BY folder_id ORDER BY folder_id
    ON CONFLICT (folder_id) DO UPDATE SET document_count = counts.document_count + excluded.document_count;
    RETURN NULL;
  END';

  CREATE FUNCTION count_moved_documents() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN
    INSERT INTO folder_document_counts AS counts
    SELECT folder_id, sum(delta)
    FROM (SELECT folder_id, 1 AS delta FROM new_rows UNION ALL SELECT folder_id, -1 FROM old_rows) AS deltas
    GROUP BY folder_id HAVING sum(delta) <> 0 ORDER BY folder_id
    ON CONFLICT (folder_id) DO UPDATE SET document_count = counts.document_count + excluded.document_count;
    RETURN NULL;
  END';

  CREATE TRIGGER count_inserted_documents AFTER INSERT ON documents
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION count_inserted_documents();

  CREATE TRIGGER count_moved_documents AFTER UPDATE ON documents
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION count_moved_documents();
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// - Keys are arrays, because a tsvector holds at most 1 MB, 16,383 positions and 256 positions of one word.
// - `toast_tuple_target` moves the arrays out of the table, so that reading many matches reads few pages.
// - The first two index columns divide the entries into blocks, so that a search can read the newest ones first.
// - Every search scans the index's pending list, hence its low limit, in kilobytes.
// - The trigger copies the filter columns in the transaction that changes them.
const SQL = `
  CREATE TABLE search_entries (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    sequence_number integer GENERATED ALWAYS AS IDENTITY,
    folder_id uuid NOT NULL,
    type text COLLATE "C" NOT NULL,
    status text COLLATE "C" NOT NULL,
    department_ids uuid[] NOT NULL,
    created_at timestamptz(3) NOT NULL,
    field_terms text NOT NULL DEFAULT '',
    field_words text NOT NULL DEFAULT '',
    field_keys text[] COLLATE "C" NOT NULL DEFAULT '{}',
    content_keys text[] COLLATE "C" NOT NULL DEFAULT '{}'
  ) WITH (toast_tuple_target = 512);

  CREATE INDEX search_entries_keys ON search_entries USING gin (
    (ARRAY[sequence_number / 512]),
    (ARRAY[sequence_number / 16384]),
    (field_keys || content_keys),
    (ARRAY[folder_id]),
    (ARRAY[type]),
    (ARRAY[status]),
    department_ids
  ) WITH (gin_pending_list_limit = 512);
  CREATE INDEX search_entries_by_week ON search_entries (
    date_trunc('week', created_at AT TIME ZONE 'UTC'),
    sequence_number
  );

  CREATE FUNCTION copy_search_filter_columns() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN
    UPDATE search_entries
    SET folder_id = NEW.folder_id, type = NEW.type, status = NEW.status, department_ids = NEW.department_ids,
      created_at = NEW.created_at
    WHERE document_id = NEW.id;
    RETURN NULL;
  END';

  CREATE TRIGGER copy_search_filter_columns AFTER UPDATE ON documents FOR EACH ROW
  WHEN (
    (OLD.folder_id, OLD.type, OLD.status, OLD.department_ids, OLD.created_at) <>
    (NEW.folder_id, NEW.type, NEW.status, NEW.department_ids, NEW.created_at)
  )
  EXECUTE FUNCTION copy_search_filter_columns();

  CREATE TABLE search_pages (
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    file_id uuid NOT NULL,
    page_number integer NOT NULL,
    terms text NOT NULL,
    PRIMARY KEY (document_id, file_id, page_number)
  );
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

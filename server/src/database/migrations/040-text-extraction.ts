import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  ALTER TABLE document_files ADD unavailable_reason text, ADD derived_storage_key text, ADD derived_byte_count integer;

  ALTER TABLE file_pages ADD needs_ocr boolean NOT NULL DEFAULT false;

  CREATE TABLE file_thumbnails (
    file_id uuid NOT NULL REFERENCES document_files,
    page_number integer NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (file_id, page_number)
  );
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

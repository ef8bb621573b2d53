import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE TABLE ai_actions (
    id uuid PRIMARY KEY,
    environment_id uuid NOT NULL REFERENCES environments,
    name text COLLATE "uk-x-icu" NOT NULL,
    allowed_roles text[] NOT NULL,
    engine text NOT NULL CHECK (engine IN ('language_model', 'field_extraction', 'text_cleanup')),
    prompt_template text NOT NULL DEFAULT '',
    output_mode text NOT NULL CHECK (output_mode IN ('metadata', 'text', 'new_document')),
    version integer NOT NULL DEFAULT 1
  );
  CREATE INDEX ON ai_actions (environment_id);
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

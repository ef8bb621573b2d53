import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE TABLE ai_runs (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('summary', 'action')),
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    document_version integer NOT NULL,
    file_id uuid NOT NULL REFERENCES document_files ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    action_id uuid REFERENCES ai_actions ON DELETE SET NULL,
    action_name text NOT NULL,
    method text NOT NULL,
    output_mode text NOT NULL,
    state text NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed')),
    error text,
    output text,
    sentences jsonb NOT NULL,
    proposals jsonb NOT NULL,
    created_document_id uuid REFERENCES documents ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    finished_at timestamptz
  );
  CREATE UNIQUE INDEX ON ai_runs (document_id, document_version) WHERE kind = 'summary';
  CREATE INDEX ON ai_runs (document_id);
  CREATE INDEX ON ai_runs (file_id, user_id, created_at);
  CREATE INDEX ON ai_runs (created_document_id) WHERE created_document_id IS NOT NULL;
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

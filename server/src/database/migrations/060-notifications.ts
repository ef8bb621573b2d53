import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    kind text NOT NULL CHECK (kind IN ('task', 'approval', 'comment', 'status')),
    event text NOT NULL,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    discussion_id uuid,
    stage_id uuid REFERENCES stages,
    actor_id uuid REFERENCES users,
    requires_read_access boolean NOT NULL DEFAULT true,
    read boolean NOT NULL DEFAULT false,
    email_queued_at timestamptz(3),
    created_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON notifications (user_id, created_at, id);
  CREATE INDEX ON notifications (user_id) WHERE NOT read;
  CREATE INDEX ON notifications (document_id);
  CREATE INDEX ON notifications (created_at) WHERE kind = 'task' AND NOT read AND email_queued_at IS NULL;

  -- The state that the assignee was last told about.
  ALTER TABLE tasks ADD COLUMN notified_state text;
  UPDATE tasks SET notified_state = state;

  -- The notices already sent for a document's current stage. due_at identifies one visit to the stage.
  CREATE TABLE stage_notices (
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    due_at timestamptz(3) NOT NULL,
    notice text NOT NULL CHECK (notice IN ('due_soon', 'overdue', 'unassigned')),
    PRIMARY KEY (document_id, due_at, notice)
  );
  CREATE INDEX documents_in_process_due_at ON documents (due_at) WHERE status = 'in_process';

  -- Documents that a rule filed in a folder that their owner cannot read.
  CREATE TABLE hidden_filings (
    document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE
  );
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

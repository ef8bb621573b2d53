import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE TABLE folders (
    id uuid PRIMARY KEY,
    environment_id uuid NOT NULL REFERENCES environments,
    parent_id uuid REFERENCES folders,
    name text COLLATE "uk-x-icu" NOT NULL,
    allowed_roles text[] NOT NULL DEFAULT '{}',
    allowed_departments uuid[] NOT NULL DEFAULT '{}',
    write_roles text[] NOT NULL DEFAULT '{}',
    write_departments uuid[] NOT NULL DEFAULT '{}'
  );
  CREATE INDEX ON folders (environment_id);

  CREATE TABLE document_types (
    id uuid PRIMARY KEY,
    environment_id uuid NOT NULL REFERENCES environments,
    key text NOT NULL,
    name text COLLATE "uk-x-icu" NOT NULL,
    default_folder_id uuid NOT NULL REFERENCES folders,
    fields jsonb NOT NULL,
    UNIQUE (environment_id, key)
  );

  CREATE TABLE folder_rules (
    id uuid PRIMARY KEY,
    environment_id uuid NOT NULL,
    document_type text NOT NULL,
    conditions jsonb NOT NULL,
    target_folder_id uuid NOT NULL REFERENCES folders,
    priority integer NOT NULL,
    FOREIGN KEY (environment_id, document_type) REFERENCES document_types (environment_id, key)
  );
  CREATE INDEX ON folder_rules (environment_id, document_type);

  CREATE TABLE workflows (
    id uuid PRIMARY KEY,
    environment_id uuid NOT NULL,
    document_type text NOT NULL,
    revision integer NOT NULL,
    is_current boolean NOT NULL,
    UNIQUE (environment_id, document_type, revision),
    FOREIGN KEY (environment_id, document_type) REFERENCES document_types (environment_id, key)
  );
  CREATE UNIQUE INDEX ON workflows (environment_id, document_type) WHERE is_current;

  CREATE TABLE stages (
    id uuid PRIMARY KEY,
    workflow_id uuid NOT NULL REFERENCES workflows ON DELETE CASCADE,
    name text NOT NULL,
    "order" integer NOT NULL,
    assignee_role text NOT NULL,
    due_hours integer NOT NULL,
    next_stage_ids uuid[] NOT NULL,
    allow_owner_approval boolean NOT NULL DEFAULT false,
    UNIQUE (workflow_id, "order")
  );
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

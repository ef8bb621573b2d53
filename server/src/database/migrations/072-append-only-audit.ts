import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// A trigger, not a REVOKE: the server's role owns the table, and a trigger also applies to a superuser.
const SQL = `
  CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN
    RAISE EXCEPTION ''audit_events is append-only: % is not permitted'', TG_OP;
  END';

  CREATE TRIGGER reject_audit_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

  DROP INDEX audit_events_environment_id_id_idx;
  CREATE INDEX ON audit_events (environment_id, at, id);
  CREATE INDEX ON audit_events (environment_id, category, at, id);
  CREATE INDEX ON audit_events (actor_id, at, id);
  CREATE INDEX ON audit_events (environment_id, document_display_id, at, id) WHERE document_display_id IS NOT NULL;
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// A socket keeps the account that it authenticated with. The triggers disconnect it on any change to that account's
// access, whichever process or tool makes the change. The channel and the message are those of realtime/publish.ts.
const SQL = `
  CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    token text NOT NULL,
    registered_at timestamptz(3) NOT NULL
  );
  CREATE INDEX ON devices (user_id);

  CREATE FUNCTION disconnect_device(user_id uuid, session_id uuid) RETURNS void LANGUAGE sql AS '
    SELECT pg_notify(''paraph_realtime'',
      json_build_object(''type'', ''disconnect'', ''userId'', user_id, ''sessionId'', session_id)::text)';

  CREATE FUNCTION disconnect_deleted_device() RETURNS trigger LANGUAGE plpgsql AS '
    BEGIN
      PERFORM disconnect_device(OLD.user_id, OLD.session_id);
      RETURN NULL;
    END';
  CREATE TRIGGER disconnect_device AFTER DELETE ON devices
    FOR EACH ROW EXECUTE FUNCTION disconnect_deleted_device();

  CREATE FUNCTION disconnect_user_devices() RETURNS trigger LANGUAGE plpgsql AS '
    BEGIN
      PERFORM disconnect_device(user_id, session_id) FROM devices WHERE user_id = NEW.id;
      RETURN NULL;
    END';
  CREATE TRIGGER disconnect_devices AFTER UPDATE ON users
    FOR EACH ROW
    WHEN ((OLD.active, OLD.roles, OLD.department_ids) IS DISTINCT FROM (NEW.active, NEW.roles, NEW.department_ids))
    EXECUTE FUNCTION disconnect_user_devices();

  CREATE FUNCTION disconnect_environment_devices() RETURNS trigger LANGUAGE plpgsql AS '
    BEGIN
      PERFORM disconnect_device(user_id, session_id)
      FROM devices JOIN users ON users.id = devices.user_id WHERE users.environment_id = NEW.id;
      RETURN NULL;
    END';
  CREATE TRIGGER disconnect_devices AFTER UPDATE ON environments
    FOR EACH ROW WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION disconnect_environment_devices();
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

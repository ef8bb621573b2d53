import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

const SQL = `
  CREATE TABLE sso_configurations (
    environment_id uuid PRIMARY KEY REFERENCES environments,
    issuer text NOT NULL,
    client_id text NOT NULL,
    encrypted_client_secret text NOT NULL,
    redirect_uri text NOT NULL,
    assume_email_verified boolean NOT NULL
  );

  CREATE TABLE exchange_codes (
    code_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_challenge text NOT NULL,
    expires_at timestamptz(3) NOT NULL
  );
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

import type { Transaction } from 'sequelize';

import { executeScript } from '../connection.ts';

// The folder ids have no foreign key: the timeline outlives a deleted folder, and then omits its name.
const SQL = `
  ALTER TABLE movement_events
    ADD changes jsonb NOT NULL DEFAULT '[]',
    ADD is_content_change boolean NOT NULL DEFAULT false,
    ADD target_stage_id uuid REFERENCES stages,
    ADD target_user_id uuid REFERENCES users,
    ADD source_folder_id uuid,
    ADD target_folder_id uuid;

  ALTER TABLE documents ADD has_type_change boolean NOT NULL DEFAULT false;
`;

export function up(transaction: Transaction): Promise<void> {
  return executeScript(SQL, transaction);
}

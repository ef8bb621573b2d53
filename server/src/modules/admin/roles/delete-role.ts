import type { Transaction } from 'sequelize';

import { Role } from '../../../models/role.ts';
import type { User } from '../../../models/user.ts';
import { assertUnused } from '../assert-unused.ts';
import type { RecordReference } from '../schemas.ts';
import { deleteRecord, getRecordAtVersion } from '../versioned-records.ts';

const USAGE_QUERIES = {
  users: 'SELECT display_name AS name FROM users WHERE environment_id = $environmentId AND $key = ANY (roles)',
  folders:
    'SELECT name FROM folders WHERE environment_id = $environmentId AND $key = ANY (allowed_roles || write_roles)',
  aiActions: 'SELECT name FROM ai_actions WHERE environment_id = $environmentId AND $key = ANY (allowed_roles)',
  // An earlier revision counts while a document runs on it.
  workflows: `
    SELECT DISTINCT types.name FROM workflows
    JOIN stages ON stages.workflow_id = workflows.id AND assignee_role = $key
    JOIN document_types AS types ON (types.environment_id, types.key) = (workflows.environment_id, document_type)
    WHERE workflows.environment_id = $environmentId
      AND (is_current OR workflows.id IN (SELECT workflow_id FROM documents WHERE status = 'in_process'))`,
};

export async function deleteRole(administrator: User, input: RecordReference, transaction: Transaction): Promise<void> {
  const role = await getRecordAtVersion(Role, administrator, input, transaction);
  const parameters = { environmentId: role.environmentId, key: role.key };
  await assertUnused({ subject: role.name, queries: USAGE_QUERIES, parameters }, transaction);
  await deleteRecord(administrator, role, 'role_deleted', transaction);
}

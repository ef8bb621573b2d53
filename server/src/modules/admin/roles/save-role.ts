import type { Transaction } from 'sequelize';

import { Role } from '../../../models/role.ts';
import type { User } from '../../../models/user.ts';
import { assertUnique } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';

async function saveRole(administrator: User, role: Role, transaction: Transaction): Promise<RecordReference> {
  const roles = await Role.findAll({ where: { environmentId: role.environmentId }, transaction });
  assertUnique(role, 'name', roles);
  assertUnique(role, 'key', roles);

  const action = role.isNewRecord ? 'role_created' : 'role_updated';
  return saveRecord(administrator, role, { action, details: { name: role.name, key: role.key } }, transaction);
}

export function createRole(administrator: User, input: { key: string; name: string }, transaction: Transaction) {
  return saveRole(administrator, Role.build({ ...input, environmentId: administrator.environmentId }), transaction);
}

export async function renameRole(
  administrator: User,
  input: RecordReference & { name: string },
  transaction: Transaction,
) {
  const role = await getRecordAtVersion(Role, administrator, input, transaction);
  return saveRole(administrator, role.set({ name: input.name }), transaction);
}

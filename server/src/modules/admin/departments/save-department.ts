import type { Transaction } from 'sequelize';

import { Department } from '../../../models/department.ts';
import type { User } from '../../../models/user.ts';
import { assertUnique } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';

async function saveDepartment(administrator: User, department: Department, transaction: Transaction) {
  const { environmentId, name } = department;
  assertUnique(department, 'name', await Department.findAll({ where: { environmentId }, transaction }));

  const action = department.isNewRecord ? 'department_created' : 'department_updated';
  return saveRecord(administrator, department, { action, details: { name } }, transaction);
}

export function createDepartment(administrator: User, input: { name: string }, transaction: Transaction) {
  const department = Department.build({ ...input, environmentId: administrator.environmentId });
  return saveDepartment(administrator, department, transaction);
}

export async function renameDepartment(
  administrator: User,
  input: RecordReference & { name: string },
  transaction: Transaction,
) {
  const department = await getRecordAtVersion(Department, administrator, input, transaction);
  return saveDepartment(administrator, department.set({ name: input.name }), transaction);
}

import type { Transaction } from 'sequelize';

import { Department } from '../../../models/department.ts';
import type { User } from '../../../models/user.ts';
import { assertUnused } from '../assert-unused.ts';
import type { RecordReference } from '../schemas.ts';
import { deleteRecord, getRecordAtVersion } from '../versioned-records.ts';

const USAGE_QUERIES = {
  users: 'SELECT display_name AS name FROM users WHERE $id = ANY (department_ids)',
  folders: 'SELECT name FROM folders WHERE $id = ANY (allowed_departments || write_departments)',
  documents: 'SELECT display_id AS name FROM documents WHERE $id = ANY (department_ids)',
};

export async function deleteDepartment(administrator: User, input: RecordReference, transaction: Transaction) {
  const department = await getRecordAtVersion(Department, administrator, input, transaction);
  await assertUnused({ subject: department.name, queries: USAGE_QUERIES, parameters: { id: input.id } }, transaction);
  await deleteRecord(administrator, department, 'department_deleted', transaction);
}

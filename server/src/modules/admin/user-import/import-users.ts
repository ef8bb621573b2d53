import type { Transaction } from 'sequelize';

import { ApiError } from '../../../errors.ts';
import type { Department } from '../../../models/department.ts';
import { User } from '../../../models/user.ts';
import { recordAuditEvents } from '../../audit/record-audit-event.ts';
import { enqueueTaskReconciliation } from '../../tasks/reconciliation-jobs.ts';
import { planUserImport } from './plan-user-import.ts';
import type { UserCsvFile } from './read-user-rows.ts';

function buildAuditEvents(users: User[], departments: Department[]) {
  const departmentNames = new Map<string, string>(departments.map(({ id, name }) => [id, name]));
  return users.map(({ email, roles, departmentIds }) => ({
    category: 'configuration' as const,
    action: 'user_imported',
    details: { email, roles, departments: departmentIds.flatMap((id) => departmentNames.get(id) ?? []) },
  }));
}

/** Applies exactly the previewed changes, or none. */
export async function importUsers(
  administrator: User,
  input: UserCsvFile & { checksum: string },
  transaction: Transaction,
): Promise<{ createdCount: number; updatedCount: number }> {
  const { preview, departments, changedUsers } = await planUserImport(administrator, input, transaction);
  const [problem] = preview.problems;
  if (problem) {
    throw new ApiError('csv_invalid', `row ${problem.rowNumber}, column ${problem.column}: ${problem.code}`, problem);
  }
  if (preview.checksum !== input.checksum) {
    throw new ApiError('version_conflict', 'checksum does not match: the file or an account changed after the preview');
  }

  const rows = changedUsers.map((user) => ({ ...user.get(), version: user.isNewRecord ? 1 : user.version + 1 }));
  await User.bulkCreate(rows, {
    updateOnDuplicate: ['displayName', 'roles', 'departmentIds', 'version'],
    returning: false,
    transaction,
  });
  await recordAuditEvents(administrator, buildAuditEvents(changedUsers, departments), transaction);
  await enqueueTaskReconciliation(administrator.environmentId, transaction);

  const createdCount = changedUsers.filter((user) => user.isNewRecord).length;
  return { createdCount, updatedCount: changedUsers.length - createdCount };
}

import { Op, type Transaction } from 'sequelize';

import { ApiError } from '../../../errors.ts';
import { Substitution } from '../../../models/substitution.ts';
import { User, type Language } from '../../../models/user.ts';
import { enqueueTaskReconciliation } from '../../tasks/reconciliation-jobs.ts';
import { findDepartmentNames } from '../departments/find-department-names.ts';
import { assertReferencesExist, createDuplicateError } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';
import { revokeSessions } from './revoke-sessions.ts';
import type { UserInput } from './schemas.ts';

type Substitutions = UserInput['substitutions'];

async function assertUserValid(user: User, substitutions: Substitutions, transaction: Transaction): Promise<void> {
  const { environmentId, email, roles, departmentIds } = user;
  const userIds = substitutions.map(({ substituteId }) => substituteId);
  if (userIds.includes(user.id)) {
    throw new ApiError('validation_failed', `substituteId must be another user, received ${user.id}`);
  }
  await assertReferencesExist(environmentId, { roles, departmentIds, userIds }, transaction);

  const otherUsers = { environmentId, id: { [Op.ne]: user.id } };
  if (await User.findOne({ where: { ...otherUsers, email }, transaction })) {
    throw createDuplicateError('email', email);
  }
  const otherAdministrator = await User.findOne({
    where: { ...otherUsers, isAdministrator: true, active: true },
    transaction,
  });
  if (!otherAdministrator && !(user.isAdministrator && user.active)) {
    throw new ApiError('last_administrator', `user ${user.id} is the last active administrator`);
  }
}

async function describeUser(user: User, substitutions: Substitutions, transaction: Transaction) {
  const { email, roles, isAdministrator, active } = user;
  const substituteIds = substitutions.map(({ substituteId }) => substituteId);
  const substitutes = await User.findAll({ where: { id: substituteIds }, order: ['email'], transaction });
  const departments = await findDepartmentNames(user.departmentIds, transaction);
  return { email, roles, departments, isAdministrator, active, substitutes: substitutes.map((row) => row.email) };
}

async function saveUser(administrator: User, user: User, substitutions: Substitutions, transaction: Transaction) {
  await assertUserValid(user, substitutions, transaction);

  const action = user.isNewRecord ? 'user_created' : 'user_updated';
  const details = await describeUser(user, substitutions, transaction);
  const reference = await saveRecord(administrator, user, { action, details }, transaction);

  const substitutionRows = substitutions.map((substitution) => ({ ...substitution, userId: user.id }));
  await Substitution.destroy({ where: { userId: user.id }, transaction });
  await Substitution.bulkCreate(substitutionRows, { transaction });
  await enqueueTaskReconciliation(user.environmentId, transaction);
  return reference;
}

export function createUser(
  administrator: User,
  { substitutions, ...attributes }: UserInput & { language: Language },
  transaction: Transaction,
): Promise<RecordReference> {
  const user = User.build({ ...attributes, environmentId: administrator.environmentId });
  return saveUser(administrator, user, substitutions, transaction);
}

/** Disabling an account or changing its email also ends its sessions. */
export async function updateUser(
  administrator: User,
  { id, version, substitutions, ...attributes }: UserInput & RecordReference,
  transaction: Transaction,
): Promise<RecordReference> {
  const user = await getRecordAtVersion(User, administrator, { id, version }, transaction);
  if ((user.active && !attributes.active) || user.email !== attributes.email) {
    await revokeSessions(administrator, user, transaction);
  }
  return saveUser(administrator, user.set(attributes), substitutions, transaction);
}

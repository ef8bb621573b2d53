import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createContractInProcess, createEnvironment, createFolder, createUser } from '../../test/factories.ts';
import { Task } from '../models/task.ts';
import { User } from '../models/user.ts';
import {
  canReadFolder,
  canWriteFolder,
  findReadableFolderIds,
  getDocumentAccessCondition,
  getReaderCondition,
} from './folder-access.ts';

it('gives the same result in memory as in both query directions', async () => {
  const roleKeys = fc.subarray(['legal', 'finance', 'hr'], { maxLength: 2 });
  const departments = fc.subarray([randomUUID(), randomUUID(), randomUUID()], { maxLength: 1 });

  const property = fc.asyncProperty(
    roleKeys,
    departments,
    roleKeys,
    departments,
    async (roles, departmentIds, allowedRoles, allowedDepartments) => {
      const environment = await createEnvironment();
      const user = await createUser(environment, { roles, departmentIds });
      const folder = await createFolder(environment, { allowedRoles, allowedDepartments });
      const expectedCount = canReadFolder(user, folder) ? 1 : 0;

      expect(await findReadableFolderIds(user)).toHaveLength(expectedCount);
      expect(await User.count({ where: getReaderCondition(folder) })).toBe(expectedCount);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

it.each([
  { roles: ['legal'], expectedCount: 1 },
  { roles: ["o'clerk"], expectedCount: 0 },
  { roles: [], expectedCount: 0 },
])('selects $expectedCount tasks for a user with roles $roles', async ({ roles, expectedCount }) => {
  const [{ environment }] = await Promise.all([createContractInProcess(), createContractInProcess()]);
  const user = await createUser(environment, { roles });

  expect(await Task.count({ where: getDocumentAccessCondition(user, 'Task') })).toBe(expectedCount);
});

it('denies reading to a holder of the same role key in another environment', async () => {
  const folder = await createFolder(await createEnvironment(), { allowedRoles: ['legal'] });
  const user = await createUser(await createEnvironment(), { roles: ['legal'] });

  expect(canReadFolder(user, folder)).toBe(false);
});

it('denies writing without read access', async () => {
  const environment = await createEnvironment();
  const folder = await createFolder(environment, { writeRoles: ['legal'] });
  const user = await createUser(environment, { roles: ['legal'] });

  expect(canWriteFolder(user, folder)).toBe(false);
});

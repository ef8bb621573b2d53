import { createHash } from 'node:crypto';

import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import { Department } from '../../../models/department.ts';
import { Role } from '../../../models/role.ts';
import { User } from '../../../models/user.ts';
import { readUserRows, type UserCsvFile, type UserRow } from './read-user-rows.ts';
import type { importPreviewSchema } from './schemas.ts';

const MAX_LISTED_PROBLEM_COUNT = 100;

type ImportPreview = z.infer<typeof importPreviewSchema>;
type PreviewRow = ImportPreview['rows'][number];

/** An empty cell keeps the current value. The order of roles or departments is not a change. */
function applyRow(user: User, row: UserRow): User {
  user.displayName = row.displayName ?? user.displayName;
  for (const attribute of ['roles', 'departmentIds'] as const) {
    const sortedValues = row[attribute];
    if (sortedValues && sortedValues.join() !== user[attribute].toSorted().join()) {
      user[attribute] = sortedValues;
    }
  }
  return user;
}

function getOutcome(user: User): PreviewRow['outcome'] {
  if (user.isNewRecord) {
    return 'create';
  }
  return user.changed() ? 'update' : 'unchanged';
}

function serializePreviewRow(user: User): PreviewRow {
  const { email, displayName, roles, departmentIds } = user;
  return { outcome: getOutcome(user), email, displayName, roles, departmentIds };
}

/** Matches rows to accounts by email and returns the unsaved users with their preview. It writes nothing. */
export async function planUserImport(administrator: User, file: UserCsvFile, transaction?: Transaction) {
  const { environmentId } = administrator;
  const options = { where: { environmentId }, transaction };
  const usersByEmail = new Map((await User.findAll(options)).map((user) => [user.email, user]));
  const departments = await Department.findAll(options);
  const directory = { roles: await Role.findAll(options), departments, existingEmails: new Set(usersByEmail.keys()) };
  const { rows, problems, ignoredColumns } = readUserRows(file, directory);

  const users = rows.map((row) => {
    const { email, language = administrator.language } = row;
    return applyRow(usersByEmail.get(email) ?? User.build({ environmentId, email, displayName: '', language }), row);
  });
  const previewRows = users.map(serializePreviewRow);
  const checksumInput = JSON.stringify([previewRows, users.map(({ version }) => version)]);

  const preview: ImportPreview = {
    problems: problems.slice(0, MAX_LISTED_PROBLEM_COUNT),
    problemCount: problems.length,
    ignoredColumns,
    rows: previewRows,
    checksum: createHash('sha256').update(checksumInput).digest('hex'),
  };
  return { preview, departments, changedUsers: users.filter((user) => getOutcome(user) !== 'unchanged') };
}

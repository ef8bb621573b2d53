import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { Department } from '../../models/department.ts';
import { Folder } from '../../models/folder.ts';
import { Role } from '../../models/role.ts';
import { User } from '../../models/user.ts';
import { normalizeText } from '../../text-processing/normalize-text.ts';

interface References {
  roles?: string[];
  departmentIds?: string[];
  folderIds?: string[];
  userIds?: string[];
}

/** Role keys and department ids are stored in arrays, and no foreign key covers the environment of a reference. */
export async function assertReferencesExist(
  environmentId: string,
  references: References,
  transaction?: Transaction,
): Promise<void> {
  const { roles = [], departmentIds = [], folderIds = [], userIds = [] } = references;
  const matchingRoles = await Role.findAll({ where: { environmentId, key: roles }, transaction });
  const existingValues: Record<string, string[]> = {
    roles: matchingRoles.map(({ key }) => key),
    departmentIds: getIds(await Department.findAll({ where: { environmentId, id: departmentIds }, transaction })),
    folderIds: getIds(await Folder.findAll({ where: { environmentId, id: folderIds }, transaction })),
    userIds: getIds(await User.findAll({ where: { environmentId, id: userIds }, transaction })),
  };

  for (const [name, values] of Object.entries({ roles, departmentIds, folderIds, userIds })) {
    const unknownValue = values.find((value) => !existingValues[name]?.includes(value));
    if (unknownValue) {
      throw new ApiError('reference_not_found', `${name} must exist in this environment, received ${unknownValue}`);
    }
  }
}

function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function createDuplicateError(attribute: string, value: string): ApiError {
  return new ApiError('duplicate_value', `${attribute} must be unique, received ${value}`, {
    attribute,
    subject: value,
  });
}

/** Values that differ only in letter case or homoglyphs are duplicates, because an import could not tell them apart. */
export function assertUnique<Attribute extends string>(
  record: { id: string } & Record<NoInfer<Attribute>, string>,
  attribute: Attribute,
  siblings: (typeof record)[],
): void {
  const normalizedValue = normalizeText(record[attribute]);
  if (siblings.some((sibling) => sibling.id !== record.id && normalizeText(sibling[attribute]) === normalizedValue)) {
    throw createDuplicateError(attribute, record[attribute]);
  }
}

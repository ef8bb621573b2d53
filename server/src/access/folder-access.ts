import { Op, type Transaction, type WhereOptions } from 'sequelize';

import { Folder } from '../models/folder.ts';
import type { User } from '../models/user.ts';

// The visibility rule: a user reads a folder, and the documents in it, when the two share a role or a department.
// There is no inheritance and no exception for owners, assignees or administrators. This file holds the rule for
// loaded rows and as a query condition in each direction; its test checks that the three forms agree.

type AccessSubject = Pick<User, 'environmentId' | 'roles' | 'departmentIds'>;
type FolderReadAccess = Pick<Folder, 'environmentId' | 'allowedRoles' | 'allowedDepartments'>;
type FolderAccess = FolderReadAccess & Pick<Folder, 'writeRoles' | 'writeDepartments'>;

function hasRoleOrDepartment(user: AccessSubject, roles: string[], departmentIds: string[]): boolean {
  return user.roles.some((role) => roles.includes(role)) || user.departmentIds.some((id) => departmentIds.includes(id));
}

export function canReadFolder(user: AccessSubject, folder: FolderReadAccess): boolean {
  return (
    user.environmentId === folder.environmentId &&
    hasRoleOrDepartment(user, folder.allowedRoles, folder.allowedDepartments)
  );
}

export function canWriteFolder(user: AccessSubject, folder: FolderAccess): boolean {
  return canReadFolder(user, folder) && hasRoleOrDepartment(user, folder.writeRoles, folder.writeDepartments);
}

/** Every query that returns or counts documents restricts `folderId` to this list. */
export async function findReadableFolderIds(user: AccessSubject, transaction?: Transaction): Promise<string[]> {
  const folders = await Folder.findAll({
    attributes: ['id'],
    where: {
      environmentId: user.environmentId,
      [Op.or]: [
        { allowedRoles: { [Op.overlap]: user.roles } },
        { allowedDepartments: { [Op.overlap]: user.departmentIds } },
      ],
    },
    raw: true,
    transaction,
  });
  return folders.map((folder) => folder.id);
}

/** Returns the query condition for the active users who read `folder`. */
export function getReaderCondition(folder: FolderReadAccess): WhereOptions<User> {
  return {
    environmentId: folder.environmentId,
    active: true,
    [Op.or]: [
      { roles: { [Op.overlap]: folder.allowedRoles } },
      { departmentIds: { [Op.overlap]: folder.allowedDepartments } },
    ],
  };
}

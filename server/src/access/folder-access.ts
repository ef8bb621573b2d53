import { literal, Op, type WhereOptions } from 'sequelize';

import { getDatabase } from '../database/connection.ts';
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

function buildReadableFolderSql({ environmentId, roles, departmentIds }: AccessSubject): string {
  const escapeValue = (value: string) => getDatabase().escape(value);
  return `environment_id = ${escapeValue(environmentId)} AND (
    allowed_roles && ARRAY[${roles.map(escapeValue)}]::text[] OR
    allowed_departments && ARRAY[${departmentIds.map(escapeValue)}]::uuid[])`;
}

/** Every query that starts from documents restricts `folderId` to this list. `onlyFolderId` narrows the list. */
export async function findReadableFolderIds(user: AccessSubject, onlyFolderId?: string): Promise<string[]> {
  const folders = await Folder.findAll({
    attributes: ['id'],
    where: { [Op.and]: [literal(buildReadableFolderSql(user)), onlyFolderId ? { id: onlyFolderId } : {}] },
    raw: true,
  });
  return folders.map((folder) => folder.id);
}

/**
 * Returns the query condition for the rows of `modelName` whose document the user reads. It is a scalar subquery,
 * because the planner can start a join from the folders, and would then visit all of their documents.
 */
export function getDocumentAccessCondition(user: AccessSubject, modelName: 'Task' | 'Notification') {
  return literal(`(
    SELECT ${buildReadableFolderSql(user)} FROM folders
    WHERE id = (SELECT folder_id FROM documents WHERE id = "${modelName}".document_id))`);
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

import { literal, Op, type WhereOptions } from 'sequelize';

import { getDatabase } from '../database/connection.ts';
import { queryPreparedRows } from '../database/read-pool.ts';
import { SqlParameters } from '../database/sql-parameters.ts';
import type { Folder } from '../models/folder.ts';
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

/** `encodeValue` returns the placeholder or the escaped literal of a value. */
function buildReadableFolderSql(user: AccessSubject, encodeValue: (value: string | string[]) => string): string {
  return `environment_id = ${encodeValue(user.environmentId)} AND (
    allowed_roles && ${encodeValue(user.roles)}::text[] OR
    allowed_departments && ${encodeValue(user.departmentIds)}::uuid[])`;
}

function escapeValue(value: string | string[]): string {
  return Array.isArray(value) ? `ARRAY[${value.map(escapeValue)}]` : getDatabase().escape(value);
}

/** Returns a SELECT of the ids of the folders that the user reads. */
export function buildReadableFolderQuery(user: AccessSubject, parameters: SqlParameters): string {
  return `SELECT id FROM folders WHERE ${buildReadableFolderSql(user, (value) => parameters.bindValue(value))}`;
}

/** Every query that starts from documents restricts `folderId` to this list. `onlyFolderId` narrows the list. */
export async function findReadableFolderIds(user: AccessSubject, onlyFolderId?: string): Promise<string[]> {
  const parameters = new SqlParameters();
  const folderQuery = buildReadableFolderQuery(user, parameters);
  const sql = onlyFolderId ? `${folderQuery} AND id = ${parameters.bindValue(onlyFolderId)}` : folderQuery;
  const folders = await queryPreparedRows<{ id: string }>(sql, parameters.values);
  return folders.map((folder) => folder.id);
}

/**
 * Returns the query condition for the rows of `modelName` whose document the user reads. It is a scalar subquery,
 * because the planner can start a join from the folders, and would then visit all of their documents.
 */
export function getDocumentAccessCondition(user: AccessSubject, modelName: 'Task' | 'Notification') {
  return literal(`(
    SELECT ${buildReadableFolderSql(user, escapeValue)} FROM folders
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

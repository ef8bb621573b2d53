import { normalizeEmail } from '../../contract/sign-in-input.ts';
import { ApiError } from '../../errors.ts';
import { Department } from '../../models/department.ts';
import { DocumentType } from '../../models/document-type.ts';
import type { Environment } from '../../models/environment.ts';
import { Role } from '../../models/role.ts';
import { User } from '../../models/user.ts';
import { normalizeText } from '../../text-processing/normalize-text.ts';
import { createNameIndex } from '../admin/user-import/name-index.ts';

/** Records as the operator names them: by key, name or email. */
export interface TargetNames {
  type: string;
  owner: string;
  readRole?: string[];
  readDepartment?: string[];
  writeRole?: string[];
  writeDepartment?: string[];
}

export type ImportTarget = Awaited<ReturnType<typeof loadImportTarget>>;

/** Finds a record by its exact key, or by a name that matches no other record. */
function createLookup<Row extends { key?: string; name: string }>(subject: string, rows: Row[]) {
  const index = createNameIndex(rows.map((row) => ({ value: row, names: [row.key ?? row.name, row.name] })));

  function findRow(name: string): Row | undefined {
    const [match, otherMatch] = index.get(normalizeText(name)) ?? [];
    return otherMatch ? rows.find(({ key }) => key === name) : match;
  }

  function getRow(name: string): Row {
    const row = findRow(name);
    if (!row) {
      const choices = rows.map((choice) => choice.key ?? choice.name).join(', ');
      throw new ApiError('reference_not_found', `${subject} must be one of [${choices}], received ${name}`);
    }
    return row;
  }
  return { findRow, getRow };
}

async function resolveFolderAccess(environmentId: string, names: TargetNames) {
  const { readRole = [], readDepartment = [], writeRole = [], writeDepartment = [] } = names;
  const roles = createLookup('role', await Role.findAll({ where: { environmentId } }));
  const departments = createLookup('department', await Department.findAll({ where: { environmentId } }));
  const getRoleKeys = (roleNames: string[]) => [...new Set(roleNames.map((name) => roles.getRow(name).key))];
  const getDepartmentIds = (departmentNames: string[]) => [
    ...new Set(departmentNames.map((name) => departments.getRow(name).id)),
  ];

  // Writing needs read access too.
  return {
    allowedRoles: getRoleKeys([...readRole, ...writeRole]),
    allowedDepartments: getDepartmentIds([...readDepartment, ...writeDepartment]),
    writeRoles: getRoleKeys(writeRole),
    writeDepartments: getDepartmentIds(writeDepartment),
  };
}

/** Loads the records that an import refers to. Disabled users are included, because they own old documents. */
export async function loadImportTarget(environment: Environment, names: TargetNames) {
  const where = { environmentId: environment.id };
  const documentTypes = await DocumentType.findAll({ where });
  const typeLookup = createLookup('type', documentTypes);
  const users = await User.findAll({ where, include: 'environment' });
  const usersByEmail = new Map(users.map((user) => [user.email, user]));
  const findUser = (email: string) => usersByEmail.get(normalizeEmail(email));

  const defaultOwner = findUser(names.owner);
  if (!defaultOwner) {
    throw new ApiError('reference_not_found', `owner must be a user of ${environment.host}, received ${names.owner}`);
  }
  return {
    environment,
    documentTypes,
    defaultOwner,
    defaultType: typeLookup.getRow(names.type),
    newFolderAccess: await resolveFolderAccess(environment.id, names),
    findDocumentType: typeLookup.findRow,
    findUser,
  };
}

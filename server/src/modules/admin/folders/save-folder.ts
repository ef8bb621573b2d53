import type { Transaction } from 'sequelize';

import { ApiError } from '../../../errors.ts';
import { Folder } from '../../../models/folder.ts';
import type { User } from '../../../models/user.ts';
import { publishMessages } from '../../../realtime/publish.ts';
import { enqueueTaskReconciliation } from '../../tasks/reconciliation-jobs.ts';
import { findDepartmentNames } from '../departments/find-department-names.ts';
import { assertReferencesExist, assertUnique } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';
import type { FolderInput } from './schemas.ts';

async function assertNoCycle(folder: Folder, transaction: Transaction): Promise<void> {
  let ancestorId: string | null = folder.parentId;
  while (ancestorId) {
    if (ancestorId === folder.id) {
      throw new ApiError('validation_failed', `parentId must be outside the folder, received ${folder.parentId}`);
    }
    const ancestor: Folder = await Folder.findByPk(ancestorId, { rejectOnEmpty: true, transaction });
    ancestorId = ancestor.parentId;
  }
}

async function assertFolderValid(folder: Folder, transaction: Transaction): Promise<void> {
  const { environmentId, parentId } = folder;
  const references = {
    roles: [...folder.allowedRoles, ...folder.writeRoles],
    departmentIds: [...folder.allowedDepartments, ...folder.writeDepartments],
    folderIds: parentId ? [parentId] : [],
  };
  await assertReferencesExist(environmentId, references, transaction);
  if (folder.changed('name') || folder.changed('parentId')) {
    await assertNoCycle(folder, transaction);
    assertUnique(folder, 'name', await Folder.findAll({ where: { environmentId, parentId }, transaction }));
  }
}

async function saveFolder(administrator: User, folder: Folder, transaction: Transaction): Promise<RecordReference> {
  await assertFolderValid(folder, transaction);

  const action = folder.isNewRecord ? 'folder_created' : 'folder_updated';
  const details = {
    name: folder.name,
    allowedRoles: folder.allowedRoles,
    allowedDepartments: await findDepartmentNames(folder.allowedDepartments, transaction),
    writeRoles: folder.writeRoles,
    writeDepartments: await findDepartmentNames(folder.writeDepartments, transaction),
  };
  return saveRecord(administrator, folder, { action, details }, transaction);
}

export function createFolder(administrator: User, input: FolderInput, transaction: Transaction) {
  return saveFolder(administrator, Folder.build({ ...input, environmentId: administrator.environmentId }), transaction);
}

export async function updateFolder(
  administrator: User,
  { id, version, ...attributes }: FolderInput & RecordReference,
  transaction: Transaction,
) {
  const folder = await getRecordAtVersion(Folder, administrator, { id, version }, transaction);
  await enqueueTaskReconciliation(folder.environmentId, transaction);
  await publishMessages([{ type: 'folder_changed', environmentId: folder.environmentId }], transaction);
  return saveFolder(administrator, folder.set(attributes), transaction);
}

import type { Transaction } from 'sequelize';

import { Department } from '../../src/models/department.ts';
import { DocumentType } from '../../src/models/document-type.ts';
import { Environment } from '../../src/models/environment.ts';
import { FolderRule } from '../../src/models/folder-rule.ts';
import { Folder } from '../../src/models/folder.ts';
import { Role } from '../../src/models/role.ts';
import { User } from '../../src/models/user.ts';
import { createWorkflowRevision } from '../../src/modules/workflows/create-workflow-revision.ts';
import { DEMO_DOCUMENT_TYPES, DEMO_FOLDERS, DEMO_ROLES, DEMO_USERS } from './demo-organisation.ts';
import { seedAiActions } from './seed-ai-actions.ts';

export async function getFolderId(environmentId: string, name: string, transaction?: Transaction): Promise<string> {
  const folder = await Folder.findOne({ where: { environmentId, name }, rejectOnEmpty: true, transaction });
  return folder.id;
}

async function seedAccounts({ id: environmentId, host }: Environment, transaction: Transaction): Promise<void> {
  const roles = Object.entries(DEMO_ROLES).map(([key, name]) => ({ environmentId, key, name }));
  await Role.bulkCreate(roles, { transaction });

  for (const { login, department: name, ...attributes } of DEMO_USERS) {
    const [department] = await Department.findOrCreate({ where: { environmentId, name }, transaction });
    await User.create(
      { ...attributes, environmentId, email: `${login}@${host}`, departmentIds: [department.id], language: 'en' },
      { transaction },
    );
  }
}

async function seedFiling(environmentId: string, transaction: Transaction): Promise<void> {
  for (const { parent, ...attributes } of DEMO_FOLDERS) {
    const parentId = parent ? await getFolderId(environmentId, parent, transaction) : null;
    await Folder.create({ ...attributes, environmentId, parentId }, { transaction });
  }

  for (const { defaultFolder, stages, ...attributes } of DEMO_DOCUMENT_TYPES) {
    const defaultFolderId = await getFolderId(environmentId, defaultFolder, transaction);
    const documentType = await DocumentType.create({ ...attributes, environmentId, defaultFolderId }, { transaction });
    if (stages) {
      await createWorkflowRevision(documentType, stages, transaction);
    }
  }

  await FolderRule.create(
    {
      environmentId,
      documentType: 'contract',
      conditions: [{ field: 'contractNumber', op: 'contains', value: 'K-' }],
      targetFolderId: await getFolderId(environmentId, 'Key contracts', transaction),
      priority: 1,
    },
    { transaction },
  );
}

/** Creates an environment with the demo's accounts, folders, types, workflows and rule. */
export async function seedOrganisation(host: string, transaction: Transaction): Promise<Environment> {
  const environment = await Environment.create(
    { host, name: 'Dnipro Engineering', timeZone: 'Europe/Kyiv' },
    { transaction },
  );
  await seedAccounts(environment, transaction);
  await seedFiling(environment.id, transaction);
  await seedAiActions(environment.id, transaction);
  return environment;
}

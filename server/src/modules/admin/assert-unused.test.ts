import { expect, it } from 'vitest';

import { createAdministeredOrganisation, createDepartment, sendDelete } from '../../../test/admin.ts';
import { createContract, createFolder, createFolderRule, createUser } from '../../../test/factories.ts';
import { Role } from '../../models/role.ts';

const getRole = (environment, key) => Role.findOne({ where: { environmentId: environment.id, key } });

it('names what uses a role', async () => {
  const { client, environment } = await createAdministeredOrganisation();

  const response = await sendDelete(client, 'roles', await getRole(environment, 'legal'));

  expect(response.body.code).toBe('record_in_use');
  expect(response.body.details).toEqual({
    subject: 'legal',
    users: 'legal',
    folders: 'Contracts',
    workflows: 'Contract',
  });
});

it('counts a replaced workflow revision that a document still runs on', async () => {
  const { client, ...organisation } = await createAdministeredOrganisation();
  await createContract(organisation);
  await client.put(`/admin/document-types/${organisation.documentType.id}/workflow`).send({ version: 1, stages: [] });

  const response = await sendDelete(client, 'roles', await getRole(organisation.environment, 'director'));

  expect(response.body.details.workflows).toBe('Contract');
});

it('names what uses a department', async () => {
  const { client, ...organisation } = await createAdministeredOrganisation();
  const department = await createDepartment(organisation.environment);
  await organisation.member.update({ departmentIds: [department.id] });
  await organisation.folder.update({ writeDepartments: [department.id] });
  const { displayId } = await createContract(organisation);

  const response = await sendDelete(client, 'departments', department);

  expect(response.body.details).toEqual({
    subject: 'Finance',
    users: 'member',
    folders: 'Contracts',
    documents: displayId,
  });
});

it('names what uses a folder', async () => {
  const { client, ...organisation } = await createAdministeredOrganisation();
  const { environment, folder, documentType } = organisation;
  await createFolder(environment, { name: 'Leases', parentId: folder.id });
  await createFolderRule(documentType, folder);
  const { displayId } = await createContract(organisation);

  const response = await sendDelete(client, 'folders', folder);

  expect(response.body.details).toEqual({
    subject: 'Contracts',
    folders: 'Leases',
    documents: displayId,
    documentTypes: 'Contract',
    folderRules: 'Contract',
  });
});

it('names the documents of a document type', async () => {
  const { client, ...organisation } = await createAdministeredOrganisation();
  const { displayId } = await createContract(organisation);

  const response = await sendDelete(client, 'document-types', organisation.documentType);

  expect(response.body.details).toEqual({ subject: 'Contract', documents: displayId });
});

it('lists ten names and counts the rest', async () => {
  const { client, environment } = await createAdministeredOrganisation();
  const department = await createDepartment(environment);
  await Promise.all(
    [...'ABCDEFGHIJKL'].map((displayName) => createUser(environment, { displayName, departmentIds: [department.id] })),
  );

  const response = await sendDelete(client, 'departments', department);

  expect(response.body.details.users).toBe('A, B, C, D, E, F, G, H, I, J (+2)');
});

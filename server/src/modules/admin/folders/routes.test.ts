import { expect, it } from 'vitest';

import { createAdministeredOrganisation, createDepartment, putRecord } from '../../../../test/admin.ts';
import { createContract, createEnvironment, createFolder } from '../../../../test/factories.ts';
import { runJobs } from '../../../../test/server.ts';
import { Task } from '../../../models/task.ts';

async function previewAccess(client, folder, changes) {
  const { body } = await client
    .post('/admin/folders/access-preview')
    .send({ ...folder.get(), folderId: folder.id, ...changes });
  return body.changes.map(({ displayName, before, after }) => [displayName, before, after]);
}

it('previews exactly who gains or loses access', async () => {
  const { client, folder } = await createAdministeredOrganisation();

  const changes = await previewAccess(client, folder, {
    allowedRoles: ['member', 'legal'],
    writeRoles: ['member', 'legal', 'director'],
  });

  expect(changes).toEqual([
    ['director', 'read', 'none'],
    ['legal', 'read', 'write'],
  ]);
});

it('omits a user who keeps access through a department', async () => {
  const { client, environment, folder, director } = await createAdministeredOrganisation();
  const department = await createDepartment(environment);
  await director.update({ departmentIds: [department.id] });

  const changes = await previewAccess(client, folder, {
    allowedRoles: ['member', 'legal'],
    allowedDepartments: [department.id],
  });

  expect(changes).toEqual([]);
});

it('cancels the tasks of a user who loses read access', async () => {
  const { client, ...organisation } = await createAdministeredOrganisation();
  const document = await createContract(organisation);

  await putRecord(client, 'folders', organisation.folder, { allowedRoles: ['member'] });
  await runJobs();

  expect(await Task.findAll({ where: { documentId: document.id } })).toMatchObject([{ state: 'cancelled' }]);
});

it('refuses to move a folder into its own subfolder', async () => {
  const { client, environment, folder } = await createAdministeredOrganisation();
  const subfolder = await createFolder(environment, { parentId: folder.id });

  const response = await putRecord(client, 'folders', folder, { parentId: subfolder.id });

  expect(response.body.code).toBe('validation_failed');
});

it('refuses a parent from another environment', async () => {
  const { client, folder } = await createAdministeredOrganisation();
  const foreignFolder = await createFolder(await createEnvironment());

  const response = await putRecord(client, 'folders', folder, { parentId: foreignFolder.id });

  expect(response.body.code).toBe('reference_not_found');
});

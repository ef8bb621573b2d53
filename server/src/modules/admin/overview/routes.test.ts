import { expect, it } from 'vitest';

import { createAdministeredOrganisation } from '../../../../test/admin.ts';
import { getOpenTask, postTaskAction } from '../../../../test/client.ts';
import { createContract } from '../../../../test/factories.ts';
import { Task } from '../../../models/task.ts';

async function createUnassignedDocument() {
  const organisation = await createAdministeredOrganisation();
  await organisation.legal.update({ active: false });
  const document = await createContract(organisation);
  const postAction = (action, body) =>
    organisation.client.post(`/admin/documents/${document.id}/${action}`).send({ version: 1, ...body });
  return { ...organisation, document, postAction };
}

it('counts open and overdue tasks by stage', async () => {
  const organisation = await createAdministeredOrganisation();
  const [overdue, approved] = await Promise.all([1, 2, 3].map(() => createContract(organisation)));
  await Task.update({ dueAt: new Date(0) }, { where: { documentId: overdue.id } });
  await postTaskAction(organisation.legal, approved, 'approve');

  const response = await organisation.client.get('/admin/task-counts');

  expect(response.body.items).toMatchObject([
    { stageName: 'Legal review', openTaskCount: 2, overdueTaskCount: 1 },
    { stageName: 'Director approval', openTaskCount: 1, overdueTaskCount: 0 },
  ]);
});

it.each([
  ['role_has_no_holder', ({ legal }) => legal.update({ active: false })],
  ['holders_cannot_read_folder', ({ folder }) => folder.update({ allowedRoles: ['member'] })],
  [
    'owner_is_only_holder',
    ({ legal, member }) => Promise.all([legal.update({ roles: [] }), member.update({ roles: ['legal'] })]),
  ],
])('lists an unassigned stage with the cause %s', async (cause, removeAssignees) => {
  const organisation = await createAdministeredOrganisation();
  await createContract(organisation);
  await removeAssignees(organisation);
  const { displayId } = await createContract(organisation);

  const response = await organisation.client.get('/admin/unassigned-stages');

  expect(response.body.items).toMatchObject([{ displayId, stageName: 'Legal review', cause }]);
});

it('lists unassigned stages across pages', async () => {
  const { client, ...organisation } = await createUnassignedDocument();
  const { displayId } = await createContract(organisation);

  const { body: firstPage } = await client.get('/admin/unassigned-stages').query({ limit: 1 });
  const { body: secondPage } = await client.get('/admin/unassigned-stages').query({ cursor: firstPage.nextCursor });

  expect(secondPage).toMatchObject({ items: [{ displayId }], nextCursor: null });
});

it('reassigns an unassigned stage to a reader', async () => {
  const { postAction, director, document, stages } = await createUnassignedDocument();

  await postAction('reassign', { assigneeId: director.id });

  expect(await getOpenTask(director, document)).toMatchObject({ stageId: stages[0].id });
});

it('refuses to reassign a stage to an administrator who is not a reader', async () => {
  const { postAction, administrator } = await createUnassignedDocument();

  const response = await postAction('reassign', { assigneeId: administrator.id });

  expect(response.body.code).toBe('assignee_not_eligible');
});

it('withdraws an unassigned document to a draft', async () => {
  const { postAction, document } = await createUnassignedDocument();

  await postAction('withdraw');

  expect((await document.reload()).status).toBe('draft');
});

it('refuses to withdraw a document that another administrator has reassigned', async () => {
  const { postAction, director } = await createUnassignedDocument();
  await postAction('reassign', { assigneeId: director.id });

  expect((await postAction('withdraw')).body.code).toBe('version_conflict');
});

it('refuses to withdraw an approved document', async () => {
  const { postAction, document } = await createUnassignedDocument();
  await document.update({ status: 'approved', currentStageId: null });

  expect((await postAction('withdraw')).body.code).toBe('status_conflict');
});

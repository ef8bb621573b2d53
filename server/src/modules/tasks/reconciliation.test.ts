import { describe, expect, it } from 'vitest';

import { getOpenTask } from '../../../test/client.ts';
import { getOpenAssigneeIds } from '../../../test/document-requests.ts';
import { createContractInProcess, createUser } from '../../../test/factories.ts';
import { runJobs } from '../../../test/server.ts';
import { runTransaction } from '../../database/connection.ts';
import { Notification } from '../../models/notification.ts';
import { Substitution } from '../../models/substitution.ts';
import { lockEnvironmentDocument } from '../documents/get-readable-document.ts';
import { reassignStage } from './reassign-stage.ts';
import { enqueueTaskReconciliation, reconciliationJobs } from './reconciliation-jobs.ts';

async function reconcileEnvironment(environment) {
  await runTransaction((transaction) => enqueueTaskReconciliation(environment.id, transaction));
  await runJobs();
}

async function reassignDocument({ environment, document }, assignee) {
  const administrator = await createUser(environment, { isAdministrator: true });
  await runTransaction(async (transaction) => {
    const lockedDocument = await lockEnvironmentDocument(environment.id, document.id, transaction);
    await reassignStage(administrator, lockedDocument, assignee.id, transaction);
  });
}

describe('task reconciliation', () => {
  it('gives a new role holder a task with the original due time', async () => {
    const { environment, document } = await createContractInProcess();
    await document.update({ dueAt: new Date(1000) });
    const newHolder = await createUser(environment, { roles: ['legal'] });

    await reconcileEnvironment(environment);

    expect((await getOpenTask(newHolder, document)).dueAt).toEqual(new Date(1000));
  });

  it('notifies a new assignee once', async () => {
    const { environment } = await createContractInProcess();
    const newHolder = await createUser(environment, { roles: ['legal'] });

    await reconcileEnvironment(environment);
    await reconcileEnvironment(environment);

    expect(await Notification.count({ where: { userId: newHolder.id, kind: 'task' } })).toBe(1);
  });

  it('cancels the task of a disabled user', async () => {
    const { environment, document, legal } = await createContractInProcess();
    await legal.update({ active: false });

    await reconcileEnvironment(environment);

    expect(await getOpenAssigneeIds(document)).toEqual([]);
  });

  it('leaves the document unchanged', async () => {
    const { environment, document, legal, stages } = await createContractInProcess();
    await legal.update({ active: false });

    await reconcileEnvironment(environment);

    expect(await document.reload()).toMatchObject({ version: 1, currentStageId: stages[0].id });
  });

  it('keeps the task of an assignee who is still expected', async () => {
    const { environment, document, legal } = await createContractInProcess();
    const task = await getOpenTask(legal, document);
    await createUser(environment, { roles: ['legal'] });

    await reconcileEnvironment(environment);

    expect((await task.reload()).state).toBe('open');
  });

  it('opens a task for a substitute in the periodic run', async () => {
    const { document, legal, director } = await createContractInProcess();
    const period = { startsOn: '2000-01-01', endsOn: '2100-01-01' };
    await Substitution.create({ userId: legal.id, substituteId: director.id, ...period });

    await reconciliationJobs.find(({ schedule }) => schedule).run();
    await runJobs();

    expect((await getOpenTask(director, document)).onBehalfOfId).toBe(legal.id);
  });
});

describe('reassignStage', () => {
  it('replaces the assignees with a reader who lacks the role', async () => {
    const organisation = await createContractInProcess();

    await reassignDocument(organisation, organisation.director);

    expect(await getOpenAssigneeIds(organisation.document)).toEqual([organisation.director.id]);
  });

  it.each([
    ['the owner', ({ member }) => member],
    ['a user who cannot read the folder', ({ environment }) => createUser(environment)],
  ])('refuses %s', async (_name, getAssignee) => {
    const organisation = await createContractInProcess();

    const result = reassignDocument(organisation, await getAssignee(organisation));

    await expect(result).rejects.toMatchObject({ code: 'assignee_not_eligible' });
  });
});

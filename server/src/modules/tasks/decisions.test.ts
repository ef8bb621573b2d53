import { describe, expect, it } from 'vitest';

import { createClient, getOpenTask, postTaskAction } from '../../../test/client.ts';
import { createContract, createContractInProcess, createOrganisation, createUser } from '../../../test/factories.ts';
import { MovementEvent } from '../../models/movement-event.ts';
import { Task } from '../../models/task.ts';

async function getApprovePath(user, document) {
  return `/documents/${document.id}/tasks/${(await getOpenTask(user, document)).id}/approve`;
}

describe('approve', () => {
  it('opens the next stage for its role', async () => {
    const { legal, director, document, stages } = await createContractInProcess();

    await postTaskAction(legal, document, 'approve');

    expect((await getOpenTask(director, document)).stageId).toBe(stages[1].id);
  });

  it('records the actor in the timeline', async () => {
    const { legal, document } = await createContractInProcess();

    await postTaskAction(legal, document, 'approve');

    const event = await MovementEvent.findOne({ where: { documentId: document.id, action: 'approved' } });
    expect(event.actorId).toBe(legal.id);
  });

  it('approves the document at the final stage', async () => {
    const { legal, director, document } = await createContractInProcess();
    await postTaskAction(legal, document, 'approve');

    await postTaskAction(director, document, 'approve');

    expect(await document.reload()).toMatchObject({ status: 'approved', currentStageId: null, version: 3 });
  });

  it("cancels the other assignees' tasks", async () => {
    const organisation = await createOrganisation();
    const secondAssignee = await createUser(organisation.environment, { roles: ['legal'] });
    const document = await createContract(organisation);
    const secondTask = await getOpenTask(secondAssignee, document);

    await postTaskAction(organisation.legal, document, 'approve');

    expect((await secondTask.reload()).state).toBe('cancelled');
  });

  it('responds 409 to a stale version', async () => {
    const { legal, document } = await createContractInProcess();

    const response = await postTaskAction(legal, document, 'approve', { version: 0 });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });

  it('refuses a reader who is not the assignee', async () => {
    const { legal, director, document } = await createContractInProcess();
    const client = await createClient(director);

    const response = await client.post(await getApprovePath(legal, document)).send({ version: 1 });

    expect(response.body.code).toBe('task_not_assigned');
  });

  it('refuses an assignee who lost the role', async () => {
    const { legal, document } = await createContractInProcess();
    await legal.update({ roles: ['member'] });

    expect((await postTaskAction(legal, document, 'approve')).body.code).toBe('task_not_assigned');
  });

  it('applies one of 20 simultaneous approvals', async () => {
    const { legal, document, stages } = await createContractInProcess();
    const client = await createClient(legal);
    const path = await getApprovePath(legal, document);

    const responses = await Promise.all(Array.from({ length: 20 }, () => client.post(path).send({ version: 1 })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await Task.count({ where: { stageId: stages[1].id } })).toBe(1);
  });

  it('replays the stored response for a repeated idempotency key', async () => {
    const { legal, document } = await createContractInProcess();
    const client = (await createClient(legal)).set('Idempotency-Key', 'approval-1');
    const path = await getApprovePath(legal, document);
    await client.post(path).send({ version: 1 });

    const response = await client.post(path).send({ version: 1 });

    expect(response).toMatchObject({ status: 200, body: { documentId: document.id, version: 2 } });
  });
});

describe('reject', () => {
  it.each(['No', '  No   '])('refuses the reason %j', async (reason) => {
    const { legal, document } = await createContractInProcess();

    const response = await postTaskAction(legal, document, 'reject', { reason });

    expect(response).toMatchObject({ status: 422, body: { message: expect.stringMatching(/reason.*5/) } });
  });

  it('rejects the document', async () => {
    const { legal, document } = await createContractInProcess();

    await postTaskAction(legal, document, 'reject', { reason: 'Missing signature' });

    expect((await document.reload()).status).toBe('rejected');
  });
});

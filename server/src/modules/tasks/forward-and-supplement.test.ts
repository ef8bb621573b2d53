import { describe, expect, it } from 'vitest';

import { createClient, getOpenTask, postTaskAction } from '../../../test/client.ts';
import { getDetail, getLastEvent, getOpenAssigneeIds } from '../../../test/document-requests.ts';
import { createContractInProcess, createUser } from '../../../test/factories.ts';

function forwardToDirector({ legal, director, document, stages }, overrides = {}) {
  return postTaskAction(legal, document, 'forward', { stageId: stages[1].id, assigneeId: director.id, ...overrides });
}

async function attachFile({ legal, document }) {
  const [client, task] = await Promise.all([createClient(legal), getOpenTask(legal, document)]);
  return client
    .post(`/documents/${document.id}/tasks/${task.id}/supplement`)
    .set('Idempotency-Key', 'supplement-1')
    .field({ version: 1, fileName: 'Додаток.txt', metadata: '{}' })
    .attach('file', Buffer.from('Appendix'), 'file')
    .expect(200);
}

describe('forward', () => {
  it('opens a task for the chosen user only', async () => {
    const organisation = await createContractInProcess();
    await createUser(organisation.environment, { roles: ['director'] });

    await forwardToDirector(organisation);

    expect(await getOpenAssigneeIds(organisation.document)).toEqual([organisation.director.id]);
  });

  it('sets the task to forwarded', async () => {
    const organisation = await createContractInProcess();
    const task = await getOpenTask(organisation.legal, organisation.document);

    await forwardToDirector(organisation);

    expect((await task.reload()).state).toBe('forwarded');
  });

  it('names the target in the timeline', async () => {
    const organisation = await createContractInProcess();

    await forwardToDirector(organisation);

    expect(await getLastEvent(organisation.member, organisation.document)).toMatchObject({
      action: 'forwarded',
      targetStageName: 'Director approval',
      targetUserName: 'director',
    });
  });

  it('is not a stage approval', async () => {
    const organisation = await createContractInProcess();

    await forwardToDirector(organisation);

    expect(await organisation.document.reload()).toMatchObject({ version: 2, hasStageApproval: false });
  });

  it('refuses a stage outside nextStageIds', async () => {
    const organisation = await createContractInProcess();

    const response = await forwardToDirector(organisation, { stageId: organisation.stages[0].id });

    expect(response.body.code).toBe('forward_stage_invalid');
  });

  it.each([
    ['lacks the role', ({ director }) => director.update({ roles: ['member'] })],
    ['is disabled', ({ director }) => director.update({ active: false })],
    ['cannot read the folder', ({ folder }) => folder.update({ allowedRoles: ['legal'] })],
    ['is the owner', ({ document, director }) => document.update({ ownerId: director.id })],
  ])('refuses an assignee who %s', async (_reason, makeIneligible) => {
    const organisation = await createContractInProcess();
    await makeIneligible(organisation);

    expect((await forwardToDirector(organisation)).body.code).toBe('assignee_not_eligible');
  });

  it('offers only the next stages with their eligible users', async () => {
    const { member, legal, director, document, stages } = await createContractInProcess();
    await member.update({ roles: ['director'] });

    const { forwardTargets } = await getDetail(legal, document);

    expect(forwardTargets).toMatchObject([{ stageId: stages[1].id, assignees: [{ id: director.id }] }]);
  });
});

describe('supplement', () => {
  it('lets an assignee without write access edit a field', async () => {
    const { legal, document } = await createContractInProcess();

    await postTaskAction(legal, document, 'supplement', { metadata: { amount: '1 000,20' } });

    expect(await document.reload()).toMatchObject({ version: 2, metadata: { amount: 1000.2 } });
  });

  it('leaves the task open', async () => {
    const organisation = await createContractInProcess();

    await attachFile(organisation);

    expect(await getOpenAssigneeIds(organisation.document)).toEqual([organisation.legal.id]);
  });

  it('attaches a file once when the request is repeated', async () => {
    const organisation = await createContractInProcess();

    await attachFile(organisation);
    await attachFile(organisation);

    const { files } = await getDetail(organisation.legal, organisation.document);
    expect(files).toMatchObject([{ kind: 'main' }, { kind: 'attachment', fileName: 'Додаток.txt' }]);
  });

  it('refuses a request that changes nothing', async () => {
    const { legal, document } = await createContractInProcess();

    expect((await postTaskAction(legal, document, 'supplement')).body.code).toBe('supplement_empty');
  });
});

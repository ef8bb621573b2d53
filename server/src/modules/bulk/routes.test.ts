import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createClient, postTaskAction } from '../../../test/client.ts';
import { getOpenAssigneeIds } from '../../../test/document-requests.ts';
import { createContract, createFolder, createOrganisation } from '../../../test/factories.ts';
import { testServer } from '../../../test/server.ts';
import { MovementEvent } from '../../models/movement-event.ts';

/** Creates three contracts at the first stage, and a second folder that `member` writes. */
async function createSelection() {
  const organisation = await createOrganisation();
  const documents = await Promise.all([1, 2, 3].map(() => createContract(organisation)));
  const target = await createFolder(organisation.environment, { allowedRoles: ['member'], writeRoles: ['member'] });
  const items = documents.map(({ id, version }) => ({ documentId: id, version }));
  return { ...organisation, documents, items, folderId: target.id };
}

async function postBulk(user, body) {
  const client = await createClient(user);
  return client.post('/bulk').set('Idempotency-Key', 'bulk-1').send(body);
}

async function getForwardGroups(user, documents) {
  const client = await createClient(user);
  return (await client.post('/bulk/forward-groups').send({ documentIds: documents.map(({ id }) => id) })).body.groups;
}

const getOutcomes = ({ body }) => body.results.map(({ ok, error }) => (ok ? 'ok' : error.code));

describe('POST /bulk', () => {
  it('reports a document in a read-only folder as the only failure', async () => {
    const { member, environment, documents, items, folderId } = await createSelection();
    await documents[1].update({ folderId: (await createFolder(environment, { allowedRoles: ['member'] })).id });

    const response = await postBulk(member, { action: 'move', items, folderId });

    expect(getOutcomes(response)).toEqual(['ok', 'document_write_forbidden', 'ok']);
  });

  it('commits the items around one with a stale version', async () => {
    const { member, documents, items } = await createSelection();
    await documents[1].update({ version: 2 });

    await postBulk(member, { action: 'update', items, metadata: { amount: '1 000,20' } });

    await Promise.all(documents.map((document) => document.reload()));
    expect(documents.map(({ metadata }) => metadata.amount)).toEqual([1000.2, undefined, 1000.2]);
  });

  it('refuses to update approved content', async () => {
    const { member, documents, items } = await createSelection();
    await documents[0].update({ hasStageApproval: true });

    const response = await postBulk(member, { action: 'update', items, metadata: { amount: 5 } });

    expect(getOutcomes(response)).toEqual(['locked_by_stage_approval', 'ok', 'ok']);
  });

  it("forwards the user's task on each document", async () => {
    const { legal, director, documents, items, stages } = await createSelection();

    await postBulk(legal, { action: 'forward', items, stageId: stages[1].id, assigneeId: director.id });

    expect(await Promise.all(documents.map(getOpenAssigneeIds))).toEqual(Array(3).fill([director.id]));
  });

  it('refuses to forward without a task', async () => {
    const { member, director, items, stages } = await createSelection();

    const response = await postBulk(member, {
      action: 'forward',
      items,
      stageId: stages[1].id,
      assigneeId: director.id,
    });

    expect(getOutcomes(response)).toEqual(Array(3).fill('task_not_assigned'));
  });

  it('replays the successes of a repeated request', async () => {
    const { member, items, folderId } = await createSelection();
    await postBulk(member, { action: 'move', items, folderId });

    const response = await postBulk(member, { action: 'move', items, folderId });

    expect(response.body.results).toMatchObject(Array(3).fill({ ok: true, version: 2 }));
  });

  it('logs an unexpected failure under the key whose serializer omits SQL values', async () => {
    const { member, items, folderId } = await createSelection();
    const error = new Error('connection lost');
    vi.spyOn(MovementEvent, 'create').mockRejectedValueOnce(error);
    const logError = vi.spyOn(testServer.context.logger, 'error').mockReturnValue();

    await postBulk(member, { action: 'move', items, folderId });

    expect(logError.mock.lastCall[0]).toEqual({ error, documentId: items[0].documentId });
  });

  it('refuses 51 items', async () => {
    const { member, folder } = await createOrganisation();
    const items = Array.from({ length: 51 }, () => ({ documentId: randomUUID(), version: 1 }));

    const response = await postBulk(member, { action: 'move', items, folderId: folder.id });

    expect(response).toMatchObject({ status: 422, body: { message: expect.stringMatching(/items.*50/) } });
  });
});

describe('POST /bulk/forward-groups', () => {
  it('groups a mixed selection by stage', async () => {
    const { legal, documents, stages } = await createSelection();
    await legal.update({ roles: ['legal', 'director'] });
    await postTaskAction(legal, documents[1], 'approve');

    expect(await getForwardGroups(legal, documents.slice(0, 2))).toMatchObject([
      { stageName: 'Legal review', documentIds: [documents[0].id], targets: [{ stageId: stages[1].id }] },
      { stageName: 'Director approval', documentIds: [documents[1].id], targets: [{ stageId: stages[0].id }] },
    ]);
  });

  it('lists a shared target once', async () => {
    const { legal, director, documents } = await createSelection();

    expect(await getForwardGroups(legal, documents)).toMatchObject([
      { targets: [{ assignees: [{ id: director.id }] }] },
    ]);
  });

  it('omits a hidden document', async () => {
    const { legal, documents, folder } = await createSelection();
    await folder.update({ allowedRoles: ['director'] });

    expect(await getForwardGroups(legal, documents)).toEqual([]);
  });
});

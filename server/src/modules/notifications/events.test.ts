import { describe, expect, it } from 'vitest';

import { createClient, postTaskAction } from '../../../test/client.ts';
import { createContract, createContractInProcess, createOrganisation, createUser } from '../../../test/factories.ts';
import {
  listNotificationEvents,
  listNotifications,
  postComment,
  postPrivateMessage,
} from '../../../test/notifications.ts';
import { Notification } from '../../models/notification.ts';

async function createContractAtSecondStage() {
  const organisation = await createContractInProcess();
  await postTaskAction(organisation.legal, organisation.document, 'approve');
  return organisation;
}

describe('task notifications', () => {
  it('notifies a new assignee', async () => {
    const { legal, document } = await createContractInProcess();

    expect(await listNotifications(legal)).toMatchObject([
      { kind: 'task', documentId: document.id, text: `New task: ${document.displayId} · Legal review`, read: false },
    ]);
  });

  it('does not repeat the notification when the document is edited', async () => {
    const { member, legal, document } = await createContractInProcess();

    await (
      await createClient(member)
    )
      .patch(`/documents/${document.id}`)
      .send({ version: 1, title: 'New' })
      .expect(200);

    expect(await listNotificationEvents(legal)).toEqual(['task/assigned']);
  });

  it('marks the notification as read when its task closes', async () => {
    const { legal } = await createContractAtSecondStage();

    expect(await listNotifications(legal)).toMatchObject([{ kind: 'task', read: true }]);
  });

  it('honours notifyPrefs', async () => {
    const organisation = await createOrganisation();
    await organisation.legal.update({ notifyPrefs: { ...organisation.legal.notifyPrefs, task: false } });

    await createContract(organisation);

    expect(await listNotifications(organisation.legal)).toEqual([]);
  });

  it('creates none for an imported document', async () => {
    const document = await createContract(await createOrganisation(), { status: 'archived' });

    expect(await Notification.count({ where: { documentId: document.id } })).toBe(0);
  });
});

describe('approval and status notifications', () => {
  it.each([
    ['approve', 'approval/stage_approved'],
    ['reject', 'approval/rejected'],
  ])('tells the owner about %s', async (action, expectedEvent) => {
    const { member, legal, document } = await createContractInProcess();

    await postTaskAction(legal, document, action, { reason: 'Missing signature' });

    expect(await listNotificationEvents(member)).toEqual([expectedEvent]);
  });

  it.each([
    ['approve', {}, 'status/approved'],
    ['reject', { reason: 'Too expensive' }, 'status/rejected'],
  ])('tells an earlier approver about a later %s', async (action, body, expectedEvent) => {
    const { legal, director, document } = await createContractAtSecondStage();

    await postTaskAction(director, document, action, body);

    expect(await listNotificationEvents(legal)).toEqual(['task/assigned', expectedEvent]);
  });

  it.each([
    [{ amount: 5 }, ['task/assigned', 'status/changed_after_approval']],
    [{ signedOn: '2025-03-01' }, ['task/assigned']],
  ])('after a change of %o, leaves an earlier approver with %o', async (metadata, expectedEvents) => {
    const { legal, director, document } = await createContractAtSecondStage();

    const response = await postTaskAction(director, document, 'supplement', { metadata });

    expect(response.status).toBe(200);
    expect(await listNotificationEvents(legal)).toEqual(expectedEvents);
  });

  it('does not notify the actor', async () => {
    const { member, document } = await createContractInProcess();

    await (await createClient(member)).post(`/documents/${document.id}/withdraw`).send({ version: 1 }).expect(200);

    expect(await listNotifications(member)).toEqual([]);
  });

  it('gives an owner who is also the next assignee one notification', async () => {
    const organisation = await createOrganisation();
    await organisation.stages[1].update({ allowOwnerApproval: true });
    const document = await createContract(organisation, { owner: organisation.director });

    await postTaskAction(organisation.legal, document, 'approve');

    expect(await listNotificationEvents(organisation.director)).toEqual(['task/assigned']);
  });
});

describe('comment notifications', () => {
  it('notifies the owner, the assignees and earlier commenters', async () => {
    const { environment, member, legal, director, document } = await createContractInProcess();
    const author = await createUser(environment, { roles: ['member'] });
    await createUser(environment, { roles: ['member'] });
    await postComment(director, document);

    await postComment(author, document);

    const notifications = await Notification.findAll({ where: { actorId: author.id, kind: 'comment' } });
    expect(notifications.map(({ userId }) => userId).sort()).toEqual([member.id, legal.id, director.id].sort());
  });

  it('notifies only the participants of a private discussion', async () => {
    const { legal, director, document } = await createContractInProcess();

    const discussionId = await postPrivateMessage(legal, document, director);

    expect(await Notification.findAll({ where: { actorId: legal.id } })).toMatchObject([
      { userId: director.id, discussionId },
    ]);
  });
});

describe('hidden documents', () => {
  it('hides the notifications of a user who lost access', async () => {
    const { legal } = await createContractInProcess();

    await legal.update({ roles: [] });

    expect(await listNotifications(legal)).toEqual([]);
  });

  it('tells an owner who lost access nothing', async () => {
    const { member, legal, document } = await createContractInProcess();
    await member.update({ roles: [] });

    await postTaskAction(legal, document, 'reject', { reason: 'Missing signature' });

    expect(await listNotifications(member)).toEqual([]);
  });

  it('tells the owner of a hidden upload only its displayId and final status', async () => {
    const organisation = await createOrganisation();
    const owner = await createUser(organisation.environment);
    const document = await createContract(organisation, { owner });

    await postComment(organisation.legal, document);
    await postTaskAction(organisation.legal, document, 'approve');
    await postTaskAction(organisation.director, document, 'approve');

    const hiddenDetails = { documentId: null, documentTitle: null, stageName: null, actorName: null };
    expect(await listNotifications(owner)).toMatchObject([
      { text: `Document approved: ${document.displayId}`, ...hiddenDetails },
    ]);
  });
});

import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContract, createContractInProcess } from '../../../test/factories.ts';
import { listNotifications } from '../../../test/notifications.ts';

async function createTwoNotifications() {
  const organisation = await createContractInProcess({ title: 'Older' });
  await createContract(organisation, { title: 'Newer' });
  const { legal } = organisation;
  return { ...organisation, client: await createClient(legal), notifications: await listNotifications(legal) };
}

describe('GET /notifications', () => {
  it('pages from the newest to the oldest', async () => {
    const { client } = await createTwoNotifications();

    const firstPage = await client.get('/notifications').query({ limit: 1 });
    const secondPage = await client.get('/notifications').query({ limit: 1, cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ documentTitle: 'Newer' }]);
    expect(secondPage.body).toMatchObject({ items: [{ documentTitle: 'Older' }], nextCursor: null });
  });

  it("renders the text in the reader's current language", async () => {
    const { legal } = await createContractInProcess();

    await legal.update({ language: 'uk' });

    expect(await listNotifications(legal)).toMatchObject([{ headline: 'Нове завдання' }]);
  });
});

describe('GET /notifications/unread-count', () => {
  it.each([
    [['legal'], 2],
    [[], 0],
  ])('with the roles %o counts %i', async (roles, unreadCount) => {
    const { client, legal } = await createTwoNotifications();

    await legal.update({ roles });

    expect((await client.get('/notifications/unread-count')).body).toEqual({ unreadCount });
  });
});

describe('marking as read', () => {
  it('marks one notification', async () => {
    const { client, legal, notifications } = await createTwoNotifications();

    await client.post(`/notifications/${notifications[0].id}/read`);

    expect(await listNotifications(legal)).toMatchObject([{ read: true }, { read: false }]);
  });

  it("responds 404 for another user's notification", async () => {
    const { member, notifications } = await createTwoNotifications();

    const response = await (await createClient(member)).post(`/notifications/${notifications[0].id}/read`);

    expect(response.status).toBe(404);
  });

  it('marks all notifications', async () => {
    const { client } = await createTwoNotifications();

    expect((await client.post('/notifications/read-all')).body).toEqual({ unreadCount: 0 });
  });
});

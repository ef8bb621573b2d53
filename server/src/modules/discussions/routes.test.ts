import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContractInProcess, createEnvironment, createUser } from '../../../test/factories.ts';
import { Discussion } from '../../models/discussion.ts';

async function getAs(user, path, query = {}) {
  return (await createClient(user)).get(path).query(query);
}

async function postDiscussion(user, document, overrides = {}) {
  const body = { documentId: document.id, title: 'Penalty', visibility: 'public', ...overrides };
  return (await createClient(user)).post('/discussions').send(body);
}

async function postMessage(user, discussion, body = 'Hello') {
  return (await createClient(user)).post(`/discussions/${discussion.id}/messages`).send({ body });
}

/** Creates a discussion between `legal` and `director`. `member` reads the document but is no participant. */
async function createThread(visibility) {
  const scenario = await createContractInProcess();
  const { legal, director, document } = scenario;
  const { body: discussion } = await postDiscussion(legal, document, { visibility, participantIds: [director.id] });
  return { ...scenario, discussion };
}

describe('POST /discussions', () => {
  it('makes the creator the first participant', async () => {
    const { discussion } = await createThread('private');

    expect(discussion.participants.map(({ displayName }) => displayName)).toEqual(['legal', 'director']);
  });

  it('refuses a private discussion without another participant', async () => {
    const { legal, document } = await createContractInProcess();

    const response = await postDiscussion(legal, document, { visibility: 'private', participantIds: [legal.id] });

    expect(response.status).toBe(422);
  });

  it.each([
    ['has no access', (environment) => createUser(environment)],
    ['is disabled', (environment) => createUser(environment, { roles: ['legal'], active: false })],
    ['belongs to another environment', async () => createUser(await createEnvironment(), { roles: ['legal'] })],
  ])('refuses a participant who %s', async (_description, createParticipant) => {
    const { environment, legal, document } = await createContractInProcess();
    const participant = await createParticipant(environment);

    const response = await postDiscussion(legal, document, { participantIds: [participant.id] });

    expect(response.body.code).toBe('participant_cannot_read');
  });
});

describe('GET /discussions', () => {
  it('pages discussions with equal timestamps without repeating one', async () => {
    const { legal, document } = await createThread('public');
    await postDiscussion(legal, document, { title: 'Delivery' });
    await Discussion.update({ createdAt: new Date() }, { where: { documentId: document.id } });
    const query = { documentId: document.id, limit: 1 };

    const { body: firstPage } = await getAs(legal, '/discussions', query);
    const { body: secondPage } = await getAs(legal, '/discussions', { ...query, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ title }) => title).sort()).toEqual(['Delivery', 'Penalty']);
  });
});

describe('a private discussion', () => {
  it('shows its messages to a participant', async () => {
    const { legal, director, discussion } = await createThread('private');
    await postMessage(legal, discussion, 'Too low');

    const response = await getAs(director, `/discussions/${discussion.id}/messages`);

    expect(response.body.items).toMatchObject([{ authorName: 'legal', body: 'Too low' }]);
  });

  it('is not listed for another reader', async () => {
    const { member, document } = await createThread('private');

    expect((await getAs(member, '/discussions', { documentId: document.id })).body.items).toEqual([]);
  });

  it("leaves another reader's document detail unchanged", async () => {
    const { member, legal, director, document } = await createContractInProcess();
    const { body: expectedDetail } = await getAs(member, `/documents/${document.id}`);

    const response = await postDiscussion(legal, document, { visibility: 'private', participantIds: [director.id] });
    await postMessage(legal, response.body);

    expect((await getAs(member, `/documents/${document.id}`)).body).toEqual(expectedDetail);
  });

  it.each(['', '/messages'])('responds 404 to another reader at /discussions/:id%s', async (suffix) => {
    const { member, discussion } = await createThread('private');

    expect((await getAs(member, `/discussions/${discussion.id}${suffix}`)).status).toBe(404);
  });

  it('refuses a message from another reader', async () => {
    const { member, discussion } = await createThread('private');

    expect((await postMessage(member, discussion)).status).toBe(404);
  });

  it('refuses a participant who has lost access to the document', async () => {
    const { director, discussion } = await createThread('private');
    await director.update({ roles: [] });

    const response = await getAs(director, `/discussions/${discussion.id}/messages`);

    expect(response.body.code).toBe('document_read_forbidden');
  });
});

describe('a public discussion', () => {
  it('adds a reader who posts to its participants', async () => {
    const { member, discussion } = await createThread('public');

    await postMessage(member, discussion);

    expect((await getAs(member, `/discussions/${discussion.id}`)).body.participantIds).toContain(member.id);
  });

  it('counts simultaneous messages', async () => {
    const { member, legal, director, discussion } = await createThread('public');

    await Promise.all([member, legal, director].map((user) => postMessage(user, discussion)));

    expect((await getAs(member, `/discussions/${discussion.id}`)).body.messageCount).toBe(3);
  });

  it('refuses a message from a user who cannot read the document', async () => {
    const { environment, discussion } = await createThread('public');

    expect((await postMessage(await createUser(environment), discussion)).status).toBe(403);
  });
});

describe('GET /documents/:id/readers', () => {
  it('pages only the active readers, by name', async () => {
    const { environment, member, document } = await createContractInProcess();
    await createUser(environment);
    await createUser(environment, { roles: ['legal'], active: false });
    const path = `/documents/${document.id}/readers`;

    const { body: firstPage } = await getAs(member, path, { limit: 2 });
    const { body: secondPage } = await getAs(member, path, { cursor: firstPage.nextCursor });

    const names = [...firstPage.items, ...secondPage.items].map(({ displayName }) => displayName);
    expect(names).toEqual(['director', 'legal', 'member']);
  });

  it.each([
    ['ґудзь МАР', 1],
    ['gudz@', 1],
    ['%', 0],
    ["$1 ' \\", 0],
  ])('searches for %j', async (query, expectedCount) => {
    const { environment, member, document } = await createContractInProcess();
    await createUser(environment, { roles: ['legal'], displayName: 'Марія Ґудзь', email: 'gudz@example.test' });

    const response = await getAs(member, `/documents/${document.id}/readers`, { query });

    expect(response.body.items).toHaveLength(expectedCount);
  });
});

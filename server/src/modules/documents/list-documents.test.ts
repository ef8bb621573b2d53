import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContract, createContractInProcess, createFolder, createOrganisation } from '../../../test/factories.ts';

async function createDocuments(organisation, attributeSets) {
  const documents = [];
  for (const attributes of attributeSets) {
    documents.push(await (await createContract(organisation)).update(attributes));
  }
  return documents;
}

async function readAllPages(user, query) {
  const client = await createClient(user);
  const items = [];
  let cursor = '';
  do {
    const { body } = await client
      .get('/documents')
      .query({ ...query, limit: 2, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const getIds = (documents) => documents.map(({ id }) => id);

describe('GET /documents', () => {
  it('sorts titles in Ukrainian alphabet order', async () => {
    const organisation = await createOrganisation();
    await createDocuments(
      organisation,
      ['яблуко', 'ікло', 'Дуб', 'ананас', 'ґрати'].map((title) => ({ title })),
    );

    const items = await readAllPages(organisation.member, { sort: 'title' });

    expect(items.map(({ title }) => title)).toEqual(['ананас', 'ґрати', 'Дуб', 'ікло', 'яблуко']);
  });

  it('merges all readable folders, last updated first', async () => {
    const organisation = await createOrganisation();
    const { id: folderId } = await createFolder(organisation.environment, { allowedRoles: ['member'] });
    const attributeSets = [
      { updatedAt: new Date(3) },
      { updatedAt: new Date(2), folderId },
      { updatedAt: new Date(1) },
    ];
    const documents = await createDocuments(organisation, attributeSets);

    expect(getIds(await readAllPages(organisation.member, {}))).toEqual(getIds(documents));
  });

  it('merges more folders than a page has rows', async () => {
    const organisation = await createOrganisation();
    for (const titles of ['hi', 'g', 'abf', 'e', 'cd']) {
      const { id: folderId } = await createFolder(organisation.environment, { allowedRoles: ['member'] });
      const attributeSets = [...titles].map((title) => ({ title, folderId }));
      await createDocuments(organisation, attributeSets);
    }

    const items = await readAllPages(organisation.member, { sort: 'title' });

    expect(items.map(({ title }) => title).join('')).toBe('abcdefghi');
  });

  it('sorts documents without a due time last', async () => {
    const organisation = await createOrganisation();
    const dueTimes = ['2025-01-01T00:00:00.000Z', '2026-01-01T00:00:00.000Z', null, null, null];
    await createDocuments(
      organisation,
      dueTimes.toReversed().map((dueAt) => ({ dueAt })),
    );

    const items = await readAllPages(organisation.member, { sort: 'due' });

    expect(items.map(({ dueAt }) => dueAt)).toEqual(dueTimes);
  });

  it.each(['updated', 'title', 'due'])('returns each row once when all %s keys are equal', async (sort) => {
    const organisation = await createOrganisation();
    const documents = await createDocuments(
      organisation,
      Array(5).fill({ updatedAt: new Date(1), dueAt: new Date(1) }),
    );

    const items = await readAllPages(organisation.member, { sort, folderId: organisation.folder.id });

    expect(getIds(items).sort()).toEqual(getIds(documents).sort());
  });

  it('returns nothing from a hidden folder', async () => {
    const { member, folder } = await createContractInProcess();
    await folder.update({ allowedRoles: ['legal'] });

    expect(await readAllPages(member, { folderId: folder.id })).toEqual([]);
  });

  it('responds 422 to the cursor of another sort order', async () => {
    const organisation = await createContractInProcess();
    await createContract(organisation);
    const client = await createClient(organisation.member);
    const { body } = await client.get('/documents').query({ sort: 'title', limit: 1 });

    expect((await client.get('/documents').query({ sort: 'due', cursor: body.nextCursor })).status).toBe(422);
  });
});

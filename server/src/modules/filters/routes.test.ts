import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createClient, postTaskAction } from '../../../test/client.ts';
import { createContract, createOrganisation, createUser } from '../../../test/factories.ts';
import { MAX_SAVED_FILTER_COUNT, MAX_SEARCH_QUERY_LENGTH } from '../../contract/limits.ts';
import { SavedFilter } from '../../models/saved-filter.ts';
import { Task } from '../../models/task.ts';
import * as matchCounting from '../search/count-matches.ts';

let organisation;
let client;

beforeEach(async () => {
  organisation = await createOrganisation();
  client = await createClient(organisation.member);
});

const postFilter = (criteria = {}, name = 'My filter') => client.post('/filters').send({ name, criteria });
const fetchFilters = async (userClient = client) => (await userClient.get('/filters')).body.items;
const makeTasksOverdue = (document) => Task.update({ dueAt: new Date(0) }, { where: { documentId: document.id } });

describe('saved filters', () => {
  it('counts the documents that match at the time of the request', async () => {
    await postFilter({ contractNumber: 'k118' });

    await createContract(organisation, { metadata: { contractNumber: 'К-118' } });
    await createContract(organisation, { metadata: { contractNumber: 'К-1180' } });

    expect(await fetchFilters()).toMatchObject([{ name: 'My filter', documentCount: 1, nextDueAt: null }]);
  });

  it('gives each filter its own count', async () => {
    await createContract(organisation);
    await postFilter({ statuses: ['in_process'] }, 'B');
    await postFilter({ overdueOnly: true }, 'A');

    expect((await fetchFilters()).map(({ documentCount }) => documentCount)).toEqual([0, 1]);
  });

  it('counts the maximum number of filters with the longest query', async () => {
    const criteria = { query: 'a1'.repeat(MAX_SEARCH_QUERY_LENGTH / 2), overdueOnly: true };
    const row = { ownerId: organisation.member.id, name: 'Long', criteria };
    await SavedFilter.bulkCreate(Array.from({ length: MAX_SAVED_FILTER_COUNT }, () => row));

    expect(await fetchFilters()).toHaveLength(MAX_SAVED_FILTER_COUNT);
  });

  it('lists a filter without its count when counting exceeds the timeout', async () => {
    await postFilter({}, 'A');
    await postFilter({}, 'B');
    vi.spyOn(matchCounting, 'countMatches').mockReturnValueOnce(new Promise(() => undefined));
    const shortTimeout = AbortSignal.timeout(100);
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(shortTimeout);

    expect(await fetchFilters()).toMatchObject([{ name: 'A', documentCount: null }, { name: 'B' }]);
  });

  it('keeps the criteria of a renamed filter', async () => {
    const { body: filter } = await postFilter({ query: 'lease' });

    await client.patch(`/filters/${filter.id}`).send({ name: 'Leases' });

    expect(await fetchFilters()).toMatchObject([{ name: 'Leases', criteria: { query: 'lease' } }]);
  });

  it('replaces all criteria on an edit', async () => {
    const { body: filter } = await postFilter({ query: 'lease' });

    const response = await client.patch(`/filters/${filter.id}`).send({ criteria: { statuses: ['draft'] } });

    expect(response.body.criteria).toEqual({ types: [], statuses: ['draft'], departmentIds: [], overdueOnly: false });
  });

  it('deletes a filter', async () => {
    const { body: filter } = await postFilter();

    await client.delete(`/filters/${filter.id}`).expect(204);

    expect(await fetchFilters()).toEqual([]);
  });

  it('returns the same filter for a repeated Idempotency-Key', async () => {
    const firstResponse = await postFilter().set('Idempotency-Key', 'key').expect(201);

    const secondResponse = await postFilter().set('Idempotency-Key', 'key');

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("does not list another user's filter", async () => {
    await postFilter();

    expect(await fetchFilters(await createClient(organisation.legal))).toEqual([]);
  });

  it.each(['patch', 'delete'])("responds 404 to %s of another user's filter", async (method) => {
    const { body: filter } = await postFilter();
    const otherClient = await createClient(organisation.legal);

    const response = await otherClient[method](`/filters/${filter.id}`).send({ name: 'Other' });

    expect(response.status).toBe(404);
  });

  it.each([' ', 'a'.repeat(61)])('responds 422 to the name "%s"', async (name) => {
    expect((await postFilter({}, name)).status).toBe(422);
  });

  it('refuses a filter above the limit', async () => {
    const row = { ownerId: organisation.member.id, name: 'Filter', criteria: {} };
    await SavedFilter.bulkCreate(Array(MAX_SAVED_FILTER_COUNT).fill(row));

    expect((await postFilter()).body.code).toBe('too_many_filters');
  });
});

describe('overdueOnly', () => {
  it('counts a document with several overdue tasks once', async () => {
    await createUser(organisation.environment, { roles: ['legal'] });
    await makeTasksOverdue(await createContract(organisation));

    expect((await postFilter({ overdueOnly: true })).body.documentCount).toBe(1);
  });

  it('ignores a completed task', async () => {
    const document = await createContract(organisation);
    await makeTasksOverdue(document);
    await postTaskAction(organisation.legal, document, 'approve');

    expect((await postFilter({ overdueOnly: true })).body.documentCount).toBe(0);
  });

  it('returns the next due time among the matching documents', async () => {
    await createContract(organisation);
    const { dueAt } = await createContract(organisation, { title: 'Lease' });

    expect((await postFilter({ overdueOnly: true, query: 'lease' })).body.nextDueAt).toBe(dueAt.toISOString());
  });

  it('ignores hidden documents', async () => {
    await createContract(organisation);
    await makeTasksOverdue(await createContract(organisation));
    await organisation.folder.update({ allowedRoles: ['legal'] });

    expect((await postFilter({ overdueOnly: true })).body).toMatchObject({ documentCount: 0, nextDueAt: null });
  });

  it('restricts a search to overdue documents', async () => {
    const overdueDocument = await createContract(organisation);
    await createContract(organisation);
    await makeTasksOverdue(overdueDocument);

    const response = await client.get('/search?overdueOnly=true');

    expect(response.body.items).toMatchObject([{ id: overdueDocument.id }]);
  });
});

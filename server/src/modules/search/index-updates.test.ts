import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createClient, postTaskAction } from '../../../test/client.ts';
import { createFolder, createOrganisation, createUser } from '../../../test/factories.ts';
import { runJobs } from '../../../test/server.ts';
import {
  addFilePages,
  createContractWithText,
  fetchResultIds,
  getMainFile,
  skipSequenceNumbers,
} from '../../../test/search.ts';
import { executeScript, queryRows, runTransaction } from '../../database/connection.ts';
import { up as migrateIndexFormat } from '../../database/migrations/120-rebuild-search-index.ts';
import { Document } from '../../models/document.ts';
import { rebuildSearchIndex } from '../search-index/rebuild-search-index.ts';

let organisation;
let client;
let document;

beforeEach(async () => {
  organisation = await createOrganisation();
  client = await createClient(organisation.member);
  document = await createContractWithText(organisation, { title: 'Lease', pages: ['Warehouse'] });
});

function replaceMainFile(text) {
  return client
    .post(`/documents/${document.id}/file`)
    .field({ version: 1, fileName: 'notes.txt' })
    .attach('file', Buffer.from(text), 'notes.txt')
    .expect(200);
}

describe('search after a change', () => {
  it.each([
    ['new', 'sublet', 1],
    ['previous', 'lease', 0],
  ])('applies an edit to a search for the %s title', async (_description, query, expectedCount) => {
    await client.patch(`/documents/${document.id}`).send({ version: 1, title: 'Sublet' }).expect(200);

    expect(await fetchResultIds(client, { query })).toHaveLength(expectedCount);
  });

  it('filters by the current status', async () => {
    await postTaskAction(organisation.legal, document, 'reject', { reason: 'Missing signature' });

    expect(await fetchResultIds(client, { statuses: 'rejected' })).toEqual([document.id]);
  });

  it('stops matching the text of a replaced file', async () => {
    await replaceMainFile('Office');

    expect(await fetchResultIds(client, { query: 'warehouse' })).toEqual([]);
  });

  it('matches the text of a new file after its extraction', async () => {
    await replaceMainFile('Office');

    await runJobs();

    expect(await fetchResultIds(client, { query: 'office' })).toEqual([document.id]);
  });

  it('ignores pages that are recognized after their file was replaced', async () => {
    const replacedFile = await getMainFile(document);
    await replaceMainFile('Office');

    await addFilePages(replacedFile, ['Garage'], 2);

    expect(await fetchResultIds(client, { query: 'garage' })).toEqual([]);
  });

  it.each([
    ['hr', 1],
    ['director', 0],
  ])('applies the access of the new folder to the role %s after a move', async (role, expectedCount) => {
    const folder = await createFolder(organisation.environment, {
      allowedRoles: ['member', 'hr'],
      writeRoles: ['member'],
    });
    const readerClient = await createClient(await createUser(organisation.environment, { roles: [role] }));

    await client.post(`/documents/${document.id}/move`).send({ version: 1, folderId: folder.id }).expect(200);

    expect(await fetchResultIds(readerClient, { query: 'warehouse' })).toHaveLength(expectedCount);
  });

  it('hides a document whose entry wrongly names a readable folder', async () => {
    const hiddenFolder = await createFolder(organisation.environment);
    const { id } = await createContractWithText(organisation, { title: 'Lease', folderId: hiddenFolder.id });
    const folderId = organisation.folder.id;
    await queryRows('UPDATE search_entries SET folder_id = $folderId WHERE document_id = $id', { folderId, id });

    const response = await client.get('/search').query({ query: 'lease', limit: 1 });

    expect(response.body).toMatchObject({ items: [{ id: document.id }], nextCursor: null });
  });
});

describe('search with outdated statistics', () => {
  beforeEach(async () => {
    // A user who reads many documents searches by ranges of sequence numbers.
    await skipSequenceNumbers(40_000);
    await queryRows('UPDATE folder_document_counts SET document_count = 10000');
    await fetchResultIds(client, { query: 'lease' });
  });

  it('finds a document far beyond the cached entry count', async () => {
    await skipSequenceNumbers(40_000);

    const { id } = await createContractWithText(organisation, { title: 'Lease' });

    expect(await fetchResultIds(client, { query: 'lease' })).toEqual([id, document.id]);
  });

  it('finds a document in a folder that has become readable', async () => {
    const folder = await createFolder(organisation.environment, { allowedRoles: ['member'] });

    const { id } = await createContractWithText(organisation, { title: 'Lease', folderId: folder.id });

    expect(await fetchResultIds(client, { query: 'lease' })).toEqual([id, document.id]);
  });

  it('hides a document when the user loses access to its folder', async () => {
    await organisation.folder.update({ allowedRoles: ['legal'] });

    expect(await fetchResultIds(client, { query: 'lease' })).toEqual([]);
  });
});

describe('migration of the index format', () => {
  it('stems a word that the previous format stored unstemmed', async () => {
    const { id } = await createContractWithText(organisation, { pages: ['Рахунок№118'] });
    await queryRows("UPDATE search_entries SET content_keys = '{paxyhok,118}' WHERE document_id = $id", { id });
    await queryRows("UPDATE search_pages SET terms = ' paxyhok 118 ' WHERE document_id = $id", { id });

    await runTransaction(migrateIndexFormat);
    await runJobs();

    expect(await fetchResultIds(client, { query: 'рахунків' })).toEqual([id]);
  });
});

describe('rebuildSearchIndex', () => {
  it('restores a deleted index', async () => {
    await executeScript('TRUNCATE search_entries, search_pages');

    await rebuildSearchIndex();

    expect(await fetchResultIds(client, { query: 'lease warehouse' })).toEqual([document.id]);
  });

  it('reports progress up to the number of documents', async () => {
    const onProgress = vi.fn();
    const totalCount = await Document.count();

    await rebuildSearchIndex(onProgress);

    expect(onProgress).toHaveBeenLastCalledWith({ indexedCount: totalCount, totalCount });
  });
});

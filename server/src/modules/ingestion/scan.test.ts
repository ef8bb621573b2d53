import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import {
  createDocumentType,
  createFolder,
  createFolderRule,
  createJpeg,
  createOrganisation,
} from '../../../test/factories.ts';
import { testServer } from '../../../test/server.ts';
import { MAX_PAGE_BYTES } from '../../contract/limits.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { Document } from '../../models/document.ts';

const JPEG = await createJpeg();
const KEY_CONTRACT_RULE = { conditions: [{ field: 'contractNumber', op: 'contains', value: 'K-' }] };

async function postScan(
  user,
  { pages = [JPEG], type = 'contract', metadata = { contractNumber: 'K-118' }, headers = {} } = {},
) {
  const client = await createClient(user);
  const request = client
    .post('/documents/scan')
    .set(headers)
    .field({ type, metadata: JSON.stringify(metadata) });
  pages.forEach((page) => request.attach('pages', page, 'page.jpg'));
  return request;
}

async function scanDocument(user, options) {
  const { body } = await postScan(user, options);
  const client = await createClient(user);
  return (await client.get(`/documents/${body.documentId}`)).body;
}

async function countStoredItems() {
  const entries = await readdir(testServer.context.config.STORAGE_DIRECTORY, { recursive: true, withFileTypes: true });
  return { documentCount: await Document.count(), fileCount: entries.filter((entry) => entry.isFile()).length };
}

describe('POST /documents/scan', () => {
  it('stores one PDF page per JPEG', async () => {
    const { member } = await createOrganisation();

    const { body } = await postScan(member, { pages: [JPEG, JPEG, JPEG] });

    const file = await DocumentFile.findOne({ where: { documentId: body.documentId } });
    const content = await buffer(await testServer.context.storage.openReadStream(file.storageKey));
    expect((await PDFDocument.load(content)).getPageCount()).toBe(3);
  });

  it.each([
    ['K-118', 'Key contracts'],
    ['A-7', 'Contracts'],
  ])('files contract %s in %s', async (contractNumber, expectedFolderName) => {
    const { environment, documentType, member } = await createOrganisation();
    const ruleFolder = await createFolder(environment, { name: 'Key contracts', allowedRoles: ['member'] });
    await createFolderRule(documentType, ruleFolder, KEY_CONTRACT_RULE);

    expect((await scanDocument(member, { metadata: { contractNumber } })).folderName).toBe(expectedFolderName);
  });

  it('starts the workflow of the type', async () => {
    const { member, legal } = await createOrganisation();

    expect(await scanDocument(member)).toMatchObject({
      status: 'in_process',
      currentAssignees: [{ id: legal.id }],
      movementEvents: [{ action: 'created', actorId: member.id }],
    });
  });

  it('archives a document whose type has no workflow', async () => {
    const { member, folder } = await createOrganisation();
    await createDocumentType(folder);

    expect((await scanDocument(member, { type: 'letter', metadata: {} })).status).toBe('archived');
  });

  it('derives the default title from the contract number', async () => {
    const { member } = await createOrganisation();

    expect((await scanDocument(member)).title).toBe('Contract K-118');
  });

  it('numbers concurrent scans consecutively', async () => {
    const { member } = await createOrganisation();

    const responses = await Promise.all([postScan(member), postScan(member), postScan(member)]);

    expect(responses.map(({ body }) => body.displayId.slice(-5)).sort()).toEqual(['00001', '00002', '00003']);
  });

  it('does not name a folder that the owner cannot read', async () => {
    const { environment, documentType, member } = await createOrganisation();
    await createFolderRule(documentType, await createFolder(environment), KEY_CONTRACT_RULE);

    expect((await postScan(member)).body.folderName).toBeNull();
  });

  it('stores one document for concurrent requests with one idempotency key', async () => {
    const { member } = await createOrganisation();
    const options = { headers: { 'Idempotency-Key': 'scan-1' } };
    const { documentCount, fileCount } = await countStoredItems();

    const [first, second] = await Promise.all([postScan(member, options), postScan(member, options)]);

    expect(second.body).toEqual(first.body);
    expect(await countStoredItems()).toEqual({ documentCount: documentCount + 1, fileCount: fileCount + 1 });
  });

  it('accepts a page of exactly 2 MB', async () => {
    const { member } = await createOrganisation();

    expect((await postScan(member, { pages: [Buffer.concat([JPEG], MAX_PAGE_BYTES)] })).status).toBe(201);
  });

  it.each([
    [
      'a page that is not a JPEG',
      { pages: [JPEG, Buffer.from('text')] },
      { code: 'page_unreadable', details: { pageNumber: 2 } },
    ],
    ['a truncated JPEG', { pages: [JPEG.subarray(0, 400)] }, { code: 'page_unreadable' }],
    ['31 pages', { pages: Array(31).fill(JPEG) }, { code: 'too_many_pages' }],
    ['a page over 2 MB', { pages: [Buffer.concat([JPEG], MAX_PAGE_BYTES + 1)] }, { code: 'page_too_large' }],
    ['no pages', { pages: [] }, { code: 'validation_failed' }],
    [
      'a missing required field',
      { metadata: {} },
      { code: 'metadata_invalid', details: { contractNumber: 'required' } },
    ],
  ])('refuses %s without storing anything', async (_description, options, expectedError) => {
    const { member } = await createOrganisation();
    const expectedCounts = await countStoredItems();

    const response = await postScan(member, options);

    expect(response.body).toMatchObject(expectedError);
    expect(await countStoredItems()).toEqual(expectedCounts);
  });
});

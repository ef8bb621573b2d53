import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, it } from 'vitest';

import { collectItems, writeDirectoryTree } from '../../../test/archive.ts';
import { postTaskAction } from '../../../test/client.ts';
import { createContractInProcess } from '../../../test/factories.ts';
import { testServer } from '../../../test/server.ts';
import { Comment } from '../../models/comment.ts';
import { Discussion } from '../../models/discussion.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { Message } from '../../models/message.ts';
import { exportArchive } from './export-archive.ts';
import { getPortableName } from './get-portable-name.ts';
import { verifyStorage } from './verify-storage.ts';

let organisation;
let file;

beforeEach(async () => {
  organisation = await createContractInProcess({ file: { content: Buffer.from('original') } });
  file = await DocumentFile.findOne({ where: { documentId: organisation.document.id } });
});

async function replaceStoredContent(content) {
  await testServer.context.storage.deleteFile(file.storageKey);
  await testServer.context.storage.writeFile(file.storageKey, Buffer.from(content));
}

describe('exportArchive', () => {
  async function runExport(options = {}) {
    const { environment, document } = organisation;
    const outputDirectory = await writeDirectoryTree();
    const allOptions = { outputDirectory, includePrivateDiscussions: false, ...options };
    const results = await collectItems(exportArchive(testServer.context.storage, environment, allOptions));

    const readDocumentFile = (name) =>
      readFile(path.join(outputDirectory, 'documents/Contracts', document.displayId, name), 'utf8');
    return { results, outputDirectory, readDocumentFile, record: JSON.parse(await readDocumentFile('document.json')) };
  }

  it('writes the original file', async () => {
    const { record, readDocumentFile } = await runExport();

    expect(await readDocumentFile(record.files[0].exportedName)).toBe('original');
  });

  it('describes the document in JSON', async () => {
    const { legal, document } = organisation;
    await postTaskAction(legal, document, 'approve');
    await Comment.create({ documentId: document.id, authorId: legal.id, body: 'Checked' });

    const { record } = await runExport();

    expect(record).toMatchObject({
      metadata: { contractNumber: 'A-1' },
      history: [{ action: 'created' }, { action: 'approved', stage: { name: 'Legal review' } }],
      comments: [{ body: 'Checked', author: { email: legal.email } }],
    });
  });

  it('lists only the users of its environment', async () => {
    await createContractInProcess();

    const { outputDirectory } = await runExport();

    expect(JSON.parse(await readFile(`${outputDirectory}/environment.json`)).users).toHaveLength(3);
  });

  it.each([
    [false, []],
    [true, [{ title: 'Price', messages: [{ body: 'Too high' }] }]],
  ])('follows includePrivateDiscussions: %s', async (includePrivateDiscussions, expectedDiscussions) => {
    const { legal, document } = organisation;
    const attributes = { documentId: document.id, title: 'Price', visibility: 'private', participantIds: [legal.id] };
    const discussion = await Discussion.create(attributes);
    await Message.create({ discussionId: discussion.id, authorId: legal.id, body: 'Too high' });

    const { record } = await runExport({ includePrivateDiscussions });

    expect(record.discussions).toMatchObject(expectedDiscussions);
  });

  it('reports a file whose checksum differs', async () => {
    await replaceStoredContent('modified');

    expect((await runExport()).results).toMatchObject([{ problems: [expect.stringContaining('expected SHA-256')] }]);
  });

  it('refuses an output directory that is not empty', async () => {
    const outputDirectory = await writeDirectoryTree({ 'a.txt': 'a' });

    await expect(runExport({ outputDirectory })).rejects.toThrow('must be empty');
  });

  it.each([
    ['Договір №5.pdf', 'Договір №5.pdf'],
    ['..', '._'],
    ['2024/2025: "A"', '2024_2025_ _A_'],
    ['NUL', '_NUL'],
    [`${'ї'.repeat(250)}.pdf`, `${'ї'.repeat(100)}~.pdf`],
  ])('makes name %# portable', (name, expectedName) => {
    expect(getPortableName(name)).toBe(expectedName);
  });
});

describe('verifyStorage', () => {
  const runVerification = () => collectItems(verifyStorage(testServer.context.storage, organisation.environment.id));

  it('accepts an intact file', async () => {
    expect(await runVerification()).toEqual([{ fileCount: 1, problems: [] }]);
  });

  it.each([
    ['changed content', () => replaceStoredContent('modified'), 'expected SHA-256'],
    ['a truncated file', () => replaceStoredContent('orig'), 'expected 8 bytes, found 4'],
    ['a missing file', () => testServer.context.storage.deleteFile(file.storageKey), 'no such file'],
    ['a missing derived file', () => file.update({ derivedStorageKey: 'lost', derivedByteCount: 1 }), 'derived object'],
  ])('reports %s', async (_name, corruptStorage, expectedProblem) => {
    await corruptStorage();

    expect(await runVerification()).toMatchObject([{ problems: [expect.stringContaining(expectedProblem)] }]);
  });
});

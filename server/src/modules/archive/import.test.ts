import { symlink, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { collectItems, writeDirectoryTree } from '../../../test/archive.ts';
import { createClient } from '../../../test/client.ts';
import { buildField, createContract, createDocumentType } from '../../../test/factories.ts';
import { createFolderRule, createOrganisation } from '../../../test/factories.ts';
import { writeTemporaryFile } from '../../../test/sample-files.ts';
import { runJobs, testServer } from '../../../test/server.ts';
import { queryRows } from '../../database/connection.ts';
import { Document } from '../../models/document.ts';
import { Folder } from '../../models/folder.ts';
import { importFiles } from './import-files.ts';
import { planImport } from './plan-import.ts';

const FILE_PATH = 'Київ/Старий договір.txt';

let organisation;
let directory;

beforeEach(async () => {
  organisation = await createOrganisation();
  directory = await writeDirectoryTree({ [FILE_PATH]: 'Постачання паперу' });
});

async function runImport(options = {}) {
  const defaults = { directory, type: 'contract', owner: organisation.member.email, encoding: 'utf-8' };
  const plan = await planImport(organisation.environment, { ...defaults, ...options });
  return collectItems(importFiles(testServer.context.storage, plan));
}

async function runCsvImport(csv, options = {}) {
  return runImport({ csvPath: await writeTemporaryFile(csv), ...options });
}

function findDocuments() {
  return Document.findAll({ where: { environmentId: organisation.environment.id }, include: 'folder' });
}

async function countRecords() {
  const where = { environmentId: organisation.environment.id };
  return { documentCount: await Document.count({ where }), folderCount: await Folder.count({ where }) };
}

describe('documents', () => {
  it('archives a file without starting the workflow of its type', async () => {
    await runImport();

    expect(await findDocuments()).toMatchObject([{ title: 'Старий договір', status: 'archived', workflowId: null }]);
  });

  it('keeps the modification time', async () => {
    const modifiedAt = new Date('2019-05-06T07:08:09Z');
    await utimes(path.join(directory, FILE_PATH), modifiedAt, modifiedAt);

    await runImport();

    expect(await findDocuments()).toMatchObject([{ createdAt: modifiedAt, displayId: 'DOC-2019-00001' }]);
  });

  it('makes the text searchable', async () => {
    await runImport({ readRole: ['legal'] });
    await runJobs();

    const response = await (await createClient(organisation.legal)).get('/search').query({ query: 'папір' });

    expect(response.body.items).toHaveLength(1);
  });

  it("queues text extraction behind a user's later upload", async () => {
    await runImport();
    await createContract(organisation);

    const [importJob, uploadJob] = await queryRows(
      "SELECT priority FROM graphile_worker.jobs WHERE task_identifier = 'extract-text' ORDER BY id",
    );

    expect(importJob.priority).toBeGreaterThan(uploadJob.priority);
  });

  it('changes nothing in a dry run', async () => {
    const results = await runImport({ dryRun: true });

    expect(results).toMatchObject([{ outcome: 'imported' }]);
    expect(await countRecords()).toEqual({ documentCount: 0, folderCount: 1 });
  });
});

describe('folders', () => {
  it('files by directory although a folder rule matches', async () => {
    await createFolderRule(organisation.documentType, organisation.folder);

    await runImport();

    expect(await findDocuments()).toMatchObject([{ folder: { name: 'Київ', parentId: null } }]);
  });

  it.each([
    [{}, { allowedRoles: [], allowedDepartments: [] }],
    [{ readRole: ['Legal'] }, { allowedRoles: ['legal'], writeRoles: [] }],
    [{ writeRole: ['legal'] }, { allowedRoles: ['legal'], writeRoles: ['legal'] }],
  ])('gives a new subfolder only the access in %j', async (options, expectedAccess) => {
    await runImport({ folder: 'Contracts', ...options });

    expect(await findDocuments()).toMatchObject([{ folder: { parentId: organisation.folder.id, ...expectedAccess } }]);
  });

  it('keeps the access of an existing folder', async () => {
    await runImport({ directory: await writeDirectoryTree({ 'CONTRACTS/a.txt': 'a' }), writeRole: ['legal'] });

    expect(await findDocuments()).toMatchObject([{ folder: { id: organisation.folder.id, writeRoles: ['member'] } }]);
  });

  it('names the folder of top-level files after the directory', async () => {
    await runImport({ directory: await writeDirectoryTree({ 'a.txt': 'a' }) });

    expect(await findDocuments()).toMatchObject([{ folder: { name: 'Archive' } }]);
  });

  it('refuses an unknown role', async () => {
    await expect(runImport({ readRole: ['lawyer'] })).rejects.toThrow(/role must be one of .*received lawyer/);
  });
});

describe('resuming', () => {
  it('recognises a copy of the tree with decomposed names', async () => {
    await runImport();
    const copy = await writeDirectoryTree({ [FILE_PATH.normalize('NFD')]: 'Постачання паперу' });

    await runImport({ directory: copy });

    expect(await countRecords()).toEqual({ documentCount: 1, folderCount: 2 });
  });

  it('creates no duplicate in concurrent imports', async () => {
    await Promise.all([runImport(), runImport()]);

    expect(await countRecords()).toEqual({ documentCount: 1, folderCount: 2 });
  });

  it('imports changed content as another document', async () => {
    await runImport();
    await writeFile(path.join(directory, FILE_PATH), 'Інший текст');

    expect(await runImport()).toMatchObject([{ outcome: 'imported', reason: expect.stringContaining('differs') }]);
  });

  it('imports a file after a storage failure stopped the first run', async () => {
    vi.spyOn(testServer.context.storage, 'writeFile').mockRejectedValueOnce(new Error('no space left'));
    await expect(runImport()).rejects.toThrow('no space left');

    expect(await runImport()).toMatchObject([{ outcome: 'imported' }]);
  });
});

describe('skipped files', () => {
  it('ignores system files', async () => {
    const paths = ['Thumbs.db', 'desktop.ini', '.DS_Store', '._a.pdf', '~$a.docx', '__MACOSX/a.pdf'];
    const tree = await writeDirectoryTree(Object.fromEntries(paths.map((relativePath) => [relativePath, 'a'])));

    const results = await runImport({ directory: tree });

    expect(results.map(({ outcome }) => outcome)).toEqual(paths.map(() => 'ignored'));
  });

  it.each([
    ['an empty file', () => writeFile(`${directory}/a.pdf`, ''), 'at least 1 byte'],
    ['a symbolic link', () => symlink(directory, `${directory}/a`), 'symbolic links'],
  ])('continues after %s', async (_name, createEntry, expectedReason) => {
    await createEntry();

    expect(await runImport()).toMatchObject([
      { outcome: 'failed', reason: expect.stringContaining(expectedReason) },
      { outcome: 'imported' },
    ]);
  });
});

describe('CSV file', () => {
  it.each([
    ['a clean file', `path,title,created,amount,signedOn\n${FILE_PATH},Lease,2025-03-01T07:30Z,1200.5,2025-02-01`],
    [
      'a spreadsheet export',
      '\uFEFFРеєстр;;;;\r\n\r\nФАЙЛ;Назва;Дата створення;Amount;Signed on\r\n;;;;\r\n' +
        '.\\київ\\Старий договір.TXT;Lease;01.03.2025 9:30;1 200,50;01.02.2025\r\n',
    ],
  ])('reads %s', async (_name, csv) => {
    await runCsvImport(csv, { directory: await writeDirectoryTree({ [FILE_PATH.normalize('NFD')]: 'a' }) });

    expect(await findDocuments()).toMatchObject([
      {
        title: 'Lease',
        createdAt: new Date('2025-03-01T07:30Z'),
        metadata: { amount: 1200.5, signedOn: '2025-02-01' },
      },
    ]);
  });

  it("resolves a shared label by the row's type", async () => {
    await createDocumentType(organisation.folder, { fields: [buildField('letterNumber', { label: 'Номер' })] });
    const orderFields = [buildField('orderNumber', { label: 'Номер' })];
    await createDocumentType(organisation.folder, { key: 'order', name: 'Order', fields: orderFields });

    await runCsvImport(`path,type,Номер\n${FILE_PATH},Letter,17`);

    expect(await findDocuments()).toMatchObject([{ type: 'letter', metadata: { letterNumber: '17' } }]);
  });

  it('sets the owner', async () => {
    await runCsvImport(`path,owner\n${FILE_PATH},${organisation.legal.email.toUpperCase()}`);

    expect(await findDocuments()).toMatchObject([{ ownerId: organisation.legal.id }]);
  });

  it('warns about a file without a row', async () => {
    expect(await runCsvImport('path,title')).toMatchObject([{ outcome: 'imported', reason: 'no row in the CSV file' }]);
  });

  it('decodes the selected encoding', async () => {
    const csv = Buffer.from('path,title\na.txt,\xC0\xEA\xF2', 'latin1');

    await runCsvImport(csv, { directory: await writeDirectoryTree({ 'a.txt': 'a' }), encoding: 'windows-1251' });

    expect(await findDocuments()).toMatchObject([{ title: 'Акт' }]);
  });

  it.each([
    [`path,amount\n${FILE_PATH},1.234`, 'row 2, column amount, value "1.234": the separator'],
    [`path,created\n${FILE_PATH},01/02/2024`, 'row 2, column created, value "01/02/2024": the order of day and month'],
    [`path,created\n${FILE_PATH},01.02.2999`, 'the date is in the future'],
    [`path,type\n${FILE_PATH},memo`, 'row 2, column type, value "memo"'],
    ['path\n../a.txt', 'row 2, column path, value "../a.txt": no importable file'],
    ['path,title\n,Lease', 'row 2, column path, value "": a value is required'],
    [`path\n${FILE_PATH}\n${FILE_PATH}`, 'an earlier row describes the same file'],
  ])('names the invalid cell of %j', async (csv, expectedMessage) => {
    await expect(runCsvImport(csv)).rejects.toThrow(expectedMessage);
  });

  it('changes nothing when one row is invalid', async () => {
    await expect(runCsvImport(`path\n${FILE_PATH}\nmissing.txt`)).rejects.toThrow();

    expect(await countRecords()).toEqual({ documentCount: 0, folderCount: 1 });
  });
});

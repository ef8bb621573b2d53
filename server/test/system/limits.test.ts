// Tries each input limit, at its value and past it, on a server with limited memory. Needs Linux and `prlimit`.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { readPeakResidentMegabytes } from '../../benchmarks/support/process-usage.ts';
import { startServerProcess } from '../../dev/start-server-process.ts';
import * as limits from '../../src/contract/limits.ts';
import { createContract, createOrganisation } from '../factories.ts';
import { createPdf } from '../sample-files.ts';
import { testServer } from '../server.ts';
import { createServerClient, downloadFile, uploadFile, uploadScan } from './server-client.ts';
import { startSmtpServer } from './start-smtp-server.ts';

/** RLIMIT_DATA counts every writable private mapping, also its untouched pages, so it exceeds resident memory. */
const MAX_DATA_BYTES = 2 * 1024 ** 3;
const MAX_RESIDENT_MEGABYTES = 1024;

let server;
let organisation;
let client;

async function startLimitedServer() {
  const smtpServer = await startSmtpServer();
  server = await startServerProcess(testServer.context.config, { PROCESS_ROLE: 'all', SMTP_URL: smtpServer.url });
  execFileSync('prlimit', [`--pid=${server.child.pid}`, `--data=${MAX_DATA_BYTES}`]);
  organisation = await createOrganisation();
  client = await createServerClient(server, organisation.member);
  return () => server.stop().then(smtpServer.stop);
}

afterEach(async ({ task }) => {
  await client.get('/health').expect(200);
  const peakMegabytes = await readPeakResidentMegabytes(server.child.pid);
  process.stdout.write(`${peakMegabytes} MB at most: ${task.name}\n`);
  expect(peakMegabytes).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});

async function waitForExtraction(documentId) {
  const findFile = async () => {
    const { files } = (await client.get(`/documents/${documentId}`)).body;
    return files.find(({ textExtractionStatus }) => textExtractionStatus !== 'pending');
  };
  const file = await vi.waitUntil(findFile, { timeout: 170_000, interval: 500 });
  return { ...file, url: `/documents/${documentId}/files/${file.id}` };
}

async function createPdfOfSize(byteCount) {
  const content = await createPdf((pdf) => pdf.text('Text').file(randomBytes(byteCount - 100_000), { name: 'a' }), {
    compress: false,
  });
  return Buffer.concat([
    content.subarray(0, content.lastIndexOf('startxref')),
    Buffer.alloc(byteCount - content.length, '\n'),
    content.subarray(content.lastIndexOf('startxref')),
  ]);
}

function createImage(format, pixelCount) {
  const size = { width: 10_000, height: Math.ceil(pixelCount / 10_000) };
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .toFormat(format)
    .toBuffer();
}

function createDocxOfSize(unpackedByteCount) {
  const [start, end] = ['<w:document><w:p><w:r><w:t>Text</w:t></w:r></w:p>', '</w:document>'];
  const xml = Buffer.alloc(unpackedByteCount, `${' '.repeat(500)}<w:bookmarkEnd/>`.padEnd(1024));
  xml.write(start);
  xml.write(end, unpackedByteCount - end.length);
  return Buffer.from(zipSync({ 'word/document.xml': xml }, { level: 1 }));
}

const FILE_LIMITS = [
  ['large.pdf', limits.MAX_FILE_BYTES, 'file_too_large', createPdfOfSize],
  ['large.jpg', limits.MAX_IMAGE_PIXEL_COUNT, 'image_too_large', (size) => createImage('jpeg', size)],
  ['large.png', limits.MAX_IMAGE_PIXEL_COUNT, 'image_too_large', (size) => createImage('png', size)],
  ['large.docx', limits.MAX_UNPACKED_FILE_BYTES, 'unpacked_file_too_large', createDocxOfSize],
];

describe('a file at its limit', () => {
  beforeEach(startLimitedServer);

  it.each(FILE_LIMITS)('processes %s of size %i', async (fileName, limit, _code, createContent) => {
    const content = await createContent(limit);

    const { documentId } = (await uploadFile(client, fileName, content).expect(201)).body;
    const file = await waitForExtraction(documentId);

    expect(file.unavailableReason).toBe(file.previewKind === 'image' ? 'no_text' : null);
    await client.get(file.previewKind === 'text' ? `${file.url}/pages` : `${file.url}/pages/1/thumbnail`).expect(200);
    expect(content.equals(await downloadFile(client, documentId))).toBe(true);
  });

  it('stores the largest text file without its text', async () => {
    const { body } = await uploadFile(client, 'large.txt', Buffer.alloc(limits.MAX_FILE_BYTES, 'word ')).expect(201);

    expect((await waitForExtraction(body.documentId)).unavailableReason).toBe('text_too_long');
  });

  it('stores 16 of the largest files that arrive at the same time', async () => {
    const content = randomBytes(limits.MAX_FILE_BYTES);

    const responses = await Promise.all(Array.from({ length: 16 }, () => uploadFile(client, 'large.bin', content)));

    expect(responses.map(({ status }) => status)).toEqual(Array(16).fill(201));
  });

  it('stores the largest scan', async () => {
    const raw = { width: 1600, height: 2000, channels: 1 };
    const jpeg = await sharp(randomBytes(raw.width * raw.height), { raw })
      .jpeg({ quality: 75 })
      .toBuffer();
    const page = Buffer.concat([jpeg], limits.MAX_PAGE_BYTES);

    expect((await uploadScan(client, Array(limits.MAX_SCAN_PAGE_COUNT).fill(page))).status).toBe(201);
  });
});

describe('input past its limit', () => {
  beforeAll(startLimitedServer);

  const patchNewDocument = async (changes) =>
    client.patch(`/documents/${(await createContract(organisation)).id}`).send({ version: 1, ...changes });

  it.each(FILE_LIMITS)('refuses %s over size %i with %s', async (fileName, limit, code, createContent) => {
    expect((await uploadFile(client, fileName, await createContent(limit + 1))).body.code).toBe(code);
  });

  it.each([
    ['too_many_pages', limits.MAX_SCAN_PAGE_COUNT + 1, limits.MAX_PAGE_BYTES],
    ['page_too_large', 1, limits.MAX_PAGE_BYTES + 1],
  ])('refuses a scan with %s', async (code, pageCount, pageBytes) => {
    expect((await uploadScan(client, Array(pageCount).fill(Buffer.alloc(pageBytes)))).body.code).toBe(code);
  });

  it.each([
    ['JSON body', limits.MAX_JSON_BODY_BYTES, (size) => client.patch('/me').type('json').send('{}'.padEnd(size))],
    ['title', limits.MAX_TITLE_LENGTH, (size) => patchNewDocument({ title: 'ї'.repeat(size) })],
    [
      'value',
      limits.MAX_FIELD_VALUE_LENGTH,
      (size) => patchNewDocument({ metadata: { counterparty: 'ї'.repeat(size) } }),
    ],
    ['query', limits.MAX_SEARCH_QUERY_LENGTH, (size) => client.get('/search').query({ query: 'ї'.repeat(size) })],
    ['page', limits.MAX_PAGE_SIZE, (limit) => client.get('/tasks').query({ limit })],
  ])('names the limit of a %s only above %i', async (_name, limit, sendRequest) => {
    expect((await sendRequest(limit)).status).toBe(200);
    expect((await sendRequest(limit + 1)).body.message).toContain(String(limit));
  });

  it.each([
    ['/auth/start', 4, 'too_many_sign_in_codes'],
    ['/auth/verify', 5, 'too_many_code_attempts'],
  ])('refuses %s after a first code and %i more requests with %s', async (path, allowedCount, code) => {
    const { environment, member } = await createOrganisation();
    const sendRequest = (route) =>
      client.post(route).send({ host: environment.host, email: member.email, code: 'wrong' });
    await sendRequest('/auth/start');

    const responses = await Promise.all(Array.from({ length: 20 }, () => sendRequest(path)));

    expect(responses.filter(({ body }) => body.code !== code)).toHaveLength(allowedCount);
  });
});

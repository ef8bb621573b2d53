import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { connectSocket } from '../../../../dev/connect-socket.ts';
import { createClient } from '../../../../test/client.ts';
import { createContractInProcess, createJpeg } from '../../../../test/factories.ts';
import {
  createPdf,
  createTextImage,
  createTiff,
  uploadSampleFile,
  uploadSampleScan,
  writeTemporaryFile,
} from '../../../../test/sample-files.ts';
import { runJobs, testServer } from '../../../../test/server.ts';
import { queryRows } from '../../../database/connection.ts';
import { FilePage } from '../../../models/file-page.ts';
import { extractPages } from '../../files/read-file-content.ts';
import { extractTextJob } from './extract-text-job.ts';
import { recognizeTextJob } from './recognize-text-job.ts';

const TEXT = 'Постачальник передає обладнання покупцеві\nThe supplier delivers the equipment today';
const TEXT_PNG = await createTextImage(TEXT);
const TEXT_JPEG = await sharp(TEXT_PNG).jpeg().toBuffer();
const BLANK_JPEG = await createJpeg();

function runAttempt(job, file, { attemptNumber = 1, shutdownSignal = new AbortController().signal } = {}) {
  return job.run({ fileId: file.id, priority: 0, concurrency: 1 }, testServer.context, attemptNumber, shutdownSignal);
}

function failStorageReads() {
  vi.spyOn(testServer.context.storage, 'openReadStream').mockRejectedValue(new Error('storage is unreachable'));
  vi.spyOn(testServer.context.logger, 'error').mockReturnValue();
}

describe('extractTextJob', () => {
  it('makes the text searchable', async () => {
    const { client, response } = await uploadSampleFile('note.txt', 'Warehouse inventory');

    await runJobs();

    const { body } = await client.get('/search').query({ query: 'warehouse' });
    expect(body.items).toMatchObject([{ id: response.body.documentId }]);
  });

  it('tells connected readers that the document changed', async () => {
    const { member, response } = await uploadSampleFile('note.txt', 'Text');
    const { events } = await connectSocket(testServer.url, member);

    await runJobs();

    await expect.poll(() => events.at(-1)?.documentId, { timeout: 20_000 }).toBe(response.body.documentId);
  });

  it('sets the page count of a format without pages in the same document version', async () => {
    const { client, documentUrl } = await uploadSampleFile('note.txt', 'word '.repeat(1000));

    await runJobs();

    expect((await client.get(documentUrl)).body).toMatchObject({
      textExtractionStatus: 'ready',
      pageCount: 2,
      version: 1,
    });
  });

  it('runs for a file that a user adds to an archived document before imported files', async () => {
    const { member, document } = await createContractInProcess({ status: 'archived' });
    const request = (await createClient(member)).post(`/documents/${document.id}/file`);

    await request.field({ version: 1, fileName: 'note.txt' }).attach('file', Buffer.from('Text'), 'part');

    const [importJob, replacementJob] = await queryRows('SELECT priority FROM graphile_worker.jobs ORDER BY id');
    expect(replacementJob.priority).toBeLessThan(importJob.priority);
  });

  it('stores the pages once when it runs twice', async () => {
    const { getFile, getPageTexts } = await uploadSampleFile('note.txt', 'Text');
    const file = await getFile();

    await Promise.all([runAttempt(extractTextJob, file), runAttempt(extractTextJob, file)]);

    expect(await getPageTexts()).toEqual(['Text']);
  });

  it('leaves the second failure to the queue for a retry', async () => {
    const { getFile } = await uploadSampleFile('note.txt', 'Text');
    failStorageReads();

    await expect(runAttempt(extractTextJob, await getFile(), { attemptNumber: 2 })).rejects.toThrow('unreachable');
  });

  it('marks the file unavailable after the third failure', async () => {
    const { getFile } = await uploadSampleFile('note.txt', 'Text');
    failStorageReads();

    await runAttempt(extractTextJob, await getFile(), { attemptNumber: 3 });

    expect((await getFile()).unavailableReason).toBe('extraction_failed');
  });

  it('marks the file unavailable after three attempts that never returned', async () => {
    const { getFile } = await uploadSampleFile('note.txt', 'Text');

    await runAttempt(extractTextJob, await getFile(), { attemptNumber: 4 });

    expect((await getFile()).unavailableReason).toBe('extraction_failed');
  });

  it('replaces a job that a shutdown interrupts', async () => {
    const { getFile } = await uploadSampleFile('note.txt', 'Text');
    const listJobs = () => queryRows(`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'extract-text'`);
    const initialJobs = await listJobs();

    await runAttempt(extractTextJob, await getFile(), { attemptNumber: 3, shutdownSignal: AbortSignal.abort() });

    expect(await listJobs()).toHaveLength(initialJobs.length + 1);
  });
});

describe('recognizeTextJob', () => {
  it.each([0, 7, 90, 180, 270])('reads an image that is rotated by %i degrees', async (degrees) => {
    const image = await sharp(TEXT_PNG).rotate(degrees, { background: 'white' }).toBuffer();
    const { getPageTexts } = await uploadSampleFile('photo.png', image);

    await runJobs();

    expect(await getPageTexts()).toEqual([TEXT]);
  });

  it.each([
    ['light text on a dark background', -0.8, 230],
    ['a dim photo', 0.3, 10],
  ])('reads %s', async (_description, multiplier, offset) => {
    const { getPageTexts } = await uploadSampleFile(
      'photo.png',
      await sharp(TEXT_PNG).linear(multiplier, offset).toBuffer(),
    );

    await runJobs();

    expect(await getPageTexts()).toEqual([TEXT]);
  });

  it('reads each page of a TIFF', async () => {
    const pageImages = await Promise.all(['First delivery note', 'Second delivery note'].map(createTextImage));
    const { getPageTexts } = await uploadSampleFile('fax.tif', await createTiff(pageImages));

    await runJobs();

    expect(await getPageTexts()).toEqual(['First delivery note', 'Second delivery note']);
  });

  it('reads a HEIC image', async () => {
    // No dependency encodes HEVC, so this image is a stored file.
    const content = await readFile(new URL('../../../../test/delivery-note.heic', import.meta.url));
    const { getPageTexts } = await uploadSampleFile('photo.heic', content);

    await runJobs();

    expect(await getPageTexts()).toEqual(['Delivery note']);
  });

  it('reads the PDF pages that have no text', async () => {
    const content = await createPdf((pdf) => pdf.text('Cover letter').addPage().image(TEXT_JPEG, { width: 400 }));
    const { getPageTexts } = await uploadSampleFile('mixed.pdf', content);

    await runJobs();

    expect(await getPageTexts()).toEqual(['Cover letter', TEXT]);
  });

  it('leaves an uploaded PDF byte-identical', async () => {
    const content = await createPdf((pdf) => pdf.image(TEXT_JPEG, { width: 400 }));
    const { client, documentUrl } = await uploadSampleFile('signed.pdf', content);

    await runJobs();

    expect((await client.get(`${documentUrl}/file`)).body).toEqual(content);
  });

  it('adds the text layers of all batches to a scan', async () => {
    const { client, documentUrl } = await uploadSampleScan([TEXT_JPEG, ...Array(9).fill(BLANK_JPEG), TEXT_JPEG]);

    await runJobs();

    const filePath = await writeTemporaryFile((await client.get(`${documentUrl}/file`)).body);
    const { value: pages } = await extractPages({ filePath, mimeType: 'application/pdf' });
    expect([pages[0].text, pages[10].text]).toEqual([TEXT, TEXT]);
  });

  it('keeps the original of a scan', async () => {
    const { client, documentUrl, getFile } = await uploadSampleScan([TEXT_JPEG]);

    await runJobs();

    const { body } = await client.get(`${documentUrl}/file`).query({ original: true });
    expect(createHash('sha256').update(body).digest('hex')).toBe((await getFile()).sha256);
  });

  it('processes 10 pages in one job', async () => {
    const file = await (await uploadSampleFile('fax.tif', await createTiff(Array(12).fill(BLANK_JPEG)))).getFile();
    await runAttempt(extractTextJob, file);

    await runAttempt(recognizeTextJob, file);

    expect(await FilePage.count({ where: { fileId: file.id, needsOcr: false } })).toBe(10);
  });

  it('keeps the preview of an image without text', async () => {
    const { getFile } = await uploadSampleFile('blank.jpg', BLANK_JPEG);

    await runJobs();

    expect(await getFile()).toMatchObject({ unavailableReason: 'no_text', previewKind: 'image' });
  });
});

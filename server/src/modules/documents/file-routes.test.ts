import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { createJpeg } from '../../../test/factories.ts';
import { createPdf, createTiff, uploadSampleFile } from '../../../test/sample-files.ts';
import { runJobs, testServer } from '../../../test/server.ts';
import { AuditEvent } from '../../models/audit-event.ts';

const PDF = await createPdf((pdf) => pdf.text('First').addPage().text('Second'));
const JPEG = await createJpeg();

describe('GET /documents/:id/file', () => {
  it.each([
    ['a readable file', PDF],
    ['a damaged file', PDF.subarray(0, 200)],
  ])('returns the bytes of %s', async (_description, content) => {
    const { client, documentUrl } = await uploadSampleFile('contract.pdf', content);

    expect((await client.get(`${documentUrl}/file`)).body).toEqual(content);
  });

  it('keeps a Ukrainian file name', async () => {
    const { client, documentUrl } = await uploadSampleFile('Договір №5 "Схід".pdf', PDF);

    const { headers } = await client.get(`${documentUrl}/file`);

    expect(decodeURIComponent(headers['content-disposition'])).toContain(`filename*=UTF-8''Договір №5 "Схід".pdf`);
  });

  it.each([
    ['page.html', '<!doctype html><p>Text</p>'],
    ['drawing.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ])('serves %s as a plain text attachment', async (fileName, content) => {
    const { client, documentUrl } = await uploadSampleFile(fileName, content);

    expect((await client.get(`${documentUrl}/file`)).headers).toMatchObject({
      'content-type': 'text/plain',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('GET /documents/:id/files/:fileId/preview', () => {
  it('converts each page of a TIFF to a PDF page', async () => {
    const { client, getFileUrl } = await uploadSampleFile('fax.tif', await createTiff([JPEG, JPEG, JPEG]));

    const response = await client.get(`${await getFileUrl()}/preview`);

    expect((await PDFDocument.load(response.body)).getPageCount()).toBe(3);
  });

  it('converts an image to an upright JPEG', async () => {
    const png = await sharp(JPEG).withMetadata({ orientation: 6 }).png().toBuffer();
    const { client, getFileUrl } = await uploadSampleFile('photo.png', png);

    const response = await client.get(`${await getFileUrl()}/preview`);

    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width: 297, height: 210 });
  });

  it.each([
    ['note.txt', 'Text'],
    ['truncated.jpg', JPEG.subarray(0, 400)],
  ])('responds preview_unavailable for %s', async (fileName, content) => {
    const { client, getFileUrl } = await uploadSampleFile(fileName, content);

    expect((await client.get(`${await getFileUrl()}/preview`)).body.code).toBe('preview_unavailable');
  });
});

describe('GET /documents/:id/files/:fileId/pages/:pageNumber/thumbnail', () => {
  it('returns a small JPEG', async () => {
    const { client, getFileUrl } = await uploadSampleFile('contract.pdf', PDF);

    const response = await client.get(`${await getFileUrl()}/pages/2/thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', height: 480 });
  });

  it('renders a page only once', async () => {
    const { client, getFileUrl } = await uploadSampleFile('contract.pdf', PDF);
    const openReadStream = vi.spyOn(testServer.context.storage, 'openReadStream');

    await client.get(`${await getFileUrl()}/pages/1/thumbnail`);
    await client.get(`${await getFileUrl()}/pages/1/thumbnail`);

    expect(openReadStream).toHaveBeenCalledOnce();
  });

  it('responds 404 past the last page', async () => {
    const { client, getFileUrl } = await uploadSampleFile('contract.pdf', PDF);

    expect((await client.get(`${await getFileUrl()}/pages/3/thumbnail`)).status).toBe(404);
  });
});

describe('GET /documents/:id/files/:fileId/pages', () => {
  it('continues after the cursor', async () => {
    const { client, getFileUrl } = await uploadSampleFile('contract.pdf', PDF);
    await runJobs();
    const pagesUrl = `${await getFileUrl()}/pages`;
    const { nextCursor } = (await client.get(pagesUrl).query({ limit: 1 })).body;

    const response = await client.get(pagesUrl).query({ cursor: nextCursor });

    expect(response.body).toEqual({ items: [{ pageNumber: 2, text: 'Second' }], nextCursor: null });
  });
});

it.each([
  ['file', 'downloaded'],
  ['files/:fileId/preview', 'preview_downloaded'],
  ['files/:fileId/pages', 'preview_downloaded'],
])('audits a request for %s as %s', async (route, action) => {
  const { client, member, documentUrl, getFile } = await uploadSampleFile('contract.pdf', PDF);
  const { id: fileId } = await getFile();

  await client.get(`${documentUrl}/${route.replace(':fileId', fileId)}`);

  const events = await AuditEvent.findAll({ where: { actorId: member.id, category: 'download' } });
  expect(events).toMatchObject([{ action, details: { fileId } }]);
});

describe.each([
  'file?fileId=:fileId',
  'files/:fileId/preview',
  'files/:fileId/pages',
  'files/:fileId/pages/1/thumbnail',
])('access to %s', (route) => {
  it('responds 404 for the file of another document', async () => {
    const { client, documentUrl } = await uploadSampleFile('contract.pdf', PDF);
    const otherFile = await (await uploadSampleFile('other.pdf', PDF)).getFile();

    const response = await client.get(`${documentUrl}/${route.replace(':fileId', otherFile.id)}`);

    expect(response.status).toBe(404);
  });
});

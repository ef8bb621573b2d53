import { truncate } from 'node:fs/promises';

import { describe, expect, it, vi } from 'vitest';

import { buildField, createJpeg } from '../../../test/factories.ts';
import { createDocx, createPdf, createZip, uploadSampleFile, writeTemporaryFile } from '../../../test/sample-files.ts';
import { runJobs, testServer } from '../../../test/server.ts';
import { MAX_FILE_BYTES, MAX_UNPACKED_FILE_BYTES } from '../../contract/limits.ts';
import { inspectUploadedFile } from '../files/inspect-uploaded-file.ts';
import { sanitizeFileName } from '../files/sanitize-file-name.ts';

const PDF = await createPdf((pdf) => pdf.text('First').addPage().text('Second'));
const ENCRYPTED_PDF = await createPdf((pdf) => pdf.text('Secret'), { userPassword: 'secret' });
const ENCRYPTED_ODT = createZip({
  'content.xml': 'ciphertext',
  'META-INF/manifest.xml': '<manifest:encryption-data/>',
});
const JPEG = await createJpeg();
const DOCX = createDocx('<w:p><w:t>Text</w:t></w:p>');

/** Returns the signature of a compound file, then `firstSectorHex`, then one stream name. */
function createCompoundFile(streamName, firstSectorHex = '') {
  const createSector = (hex) => Buffer.concat([Buffer.from(hex, 'hex')], 512);
  return Buffer.concat([
    createSector('d0cf11e0a1b11ae1'),
    createSector(firstSectorHex),
    Buffer.from(`${streamName}\0`, 'utf16le'),
  ]);
}

function createJpegWithDeclaredSide(sidePixels) {
  const jpeg = Buffer.from(JPEG);
  const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(sidePixels, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(sidePixels, frameHeaderOffset + 7);
  return jpeg;
}

function createDocxWithDeclaredSize(unpackedBytes) {
  const docx = Buffer.from(DOCX);
  const directoryEntryOffset = docx.indexOf('504b0102', 0, 'hex');
  docx.writeUInt32LE(unpackedBytes, directoryEntryOffset + 24);
  return docx;
}

describe('POST /documents/upload', () => {
  it('starts the workflow of the type', async () => {
    const { client, documentUrl } = await uploadSampleFile('contract.pdf', PDF);

    expect((await client.get(documentUrl)).body).toMatchObject({
      status: 'in_process',
      pageCount: 2,
      textExtractionStatus: 'pending',
    });
  });

  it.each([
    ['a PDF named as an image', 'photo.jpg', PDF, 'application/pdf'],
    [
      'a PDF after leading bytes',
      'signed.p7s',
      Buffer.concat([Buffer.from([0x30, 0x82, 1, 0]), PDF]),
      'application/pdf',
    ],
    ['text that starts like an image signature', 'cars.txt', 'BMW lease', 'text/plain'],
  ])('detects the type of %s', async (_description, fileName, content, expectedMimeType) => {
    const { getFile } = await uploadSampleFile(fileName, content);

    expect(await getFile()).toMatchObject({ mimeType: expectedMimeType, unavailableReason: null });
  });

  it.each([
    ['locked.pdf', 'password_protected', ENCRYPTED_PDF],
    ['locked.odt', 'password_protected', ENCRYPTED_ODT],
    ['locked.docx', 'password_protected', createCompoundFile('EncryptedPackage')],
    ['locked.doc', 'password_protected', createCompoundFile('WordDocument', 'eca5c1000000000000000001')],
    ['truncated.pdf', 'damaged', PDF.subarray(0, 200)],
    ['truncated.docx', 'damaged', DOCX.subarray(0, 60)],
    ['truncated.jpg', 'damaged', JPEG.subarray(0, 400)],
    ['truncated.doc', 'damaged', createCompoundFile('WordDocument')],
    ['malformed.docx', 'damaged', createDocx('<w:p>')],
    ['zeros.pdf', 'damaged', Buffer.alloc(100)],
    ['archive.zip', 'unsupported_format', createZip({ 'note.txt': 'Text' })],
    ['workbook.xls', 'unsupported_format', createCompoundFile('Workbook')],
    ['blank.docx', 'no_text', createDocx('<w:p/>')],
  ])('stores %s with the reason %s', async (fileName, unavailableReason, content) => {
    const { getFile } = await uploadSampleFile(fileName, content);

    await runJobs();

    expect(await getFile()).toMatchObject({
      textExtractionStatus: 'unavailable',
      unavailableReason,
      previewKind: 'none',
    });
  });

  it.each([
    ['empty.pdf', 'file_empty', ''],
    ['poster.jpg', 'image_too_large', createJpegWithDeclaredSide(10_001)],
    ['large.docx', 'unpacked_file_too_large', createDocxWithDeclaredSize(MAX_UNPACKED_FILE_BYTES + 1)],
  ])('refuses %s with the code %s', async (fileName, expectedCode, content) => {
    const { response } = await uploadSampleFile(fileName, content);

    expect(response.body.code).toBe(expectedCode);
  });

  it('stores no content for a replayed request', async () => {
    const { sendRequest } = await uploadSampleFile('contract.pdf', PDF);
    const writeFile = vi.spyOn(testServer.context.storage, 'writeFile');

    await sendRequest();

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('repeats the response to a replayed request after a field became required', async () => {
    const { documentType, response, sendRequest } = await uploadSampleFile('contract.pdf', PDF);
    await documentType.update({ fields: [buildField('newField', { required: true })] });

    expect((await sendRequest()).body).toEqual(response.body);
  });
});

describe('inspectUploadedFile', () => {
  it('refuses a file over 100 MB', async () => {
    const filePath = await writeTemporaryFile(PDF);
    await truncate(filePath, MAX_FILE_BYTES + 1);

    await expect(inspectUploadedFile(filePath, 'large.pdf')).rejects.toMatchObject({ code: 'file_too_large' });
  });
});

describe('sanitizeFileName', () => {
  it.each([
    ['path separators', '../Договір 12/2025.pdf', '.._Договір 12_2025.pdf'],
    ['line breaks', 'first\r\nsecond.pdf', 'firstsecond.pdf'],
    ['a direction override', 'invoice\u202Efdp.exe', 'invoicefdp.exe'],
    ['only dots', '..', 'file'],
    ['300 characters', `${'a'.repeat(295)}.docx`, `${'a'.repeat(250)}.docx`],
  ])('corrects a name with %s', (_description, fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
  });
});

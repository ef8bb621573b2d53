import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { strToU8, zipSync } from 'fflate';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { createClient } from './client.ts';
import { createOrganisation } from './factories.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

const FONT_PATH = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

export async function writeTemporaryFile(content) {
  const filePath = path.join(await createTemporaryDirectory(), 'file');
  await writeFile(filePath, content);
  return filePath;
}

export function createZip(textByPartName) {
  const entries = Object.entries(textByPartName).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export function createDocx(bodyXml, otherParts = {}) {
  return createZip({ 'word/document.xml': `<w:document>${bodyXml}</w:document>`, ...otherParts });
}

/** `drawContent` receives a PDFKit document whose font has Cyrillic glyphs. */
export function createPdf(drawContent, options = {}) {
  const pdf = new PDFDocument({ size: 'A4', ...options });
  drawContent(pdf.font(FONT_PATH));
  pdf.end();
  return buffer(pdf);
}

/** Returns a PNG of black text on white. */
export async function createTextImage(text) {
  const whiteText = sharp({ text: { text, font: 'DejaVu Sans 12', fontfile: FONT_PATH, dpi: 130, spacing: 10 } });
  const blackText = await whiteText.negate().png().toBuffer();
  return sharp(blackText).extend({ top: 30, bottom: 30, left: 30, right: 30, background: 'white' }).toBuffer();
}

export function createTiff(pageImages) {
  return sharp(pageImages, { join: { animated: true, background: 'white' } })
    .tiff({ compression: 'deflate' })
    .toBuffer();
}

async function postDocument(route, attachContent) {
  const organisation = await createOrganisation();
  const client = await createClient(organisation.member);
  const form = { type: 'contract', metadata: JSON.stringify({ contractNumber: 'A-1' }) };
  const sendRequest = () => attachContent(client.post(route).set('Idempotency-Key', 'document-1').field(form));
  const response = await sendRequest();

  const documentUrl = `/documents/${response.body.documentId}`;
  const getFile = async () => (await client.get(documentUrl)).body.files[0];
  const getFileUrl = async () => `${documentUrl}/files/${(await getFile()).id}`;
  const getPageTexts = async () => (await client.get(`${await getFileUrl()}/pages`)).body.items.map(({ text }) => text);
  return { ...organisation, client, response, sendRequest, documentUrl, getFile, getFileUrl, getPageTexts };
}

/** Uploads a contract in a new organisation. */
export function uploadSampleFile(fileName, content) {
  return postDocument('/documents/upload', (request) =>
    request.field({ fileName }).attach('file', Buffer.from(content), 'part'),
  );
}

/** Scans a contract in a new organisation. */
export function uploadSampleScan(jpegs, pageCorners = jpegs.map(() => null)) {
  return postDocument('/documents/scan', (request) => {
    jpegs.forEach((jpeg) => request.attach('pages', jpeg, 'page.jpg'));
    return request.field({ pageCorners: JSON.stringify(pageCorners) });
  });
}

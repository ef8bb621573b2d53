import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { fileTypeFromFile } from 'file-type';

import { FILE_FORMATS, type FileFormat } from '../file-formats.ts';
import type { FileProblem } from './file-reader.ts';
import { isPlainText } from './text-reader.ts';

interface DetectedFileType {
  mimeType: string;
  problem?: FileProblem;
}

const HEADER_BYTES = 1024;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const COMPOUND_FILE_MIME_TYPE = 'application/x-cfb';

/** These compound files can embed a Word document, so its stream name does not identify them. */
const OTHER_COMPOUND_FILE_EXTENSIONS = ['.xls', '.ppt', '.msg'];

/** Mail gateways and signature containers put bytes before the PDF header, which PDF readers accept. */
const PDF_HEADER_PATTERN = /^%PDF-|%PDF-\d\.\d\s*[\r\n]/;

function findFormatByExtension(extension: string): FileFormat | undefined {
  return FILE_FORMATS.find((format) => format.extension === extension);
}

/** DOC, XLS, PPT and every encrypted Office Open XML file share one container and differ in their stream names. */
async function detectCompoundFileType(filePath: string, extension: string): Promise<DetectedFileType> {
  const content = await readFile(filePath);
  const hasStream = (name: string) => content.includes(Buffer.from(`${name}\0`, 'utf16le'));

  if (hasStream('EncryptedPackage')) {
    return {
      mimeType: findFormatByExtension(extension)?.mimeType ?? COMPOUND_FILE_MIME_TYPE,
      problem: 'password_protected',
    };
  }
  const isWordDocument = hasStream('WordDocument') && !OTHER_COMPOUND_FILE_EXTENSIONS.includes(extension);
  return { mimeType: isWordDocument ? 'application/msword' : COMPOUND_FILE_MIME_TYPE };
}

/** Detects the type from the content. The extension decides only what the content leaves open. */
export async function detectFileType(filePath: string, fileName: string): Promise<DetectedFileType> {
  const header = await buffer(createReadStream(filePath, { end: HEADER_BYTES - 1 }));
  const headerText = header.toString('latin1');
  const hasPdfHeader = PDF_HEADER_PATTERN.test(headerText);

  // Text comes first, because short signatures such as "BM" and "GIF" also match ordinary words.
  if (isPlainText(header) && !hasPdfHeader && !headerText.startsWith('{\\rtf')) {
    return { mimeType: 'text/plain' };
  }
  const extension = path.extname(fileName).toLowerCase();
  // file-type rejects on a malformed ZIP entry.
  const signature = await fileTypeFromFile(filePath).catch(() => undefined);
  if (signature?.mime === COMPOUND_FILE_MIME_TYPE) {
    return detectCompoundFileType(filePath, extension);
  }
  if (!signature && hasPdfHeader) {
    return { mimeType: 'application/pdf' };
  }

  const mimeType = signature?.mime ?? UNKNOWN_MIME_TYPE;
  const namedFormat = findFormatByExtension(extension);
  if (mimeType === 'application/zip' && namedFormat?.reader === 'office') {
    return { mimeType: namedFormat.mimeType };
  }
  return { mimeType, problem: !signature && namedFormat ? 'damaged' : undefined };
}

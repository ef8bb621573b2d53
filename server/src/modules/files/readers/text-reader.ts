import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import iconv from 'iconv-lite';

import type { FileReader } from './file-reader.ts';
import { splitIntoPages } from './text-pages.ts';

const UTF16_ENCODING_BY_BYTE_ORDER_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

const SAMPLE_BYTES = 1024 * 1024;
/** Both Windows code pages have their letters in this range. Accented Latin letters rarely stand side by side. */
const CYRILLIC_WORD_PATTERN = /[\xC0-\xFF]{2}/;
const TAB_CODE = 9;

function findUtf16Encoding(content: Buffer): string | undefined {
  return UTF16_ENCODING_BY_BYTE_ORDER_MARK[content.toString('hex', 0, 2)];
}

export function isPlainText(header: Buffer): boolean {
  return findUtf16Encoding(header) !== undefined || header.every((byte) => byte >= TAB_CODE);
}

/** Legacy Cyrillic text has almost no valid multi-byte sequence; truncated UTF-8 text has almost no invalid one. */
function isMostlyUtf8(content: Buffer): boolean {
  const sample = content.toString('utf8', 0, SAMPLE_BYTES);
  const invalidCount = sample.match(/\uFFFD/g)?.length ?? 0;
  const nonAsciiCount = sample.match(/\P{ASCII}/gu)?.length ?? 0;
  return invalidCount < nonAsciiCount / 2;
}

function detectEncoding(content: Buffer): string {
  if (isUtf8(content) || isMostlyUtf8(content)) {
    return 'utf-8';
  }
  return CYRILLIC_WORD_PATTERN.test(content.toString('latin1')) ? 'windows-1251' : 'windows-1252';
}

export const textReader: FileReader = {
  countPages: async () => 0,

  async readPages(filePath) {
    const content = await readFile(filePath);
    return splitIntoPages(iconv.decode(content, findUtf16Encoding(content) ?? detectEncoding(content)));
  },
};

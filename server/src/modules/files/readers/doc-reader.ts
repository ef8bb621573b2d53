import { readFile } from 'node:fs/promises';

import WordExtractor from 'word-extractor';

import { FileProblemError, type FileReader } from './file-reader.ts';
import { splitIntoPages } from './text-pages.ts';

// [MS-DOC] FibBase: the WordDocument stream starts at a sector boundary with wIdent 0xA5EC and nFib 0x00C1.
const SECTOR_BYTES = 512;
const HEADER_SIGNATURE = 0x00c1a5ec;
const FLAGS_OFFSET = 10;
const ENCRYPTED_FLAG = 0x0100;

/** word-extractor ignores the encryption flag and would return ciphertext. */
function isEncrypted(content: Buffer): boolean {
  for (let offset = SECTOR_BYTES; offset + SECTOR_BYTES <= content.length; offset += SECTOR_BYTES) {
    if (content.readUInt32LE(offset) === HEADER_SIGNATURE) {
      return (content.readUInt16LE(offset + FLAGS_OFFSET) & ENCRYPTED_FLAG) !== 0;
    }
  }
  return false;
}

/** Reads Word 97-2003 files. */
export const docReader: FileReader = {
  async countPages(filePath) {
    if (isEncrypted(await readFile(filePath))) {
      throw new FileProblemError('password_protected');
    }
    return 0;
  },

  async readPages(filePath) {
    const document = await new WordExtractor().extract(await readFile(filePath));
    const sections = [
      document.getHeaders({ includeFooters: false }),
      document.getBody(),
      document.getTextboxes(),
      document.getFootnotes(),
      document.getEndnotes(),
      document.getFooters(),
    ];
    return splitIntoPages(sections.join('\n'));
  },
};

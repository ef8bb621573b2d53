import { FileProblemError, type FileReader } from './file-reader.ts';
import { withOfficeArchive, type OfficeArchive } from './office-archive.ts';
import { appendParagraphs, OFFICE_OPEN_XML_VOCABULARY, OPEN_DOCUMENT_VOCABULARY } from './office-paragraphs.ts';
import { appendSpreadsheetRows, WORKSHEET_PATTERN } from './spreadsheet-rows.ts';
import { splitIntoPages, TextBuffer } from './text-pages.ts';

const WORD_BODY_PATTERN = /^word\/document\d*\.xml$/;
const SLIDE_PATTERN = /^ppt\/slides\/[^/]+\.xml$/;
const OPEN_DOCUMENT_BODY_PATTERN = /^content\.xml$/;
const MAIN_PART_PATTERNS = [WORD_BODY_PATTERN, SLIDE_PATTERN, WORKSHEET_PATTERN, OPEN_DOCUMENT_BODY_PATTERN];

/** The parts that hold paragraphs, in reading order. */
const PARAGRAPH_PARTS = [
  { pattern: /^word\/header\d*\.xml$/, vocabulary: OFFICE_OPEN_XML_VOCABULARY },
  { pattern: WORD_BODY_PATTERN, vocabulary: OFFICE_OPEN_XML_VOCABULARY },
  { pattern: /^word\/(footnotes|endnotes|footer\d*)\.xml$/, vocabulary: OFFICE_OPEN_XML_VOCABULARY },
  { pattern: SLIDE_PATTERN, vocabulary: OFFICE_OPEN_XML_VOCABULARY },
  { pattern: /^(ppt\/notesSlides|xl\/drawings)\/[^/]+\.xml$/, vocabulary: OFFICE_OPEN_XML_VOCABULARY },
  { pattern: OPEN_DOCUMENT_BODY_PATTERN, vocabulary: OPEN_DOCUMENT_VOCABULARY },
];

async function validateArchive(archive: OfficeArchive): Promise<void> {
  await archive.parsePart('META-INF/manifest.xml', {
    onOpen(elementName) {
      if (elementName === 'encryption-data') {
        throw new FileProblemError('password_protected');
      }
    },
  });
  if (MAIN_PART_PATTERNS.flatMap(archive.findPartNames).length === 0) {
    throw new FileProblemError('damaged');
  }
}

async function readText(archive: OfficeArchive): Promise<string> {
  const output = new TextBuffer();
  await appendSpreadsheetRows(archive, output);
  for (const { pattern, vocabulary } of PARAGRAPH_PARTS) {
    for (const partName of archive.findPartNames(pattern)) {
      await appendParagraphs(archive, partName, vocabulary, output);
      output.append('\n');
    }
  }
  return output.text;
}

/** Reads DOCX, XLSX, PPTX and OpenDocument files. */
export const officeReader: FileReader = {
  async countPages(filePath) {
    await withOfficeArchive(filePath, validateArchive);
    return 0;
  },

  readPages: async (filePath) => splitIntoPages(await withOfficeArchive(filePath, readText)),
};

import type { OfficeArchive } from './office-archive.ts';
import type { TextBuffer } from './text-pages.ts';

export interface XmlVocabulary {
  /** The elements whose character data is document text. */
  textElements: string[];
  /** The elements with deleted, duplicated or non-text content. */
  skippedElements: string[];
  paragraphElements: string[];
  cellElement: string;
  /** The text that the end of an element stands for. */
  textByElement: Map<string, string>;
}

export const OFFICE_OPEN_XML_VOCABULARY: XmlVocabulary = {
  textElements: ['t'],
  skippedElements: ['pPr', 'lstStyle', 'moveFrom', 'Fallback'],
  paragraphElements: ['p'],
  cellElement: 'tc',
  textByElement: new Map(Object.entries({ tab: '\t', br: '\n', cr: '\n', noBreakHyphen: '-', tc: '\t', tr: '\n' })),
};

export const OPEN_DOCUMENT_VOCABULARY: XmlVocabulary = {
  textElements: ['p', 'h'],
  skippedElements: ['tracked-changes', 'annotation', 'binary-data'],
  paragraphElements: ['p', 'h'],
  cellElement: 'table-cell',
  textByElement: new Map(
    Object.entries({
      s: ' ',
      tab: '\t',
      'line-break': '\n',
      'note-citation': ' ',
      'table-cell': '\t',
      'table-row': '\n',
    }),
  ),
};

/** Appends one line per paragraph or table row, with tabs between cells. */
export function appendParagraphs(
  archive: OfficeArchive,
  partName: string,
  vocabulary: XmlVocabulary,
  output: TextBuffer,
): Promise<void> {
  const depth = { text: 0, skipped: 0, cell: 0 };
  let hasCellParagraph = false;

  function updateDepth(elementName: string, change: number): void {
    depth.text += vocabulary.textElements.includes(elementName) ? change : 0;
    depth.skipped += vocabulary.skippedElements.includes(elementName) ? change : 0;
    if (elementName === vocabulary.cellElement) {
      depth.cell += change;
      hasCellParagraph = false;
    }
  }

  function appendText(text: string): void {
    if (depth.skipped === 0) {
      output.append(text);
    }
  }

  return archive.parsePart(partName, {
    onOpen(elementName) {
      updateDepth(elementName, 1);
      if (depth.cell > 0 && vocabulary.paragraphElements.includes(elementName)) {
        appendText(hasCellParagraph ? ' ' : '');
        hasCellParagraph = true;
      }
    },
    onText: (text) => appendText(depth.text > 0 ? text : ''),
    onClose(elementName) {
      const endsLine = depth.cell === 0 && vocabulary.paragraphElements.includes(elementName);
      appendText(endsLine ? '\n' : (vocabulary.textByElement.get(elementName) ?? ''));
      updateDepth(elementName, -1);
    },
  });
}

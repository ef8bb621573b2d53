import { endsWithAbbreviation } from './split-sentences.ts';

/** The text of a document, with one paragraph on each line. */
export interface JoinedText {
  text: string;
  getPageNumber(offset: number): number;
}

interface Layout {
  hasWrappedLines: boolean;
  /** Words that have a hyphen in the middle of a line. */
  compoundWords: Set<string>;
}

/** A line that wraps on a printed page has a length in this range. A longer line is a whole paragraph. */
const MIN_WRAPPED_LINE_LENGTH = 55;
const MAX_WRAPPED_LINE_LENGTH = 140;
/** Text with a larger share of long lines, as from a word processor, has one paragraph on each line. */
const MAX_LONG_LINE_FRACTION = 0.1;
const LINE_END_LENGTH = 40;

const LIST_MARKER = /^(\d{1,3}(\.\d{1,2})*[.)]\s|\d{1,3}(\.\d{1,2})+ \p{Lu}|\(?\p{Ll}\)\s|[-•*]\s)/u;
const FORM_LABEL = /^\p{Lu}[^:.]{0,40}:(\s|$)/u;
const INCOMPLETE_END = /(,|\s[—–]|\s(and|or|of|the|to|between|і|й|та|або|з|із|до|на|в|у|між))$/;
const COMPOUND_PREFIX = /^(будь|віце|non|self|e)-/;
const COMPOUND_WORD = /(?<!\p{L})\p{L}+-\p{L}+/gu;

function continuesParagraph(previousLine: string, line: string, { hasWrappedLines }: Layout): boolean {
  if (!previousLine || previousLine.includes('\t') || line.includes('\t')) {
    return false;
  }
  const previousEnd = previousLine.slice(-LINE_END_LENGTH);
  if (/\s(п\.|пп\.|ст\.|№|No\.)$/.test(previousEnd)) {
    return true;
  }
  if (LIST_MARKER.test(line) || FORM_LABEL.test(line) || /[:;!?]$/.test(previousEnd)) {
    return false;
  }
  const startsInLowerCase = /^\(?\p{Ll}/u.test(line) && !line.startsWith('м. ');
  if (startsInLowerCase || INCOMPLETE_END.test(previousEnd)) {
    return true;
  }
  const isWrapped =
    hasWrappedLines && previousLine.length >= MIN_WRAPPED_LINE_LENGTH && previousLine.length <= MAX_WRAPPED_LINE_LENGTH;
  const isHeading = !/\p{Ll}/u.test(previousLine);
  return isWrapped && !isHeading && (!previousEnd.endsWith('.') || endsWithAbbreviation(previousEnd));
}

/** Returns `previousLine` with the separator that `line` needs after it. */
function terminateLine(previousLine: string, line: string, layout: Layout): string {
  const wordStart = /\p{L}+[-\u00ad]$/u.exec(previousLine.slice(-LINE_END_LENGTH))?.[0];
  const wordEnd = /^[\p{L}\d]+/u.exec(line)?.[0];
  if (wordStart && wordEnd) {
    const word = (wordStart + wordEnd).toLowerCase();
    const keepsHyphen = !/^\p{Ll}/u.test(wordEnd) || COMPOUND_PREFIX.test(word) || layout.compoundWords.has(word);
    return keepsHyphen ? previousLine : previousLine.slice(0, -1);
  }
  return previousLine + (line && continuesParagraph(previousLine, line, layout) ? ' ' : '\n');
}

/** Joins wrapped lines and hyphenated words, also across pages. */
export function joinLines(pageTexts: string[]): JoinedText {
  const compoundWords = new Set(pageTexts.flatMap((text) => text.toLowerCase().match(COMPOUND_WORD) ?? []));
  const lines = pageTexts.flatMap((pageText, pageIndex) =>
    pageText
      .trim()
      .split('\n')
      .map((line) => ({ content: line.replace(/[^\S\t]+/g, ' ').replace(/^ | $/g, ''), pageNumber: pageIndex + 1 })),
  );
  const longLineCount = lines.filter(({ content }) => content.length > MAX_WRAPPED_LINE_LENGTH).length;
  const layout = { compoundWords, hasWrappedLines: longLineCount <= lines.length * MAX_LONG_LINE_FRACTION };

  let text = '';
  const lineStarts: { offset: number; pageNumber: number }[] = [];
  for (const [index, { content, pageNumber }] of lines.entries()) {
    lineStarts.push({ offset: text.length, pageNumber });
    text += terminateLine(content, lines[index + 1]?.content ?? '', layout);
  }
  return {
    text: text.trimEnd(),
    getPageNumber: (offset) => lineStarts.findLast((lineStart) => lineStart.offset <= offset)?.pageNumber ?? 1,
  };
}

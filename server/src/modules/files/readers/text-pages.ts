import { MAX_EXTRACTED_TEXT_LENGTH } from '../../../contract/limits.ts';
import { sanitizeText } from '../../../text-processing/sanitize-text.ts';
import { FileProblemError, type ExtractedPage } from './file-reader.ts';

/** About one printed A4 page. */
const MAX_PART_LENGTH = 3000;
const PART_SEPARATORS = ['\n', ' ', '\t'];

export function validateTextLength(textLength: number): void {
  if (textLength > MAX_EXTRACTED_TEXT_LENGTH) {
    throw new FileProblemError('text_too_long');
  }
}

/** Collects the text of one file and throws as soon as it exceeds `MAX_EXTRACTED_TEXT_LENGTH`. */
export class TextBuffer {
  text = '';

  append(text: string): void {
    validateTextLength(this.text.length + text.length);
    this.text += text;
  }
}

/** Returns storable text with LF line ends, no trailing spaces and at most one empty line in a row. */
export function cleanExtractedText(text: string): string {
  return sanitizeText(text)
    .normalize('NFC')
    .split(/\r\n?|[\n\f\v]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns the length of the first part of `text`, which ends at a line or word boundary where one is near. */
function findPartLength(text: string, maxPartLength: number): number {
  if (text.length <= maxPartLength) {
    return text.length;
  }
  const part = text.slice(0, maxPartLength);
  const boundaries = PART_SEPARATORS.map((separator) => part.lastIndexOf(separator) + 1);
  const lastCharacterEnd = part.isWellFormed() ? part.length : part.length - 1;
  return boundaries.find((index) => index > maxPartLength / 2) ?? lastCharacterEnd;
}

/** Splits the text of a format without pages into page-sized parts. */
export function splitIntoPages(text: string, maxPartLength = MAX_PART_LENGTH): ExtractedPage[] {
  validateTextLength(text.length);
  const pages: ExtractedPage[] = [];
  let remainingText = cleanExtractedText(text);
  while (remainingText) {
    const partLength = findPartLength(remainingText, maxPartLength);
    pages.push({ text: remainingText.slice(0, partLength).trimEnd(), needsOcr: false });
    remainingText = remainingText.slice(partLength);
  }
  return pages;
}

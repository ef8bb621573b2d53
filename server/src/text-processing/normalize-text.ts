import { convertHomoglyphsToLatin } from './homoglyphs.ts';

/** Returns a comparison key that ignores letter case, spacing, dash and apostrophe variants, and homoglyphs. */
export function normalizeText(text: string): string {
  const lowerCaseText = text
    .replaceAll('№', ' ') // NFKC would expand the sign to the letters "No".
    .normalize('NFKC')
    .toLowerCase();
  return convertHomoglyphsToLatin(lowerCaseText)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[’ʼ‘`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

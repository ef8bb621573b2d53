const CYRILLIC_HOMOGLYPHS = 'авеікмнорстух';
const LATIN_HOMOGLYPHS = 'abeikmhopctyx';
const HOMOGLYPH_PATTERN = new RegExp(`[${CYRILLIC_HOMOGLYPHS}]`, 'g');

/** Returns a comparison key that ignores letter case, spacing, dash and apostrophe variants, and homoglyphs. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('№', ' ') // NFKC would expand the sign to the letters "No".
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[’ʼ‘`]/g, "'")
    .replace(HOMOGLYPH_PATTERN, (letter) => LATIN_HOMOGLYPHS.charAt(CYRILLIC_HOMOGLYPHS.indexOf(letter)))
    .replace(/\s+/g, ' ')
    .trim();
}

// Lower-case letters whose Cyrillic and Latin forms look alike in at least one letter case.
const CYRILLIC_HOMOGLYPHS = 'авеікмнорстух';
const LATIN_HOMOGLYPHS = 'abeikmhopctyx';

const HOMOGLYPHS_ONLY = new RegExp(`^[${CYRILLIC_HOMOGLYPHS}${LATIN_HOMOGLYPHS}]+$`);

function createLetterConverter(sourceLetters: string, targetLetters: string): (text: string) => string {
  const pattern = new RegExp(`[${sourceLetters}]`, 'g');
  return (text) => text.replace(pattern, (letter) => targetLetters.charAt(sourceLetters.indexOf(letter)));
}

export const convertHomoglyphsToLatin = createLetterConverter(CYRILLIC_HOMOGLYPHS, LATIN_HOMOGLYPHS);
export const convertHomoglyphsToCyrillic = createLetterConverter(LATIN_HOMOGLYPHS, CYRILLIC_HOMOGLYPHS);

export function hasOnlyHomoglyphs(word: string): boolean {
  return HOMOGLYPHS_ONLY.test(word);
}

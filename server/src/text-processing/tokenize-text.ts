import { stem as stemEnglish } from 'porter2';

import { convertHomoglyphsToCyrillic, convertHomoglyphsToLatin, hasOnlyHomoglyphs } from './homoglyphs.ts';
import { normalizeText } from './normalize-text.ts';
import { stemUkrainian } from './stem-ukrainian.ts';

/** UTF-16 offsets into the source text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface WordForms {
  /** The normalized spelling, which prefixes are compared with. */
  word: string;
  /** The stem of a word, or a number without its leading zeros. */
  term: string;
}

export type Token = TextRange & WordForms;

/** Longer runs are truncated, because PostgreSQL limits the size of an index key. */
const MAX_WORD_LENGTH = 64;
const MIN_STEMMED_WORD_LENGTH = 3;
/** A longer run beside a number is usually a word, as in Рахунок_118, and needs its stem. */
const MAX_IDENTIFIER_PART_LENGTH = 3;
const MAX_CACHED_WORD_COUNT = 100_000;

/** A run of digits, or a run of letters with its apostrophes and line-end hyphens. Unicode classes ʼ as a letter. */
const RUN_PATTERN = /\d+|(?!ʼ)\p{L}[\p{L}\p{M}]*(?:(?:['’‘`´′\u00ad]|-\n(?=\p{Ll}))[\p{L}\p{M}]+)*/gu;

const wordFormsCache = new Map<string, WordForms>();

function stemWord(word: string, run: string): string {
  if (word.length < MIN_STEMMED_WORD_LENGTH) {
    return word;
  }
  // Normalization converts homoglyphs to Latin, so only the source shows the script of a word such as "сума".
  const isCyrillic = /\p{Script=Cyrillic}/u.test(hasOnlyHomoglyphs(word) ? run : word);
  return isCyrillic ? convertHomoglyphsToLatin(stemUkrainian(convertHomoglyphsToCyrillic(word))) : stemEnglish(word);
}

function computeWordForms(run: string): WordForms {
  // A few compatibility characters are letters only before normalization.
  const letters = normalizeText(run).replace(/\P{L}/gu, '') || run;
  const word = letters.replace(/[їï]/g, 'i').replaceAll('ґ', 'г').slice(0, MAX_WORD_LENGTH).toWellFormed();
  return { word, term: stemWord(word, run) };
}

function getCachedWordForms(run: string): WordForms {
  let forms = wordFormsCache.get(run);
  if (!forms) {
    if (wordFormsCache.size >= MAX_CACHED_WORD_COUNT) {
      wordFormsCache.clear();
    }
    // A V8 substring references its source string, so caching `run` itself would retain whole pages.
    const runCopy = structuredClone(run);
    forms = computeWordForms(runCopy);
    wordFormsCache.set(runCopy, forms);
  }
  return forms;
}

function getLetterRunForms(run: string, text: string, { start, end }: TextRange): WordForms {
  const forms = getCachedWordForms(run);
  // Cyrillic ВМА-12 and Latin BMA-12 are one identifier, which the two stemmers would shorten differently.
  const isIdentifierPart =
    forms.word !== forms.term &&
    forms.word.length <= MAX_IDENTIFIER_PART_LENGTH &&
    hasOnlyHomoglyphs(forms.word) &&
    (/\d\S?$/.test(text.slice(Math.max(0, start - 2), start)) || /^\S?\d/.test(text.slice(end, end + 2)));
  return isIdentifierPart ? { word: forms.word, term: forms.word } : forms;
}

function getDigitRunForms(run: string, text: string, { start }: TextRange): WordForms {
  const word = run.slice(0, MAX_WORD_LENGTH);
  // The leading zero of a fraction is significant: 1000.02 differs from 1000.2.
  const isFraction = run.length === 2 && /^\d[.,]$/.test(text.slice(Math.max(0, start - 2), start));
  return { word, term: isFraction ? word : word.replace(/^0+(?=\d)/, '') };
}

/** Splits `text` into runs of letters and runs of digits. All other characters only separate tokens. */
export function findTokenRanges(text: string, maxTokenCount = Infinity): TextRange[] {
  const ranges: TextRange[] = [];
  // `matchAll` copies the pattern, which takes as long as tokenizing a title.
  RUN_PATTERN.lastIndex = 0;
  let match = RUN_PATTERN.exec(text);
  while (match && ranges.length < maxTokenCount) {
    ranges.push({ start: match.index, end: RUN_PATTERN.lastIndex });
    match = RUN_PATTERN.exec(text);
  }
  return ranges;
}

export function tokenizeText(text: string): Token[] {
  return findTokenRanges(text).map((range) => {
    const run = text.slice(range.start, range.end);
    const { word, term } = /^\d/.test(run) ? getDigitRunForms(run, text, range) : getLetterRunForms(run, text, range);
    return { start: range.start, end: range.end, word, term };
  });
}

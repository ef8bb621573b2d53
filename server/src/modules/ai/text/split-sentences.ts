import { joinAlternatives } from './join-alternatives.ts';

export interface Sentence {
  text: string;
  /** The UTF-16 offset of the sentence in the source text. */
  offset: number;
}

const MAX_ABBREVIATION_LENGTH = 12;

/**
 * Initials, and abbreviations that precede a name or a number. Those that can end a sentence, such as `грн.` and
 * `р.`, are absent: the letter case of the next word decides for them.
 */
const ABBREVIATED_WORD = joinAlternatives('u', [
  /\p{Lu}/u,
  /[мспч]|пп|ст|смт|вул|просп|пров|бульв|пл|обл|буд|оф|ім|див|напр|тел/,
  /Mrs?|Ms|Dr|Prof|St|Nos?|Art|Sec|vs?|e\.g|i\.e/,
]);
const ABBREVIATION = new RegExp(String.raw`(?<![\p{L}\d’'])(${ABBREVIATED_WORD.source})\.$`, 'u');

/** A reference such as `п. 2.1. Договору` has a capital letter after its full stop. */
const BOUNDARY =
  /(?<=[.!?…]["»”)]?) (?=["«“]?\p{Lu}|\d{1,2}\.\d{1,2}\. \p{Lu})(?!Договору|Контракту|Закону|Додатк[ау])|\n|$/gu;
const CLAUSE_NUMBER = /^(\d{1,3}(\.\d{1,3})*\.|\d{1,3}(\.\d{1,3})+(?=\s\p{Lu}))(\s+|$)/u;

export function endsWithAbbreviation(text: string): boolean {
  return ABBREVIATION.test(text.slice(-MAX_ABBREVIATION_LENGTH));
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Splits text that has one paragraph on each line. A sentence loses its leading clause number. */
export function splitSentences(text: string): Sentence[] {
  const sentences: Sentence[] = [];
  let offset = 0;
  for (const boundary of text.matchAll(BOUNDARY)) {
    const candidate = text.slice(offset, boundary.index);
    if (boundary[0] !== ' ' || !endsWithAbbreviation(candidate)) {
      sentences.push({ text: candidate.trim().replace(CLAUSE_NUMBER, ''), offset });
      offset = boundary.index + 1;
    }
  }
  return sentences.filter((sentence) => sentence.text);
}

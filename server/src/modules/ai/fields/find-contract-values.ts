import type { FieldValue } from '../../../contract/field-values.ts';
import { parseNumber } from '../../../contract/value-parsers.ts';
import { findValues } from '../../../text-processing/find-values.ts';
import { joinAlternatives } from '../text/join-alternatives.ts';
import type { Sentence } from '../text/split-sentences.ts';

export interface ValueCandidate {
  /** Undefined for the blank of a form and for an ambiguous notation. */
  value: FieldValue | undefined;
  sentence: Sentence;
}

const MAX_HEADING_LENGTH = 1000;
const MAX_DATE_LINE_LENGTH = 120;

const CONTRACT_TITLE = /(?:догов[іо]р|контракт|agreement|contract)\p{L}{0,3}(?<gap>(?:\s[\p{L}’'-]+){0,5}?)/u;
const NUMBER_WITH_SIGN = /\s?(?:№|#|\bNo\b\.?|\bnumber\b):? ?(?<number>[\p{L}\d_][\p{L}\d_/.–-]{0,40})/u;
const CONTRACT_NUMBER = new RegExp(CONTRACT_TITLE.source + NUMBER_WITH_SIGN.source, 'giu');
const OTHER_DOCUMENT =
  /додат|довірен|наказ|постанов|закон|протокол|ліценз|статут|annex|appendix|attorney|licen[cs]e no/i;
const OTHER_NUMBER = /(^|\s)(до|за|згідно|відповідно|рахун\S+|to|under|for|invoice|order)(\s|$)/i;

const SIGNING_CUE = /(dated|as of|(made|signed|concluded|entered into) (on|this)( the)?|укладено|підписано) [«"“]?$/i;
/** What precedes the date of the document itself: a city, the title with its number, or a label. */
const DATE_LABEL = joinAlternatives('u', [
  /(м\.|місто) ?[\p{L}’', -]+/u,
  /\p{L}+,/u,
  /(м\. [^,]+, )?((договір|контракт|рахунок|акт|№).* )?від/,
  /(contract )?date:?/,
  /дата( договору| укладення)?:?/,
]);
const DATE_LINE_START = new RegExp(`^(${DATE_LABEL.source})? ?[«"“]?$`, 'iu');

const CURRENCY = /грн|грив|євро|дол|UAH|USD|EUR|GBP|[$€£₴]/i;
const CURRENCY_BEFORE_NUMBER = new RegExp(String.raw`(${CURRENCY.source})[.,)]*( з ПДВ)?:?\s*$`, 'i');
const TOTAL_LABEL = joinAlternatives('', [
  /загальна (?:сума|вартість|ціна)/,
  /(?:сума|ціна|вартість) (?:\S+ )?договору/,
  /(?:[ув]сього|разом),? (?:до сплати|і?з ПДВ)/,
  /\btotal (?:contract )?(?:price|amount|value|due)/,
  /contract (?:price|value)/,
  /amount due/,
  /grand total/,
  /^total:/,
]);
const NUMBER_OR_BLANK = /_+|\d+(?: \d{3}(?!\d))*(?:[.,]\d+)*/;
const TOTAL_AMOUNT = new RegExp(
  String.raw`(?:${TOTAL_LABEL.source})(?<gap>[^\d_]{0,100})(?<number>${NUMBER_OR_BLANK.source})(?=(?<suffix>.{0,200}))`,
  'gi',
);
const PARTIAL_AMOUNT =
  /без ПДВ|[ув] (т\. ?ч\.|тому числі)|^ ПДВ|штраф|пен[іяю]|аванс|перевищ|excl|before|penalt|liabil|exceed/i;
const AMOUNT_SUFFIX_EXCLUSION = /^ ?(%|тис|млн|млрд|thousand|million|billion|[km]\b)|(без ПДВ|excluding VAT).*\d/i;

/** The number and the date of a document are in its heading; later ones belong to the documents that it cites. */
function getHeading(sentences: Sentence[]): Sentence[] {
  return sentences
    .filter(({ offset }) => offset < MAX_HEADING_LENGTH)
    .map(({ text, offset }) => ({ text: text.slice(0, MAX_HEADING_LENGTH).replace(/\s+/g, ' '), offset }));
}

export function findContractNumbers(sentences: Sentence[]): ValueCandidate[] {
  return getHeading(sentences).flatMap((line, index, lines) => {
    const nextText = lines[index + 1]?.text ?? '';
    const sentence = /^(№|No\.)/.test(nextText) ? { ...line, text: `${line.text} ${nextText}` } : line;
    return [...sentence.text.matchAll(CONTRACT_NUMBER)].flatMap((match) => {
      const { gap = '', number = '' } = match.groups ?? {};
      const value = /\d/.test(number) && !number.includes('__') ? number.replace(/[./–-]+$/, '') : undefined;
      return OTHER_DOCUMENT.test(gap) || OTHER_NUMBER.test(gap) ? [] : [{ value, sentence }];
    });
  });
}

/** Rewrites `March 15, 2025`, `15th day of March, 2025` and `« 15 »` to the notation that `findValues` reads. */
function normalizeDates(text: string): string {
  return text
    .replace(/\b([A-Z][a-z]+) (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})/g, '$2 $1 $3')
    .replace(/\b(\d{1,2})(?:st|nd|rd|th)? (?:day )?(?:of )?([A-Z][a-z]+),? (\d{4})/g, '$1 $2 $3')
    .replace(/« ?(\d{1,2}) ?» ?/g, '«$1» ');
}

export function findSigningDates(sentences: Sentence[]): ValueCandidate[] {
  return getHeading(sentences).flatMap((sentence) => {
    const text = normalizeDates(sentence.text);
    return findValues(text).flatMap(({ term, start }) => {
      const prefix = text.slice(0, start);
      const isDateLine = text.length <= MAX_DATE_LINE_LENGTH && DATE_LINE_START.test(prefix);
      const isSigningDate = (isDateLine || SIGNING_CUE.test(prefix)) && !OTHER_DOCUMENT.test(prefix);
      return isSigningDate && /^\d{4}-/.test(term) ? [{ value: term, sentence }] : [];
    });
  });
}

function parseAmount(number: string, suffix: string): number | undefined {
  const kopecks = /^[^\d]*?(?:грн|грив\S+)[.,]* (\d{2}) коп/.exec(suffix)?.[1];
  const result = parseNumber(kopecks && !/[.,]/.test(number) ? `${number},${kopecks}` : number);
  return 'value' in result ? result.value : undefined;
}

export function findTotalAmounts(sentences: Sentence[]): ValueCandidate[] {
  return sentences.flatMap((sentence) =>
    [...sentence.text.matchAll(TOTAL_AMOUNT)].flatMap((match) => {
      const { gap = '', number = '', suffix = '' } = match.groups ?? {};
      // The amount in words can stand in parentheses between the number and its currency.
      const nextWord = /^\s?(?:\([^)]*\) )?(\S*)/.exec(suffix)?.[1] ?? '';
      const hasCurrency = CURRENCY.test(nextWord) || CURRENCY_BEFORE_NUMBER.test(gap);
      const isTotal = hasCurrency && !PARTIAL_AMOUNT.test(gap) && !AMOUNT_SUFFIX_EXCLUSION.test(suffix);
      return isTotal ? [{ value: parseAmount(number, suffix), sentence }] : [];
    }),
  );
}

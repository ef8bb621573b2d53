import { parseDate, parseNumber } from '../contract/value-parsers.ts';
import type { TextRange } from './tokenize-text.ts';

/** A date or an amount. `term` is the same for every notation: `2025-03-01`, `1000.2`. */
export type ValueToken = TextRange & { term: string };

const MONTH_NAMES = [
  'січня|january',
  'лютого|february',
  'березня|march',
  'квітня|april',
  'травня|may',
  'червня|june',
  'липня|july',
  'серпня|august',
  'вересня|september',
  'жовтня|october',
  'листопада|november',
  'грудня|december',
];

const VALUE_FORMATS = [
  String.raw`(?<day>\d{1,2})[»”"]?\s(?<monthName>${MONTH_NAMES.join('|')})\s(?<year>\d{4})`,
  String.raw`(?<date>\d{4}[-./]\d{1,2}[-./]\d{1,2}|\d{1,2}[-./]\d{1,2}[-./]\d{4})`,
  String.raw`[1-9]\d{0,2}(?:[ \u00a0\u202f.,]\d{3}){1,4}(?:[.,]\d+)?`,
  String.raw`\d+[.,]\d+`,
];

const VALUE_PATTERN = new RegExp(String.raw`(?=\d)(?<!\d[.,]?)(?:${VALUE_FORMATS.join('|')})(?![.,]?\d)`, 'gi');

function parseValue(match: RegExpExecArray) {
  const { day, monthName, year, date } = match.groups ?? {};
  if (monthName) {
    const month = MONTH_NAMES.findIndex((names) => names.includes(monthName.toLowerCase())) + 1;
    return parseDate(`${year}-${month}-${day}`);
  }
  return date ? parseDate(date) : parseNumber(match[0]);
}

/** Finds the dates, and the amounts that have a fraction or digit groups. Ambiguous notations are skipped. */
export function findValues(text: string): ValueToken[] {
  return [...text.matchAll(VALUE_PATTERN)].flatMap((match) => {
    const result = parseValue(match);
    const range = { start: match.index, end: match.index + match[0].length };
    return 'value' in result ? [{ ...range, term: String(result.value) }] : [];
  });
}

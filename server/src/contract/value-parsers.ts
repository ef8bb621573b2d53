export type ParseResult<Value, Problem extends string> = { value: Value } | { problem: Problem };

export type NumberProblem = 'invalid_number' | 'ambiguous_number';
export type DateProblem = 'invalid_date' | 'ambiguous_date';

/** A double represents every decimal number with up to 15 digits without loss. */
const MAX_DIGIT_COUNT = 15;

/** `1,234` and `1.234` are a thousand in one locale and about one in another. */
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

const NUMBER_FORMATS = [
  /^(?<integer>-?\d+)([.,](?<fraction>\d+))?$/,
  /^(?<integer>-?\d{1,3}(,\d{3})+)(\.(?<fraction>\d+))?$/,
  /^(?<integer>-?\d{1,3}(\.\d{3})+)(,(?<fraction>\d+))?$/,
];

/** Parses `1 000,20`, `1000.20`, `1,000.20` and `1.000,20` to the same number. */
export function parseNumber(text: string): ParseResult<number, NumberProblem> {
  const compactText = text.replace(/[\s'’]/g, '').replace(/^[−–]/, '-');
  if (AMBIGUOUS_NUMBER.test(compactText)) {
    return { problem: 'ambiguous_number' };
  }

  const groups = NUMBER_FORMATS.map((format) => format.exec(compactText)?.groups).find(Boolean);
  if (!groups?.integer || compactText.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return { problem: 'invalid_number' };
  }
  return { value: Number(`${groups.integer.replace(/[.,]/g, '')}.${groups.fraction ?? '0'}`) };
}

/** Parses `2025-03-01`, `01.03.2025` and unambiguous slash dates to a calendar date, `YYYY-MM-DD`. */
export function parseDate(text: string): ParseResult<string, DateProblem> {
  const trimmedText = text.trim();
  const [first = 0, second = 0, third = 0] = trimmedText.split(/[-./]/).map(Number);

  if (/^\d{4}[-./]\d{1,2}[-./]\d{1,2}$/.test(trimmedText)) {
    return buildDate(first, second, third);
  }
  if (!/^\d{1,2}[-./]\d{1,2}[-./]\d{4}$/.test(trimmedText)) {
    return { problem: 'invalid_date' };
  }
  if (trimmedText.includes('.') || first > 12 || first === second) {
    return buildDate(third, second, first);
  }
  return second > 12 ? buildDate(third, first, second) : { problem: 'ambiguous_date' };
}

function buildDate(year: number, month: number, day: number): ParseResult<string, DateProblem> {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? { value: date.toISOString().slice(0, 10) } : { problem: 'invalid_date' };
}

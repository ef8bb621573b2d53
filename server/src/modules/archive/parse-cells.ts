import path from 'node:path';

import { fromZonedTime } from 'date-fns-tz';

import type { FieldProblem } from '../../contract/field-values.ts';
import { MAX_FIELD_VALUE_LENGTH, MAX_TITLE_LENGTH } from '../../contract/limits.ts';
import { parseDate, type ParseResult } from '../../contract/value-parsers.ts';
import { listSourcePaths, type ImportSource } from './walk-directory.ts';

const FIELD_PROBLEM_DESCRIPTIONS: Record<FieldProblem, string> = {
  required: 'a value is required',
  too_long: `a value must have at most ${MAX_FIELD_VALUE_LENGTH} characters`,
  invalid_number: 'not a number; write it as 1234.50',
  ambiguous_number: 'the separator is ambiguous; remove it if it marks thousands, or add a 0 if it marks decimals',
  invalid_date: 'not a date; write it as 31.12.2025 or 2025-12-31',
  ambiguous_date: 'the order of day and month is ambiguous; write it as 31.12.2025 or 2025-12-31',
  invalid_option: "not one of the field's options",
  unknown_field: "the row's document type does not have this field",
};

export const CELL_PROBLEM_DESCRIPTIONS = {
  ...FIELD_PROBLEM_DESCRIPTIONS,
  title_too_long: `a title must have at most ${MAX_TITLE_LENGTH} characters`,
  future_date: 'the date is in the future',
  unknown_path: 'no importable file has this path, which must be relative to the imported directory',
  ambiguous_path: 'several files match; write the path in its exact letter case',
  duplicate_path: 'an earlier row describes the same file',
  unknown_type: 'not the key or the name of exactly one document type',
  unknown_owner: 'no user has this email',
};

export type CellResult<Value> = ParseResult<Value, keyof typeof CELL_PROBLEM_DESCRIPTIONS>;

const DATE_TIME =
  /^(?<date>[\d./-]+)([T ](?<time>([01]?\d|2[0-3])(:[0-5]\d){1,2}(\.\d+)?)(?<offset>Z|[+-]\d\d:\d\d)?)?$/;

/** Noon keeps the calendar date on phones in other time zones. */
const DEFAULT_TIME = '12:00';

/** Parses a date with an optional time, which is in `timeZone` unless it has an offset. */
export function parseCreationTime(text: string, timeZone: string): CellResult<Date> {
  const { date = '', time = DEFAULT_TIME, offset } = DATE_TIME.exec(text)?.groups ?? {};
  const result = parseDate(date);
  if ('problem' in result) {
    return result;
  }
  if (fromZonedTime(`${result.value}T00:00`, timeZone) > new Date()) {
    return { problem: 'future_date' };
  }
  const localTime = `${result.value}T${time.replace(/^\d:/, '0$&')}`;
  const value = offset ? new Date(localTime + offset) : fromZonedTime(localTime, timeZone);
  return Number.isNaN(value.getTime()) ? { problem: 'invalid_date' } : { value };
}

export function parseTitle(text: string): CellResult<string> {
  const value = text.replace(/\s+/g, ' ');
  return value.length > MAX_TITLE_LENGTH ? { problem: 'title_too_long' } : { value };
}

function normalizePath(text: string): string {
  return path.posix.join('.', text.replaceAll('\\', '/'));
}

/** Returns a function that resolves a path, with either separator and in any letter case, to one file, once. */
export async function createPathParser(source: ImportSource) {
  const pathsByKey = new Map<string, string[]>();
  for await (const relativePath of listSourcePaths(source)) {
    const key = normalizePath(relativePath).toLowerCase();
    pathsByKey.set(key, [...(pathsByKey.get(key) ?? []), relativePath]);
  }
  const resolvedPaths = new Set<string>();

  return (text: string): CellResult<string> => {
    const cellPath = normalizePath(text);
    const candidates = pathsByKey.get(cellPath.toLowerCase()) ?? [];
    const value = candidates.length > 1 ? candidates.find((candidate) => candidate === cellPath) : candidates[0];
    if (value === undefined) {
      return { problem: candidates.length > 1 ? 'ambiguous_path' : 'unknown_path' };
    }
    if (resolvedPaths.has(value)) {
      return { problem: 'duplicate_path' };
    }
    resolvedPaths.add(value);
    return { value };
  };
}

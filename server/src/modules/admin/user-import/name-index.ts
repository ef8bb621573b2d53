import { normalizeText } from '../../../text-processing/normalize-text.ts';

const LIST_SEPARATOR = /[,;|\r\n]/;

/** Maps a normalized name to every value that has this name. */
export type NameIndex<Value> = Map<string, Set<Value>>;

interface NameProblem {
  code: 'unknown_value' | 'ambiguous_value';
  name: string;
}

export function createNameIndex<Value>(entries: { value: Value; names: string[] }[]): NameIndex<Value> {
  const index: NameIndex<Value> = new Map();
  for (const { value, names } of entries) {
    for (const name of names.map(normalizeText)) {
      index.set(name, (index.get(name) ?? new Set<Value>()).add(value));
    }
  }
  return index;
}

/** Resolves a cell that holds one name, which can contain a separator, or a list of names. `values` is sorted. */
export function resolveNames<Value extends string>(cell: string, index: NameIndex<Value>) {
  const names = index.has(normalizeText(cell)) ? [cell] : cell.split(LIST_SEPARATOR).map((name) => name.trim());
  const values = new Set<Value>();
  const problems: NameProblem[] = [];

  for (const name of new Set(names.filter(Boolean))) {
    const [value, otherValue] = index.get(normalizeText(name)) ?? [];
    if (value && !otherValue) {
      values.add(value);
    } else {
      problems.push({ code: value ? 'ambiguous_value' : 'unknown_value', name });
    }
  }
  return { values: [...values].sort(), problems };
}

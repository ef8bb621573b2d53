import { MAX_FIELD_VALUE_LENGTH } from './limits.ts';
import { parseDate, parseNumber, type DateProblem, type NumberProblem, type ParseResult } from './value-parsers.ts';

export const DATA_TYPES = ['text', 'number', 'date', 'enum'] as const;

export interface FieldDefinition {
  key: string;
  label: string;
  dataType: (typeof DATA_TYPES)[number];
  /** The permitted values of an `enum` field; empty for other data types. */
  options: string[];
  required: boolean;
  showInList: boolean;
  editableAfterApproval: boolean;
}

export type FieldValue = string | number;
export type Metadata = Record<string, FieldValue>;

/** Values as typed. `null` and blank text mean that the field has no value. */
export type MetadataInput = Record<string, FieldValue | null>;

export type FieldProblem = NumberProblem | DateProblem | 'required' | 'too_long' | 'invalid_option' | 'unknown_field';

export function parseFieldValue(field: FieldDefinition, input: FieldValue): ParseResult<FieldValue, FieldProblem> {
  const text = String(input).trim();
  if (text.length > MAX_FIELD_VALUE_LENGTH) {
    return { problem: 'too_long' };
  }

  switch (field.dataType) {
    case 'text':
      return { value: text };
    case 'number':
      return typeof input === 'number' ? { value: input } : parseNumber(text);
    case 'date':
      return parseDate(text);
    case 'enum': {
      const value = field.options.find((option) => option.toLowerCase() === text.toLowerCase());
      return value === undefined ? { problem: 'invalid_option' } : { value };
    }
  }
}

/** Validates a document's complete metadata. `problems` is keyed by field key and is empty for valid input. */
export function parseMetadata(fields: FieldDefinition[], input: MetadataInput) {
  const metadata: Metadata = {};
  const problems = new Map<string, FieldProblem>();

  for (const [key, inputValue] of Object.entries(input)) {
    if (inputValue === null || String(inputValue).trim() === '') {
      continue;
    }
    const field = fields.find((candidate) => candidate.key === key);
    const result = field ? parseFieldValue(field, inputValue) : { problem: 'unknown_field' as const };
    if ('problem' in result) {
      problems.set(key, result.problem);
    } else {
      metadata[key] = result.value;
    }
  }

  for (const { key, required } of fields) {
    if (required && !Object.hasOwn(metadata, key) && !problems.has(key)) {
      problems.set(key, 'required');
    }
  }
  return { metadata, problems };
}

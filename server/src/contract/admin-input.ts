import { parseFieldValue, type FieldDefinition, type FieldProblem } from './field-values.ts';

export const MAX_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 320;
export const MAX_FIELD_COUNT = 50;
export const MAX_OPTION_COUNT = 200;
export const MAX_RULE_COUNT = 200;
export const MAX_CONDITION_COUNT = 20;
export const MAX_STAGE_COUNT = 20;
export const MAX_DUE_HOURS = 8760;
export const MAX_SUBSTITUTION_COUNT = 50;
export const MAX_USER_CSV_BYTES = 2 * 1024 * 1024;
export const MAX_USER_CSV_ROW_COUNT = 5000;

/** The key of a role, a document type or a field. Field keys index plain objects, so `constructor` is not valid. */
export function isValidKey(key: string): boolean {
  return /^[a-z][a-zA-Z\d_]{0,59}$/.test(key) && !(key in Object.prototype);
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Newer runtimes also accept offsets such as +02:00, which a phone does not.
  return /^[a-z]/i.test(timeZone);
}

/** Returns why a folder rule condition could never match, or undefined for a valid condition. */
export function findConditionProblem(
  condition: { field: string; op: string; value: string },
  fields: FieldDefinition[],
): FieldProblem | undefined {
  const field = fields.find(({ key }) => key === condition.field);
  if (!field) {
    return 'unknown_field';
  }
  if (condition.value.trim() === '') {
    return 'required';
  }
  const result = parseFieldValue(condition.op === 'contains' ? { ...field, dataType: 'text' } : field, condition.value);
  return 'problem' in result ? result.problem : undefined;
}

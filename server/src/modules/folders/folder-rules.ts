import type { Transaction } from 'sequelize';

import { parseFieldValue, type FieldDefinition, type FieldValue, type Metadata } from '../../contract/field-values.ts';
import type { DocumentType } from '../../models/document-type.ts';
import { FolderRule, type RuleCondition } from '../../models/folder-rule.ts';
import { convertHomoglyphsToCyrillic } from '../../text-processing/homoglyphs.ts';
import { normalizeText } from '../../text-processing/normalize-text.ts';

const textCollator = new Intl.Collator('uk', { numeric: true });

/** Returns a negative number, zero or a positive number. ISO dates compare correctly as text. */
function compareValues(value: FieldValue, operand: FieldValue): number {
  if (typeof value === 'number' && typeof operand === 'number') {
    return value - operand;
  }
  const valueText = normalizeText(String(value));
  const operandText = normalizeText(String(operand));
  // normalizeText writes homoglyphs in Latin, so a Cyrillic operand needs them back for its alphabetical order.
  return /\p{Script=Cyrillic}/u.test(String(operand))
    ? textCollator.compare(convertHomoglyphsToCyrillic(valueText), convertHomoglyphsToCyrillic(operandText))
    : textCollator.compare(valueText, operandText);
}

/** A condition on a field that has no value never matches. */
export function matchesCondition(condition: RuleCondition, fields: FieldDefinition[], metadata: Metadata): boolean {
  const field = fields.find(({ key }) => key === condition.field);
  const actualValue = metadata[condition.field];
  if (!field || actualValue === undefined) {
    return false;
  }
  if (condition.op === 'contains') {
    return normalizeText(String(actualValue)).includes(normalizeText(condition.value));
  }

  const operand = parseFieldValue(field, condition.value);
  if ('problem' in operand) {
    return false;
  }
  const comparison = compareValues(actualValue, operand.value);
  return { eq: comparison === 0, gt: comparison > 0, lt: comparison < 0 }[condition.op];
}

/** Returns the target of the first rule, by ascending priority, whose conditions all match, else the default folder. */
export async function selectFolderId(
  documentType: DocumentType,
  metadata: Metadata,
  transaction?: Transaction,
): Promise<string> {
  const rules = await FolderRule.findAll({
    where: { environmentId: documentType.environmentId, documentType: documentType.key },
    order: ['priority', 'id'],
    transaction,
  });
  const matchingRule = rules.find((rule) =>
    rule.conditions.every((condition) => matchesCondition(condition, documentType.fields, metadata)),
  );
  return matchingRule?.targetFolderId ?? documentType.defaultFolderId;
}

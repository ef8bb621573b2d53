import { z } from 'zod';

import { DocumentType } from '../../../models/document-type.ts';
import type { RuleCondition } from '../../../models/folder-rule.ts';
import type { User } from '../../../models/user.ts';
import { metadataInputSchema } from '../../document-types/schemas.ts';
import { validateMetadata } from '../../document-types/validate-metadata.ts';
import { matchesCondition } from '../../folders/folder-rules.ts';
import { assertReferencesExist } from '../input-checks.ts';
import { getRecord } from '../versioned-records.ts';
import { assertConditionsValid } from './save-folder-rules.ts';
import { rulesSchema } from './schemas.ts';

const conditionOutcomeSchema = z.enum(['matched', 'not_matched', 'no_value']);

export const ruleTestInputSchema = z.object({ rules: rulesSchema, metadata: metadataInputSchema });

export const ruleTestResultSchema = z
  .object({
    folderId: z.uuid(),
    matchingRuleIndex: z.int().nullable().meta({ description: 'Null when the default folder applies' }),
    conditionOutcomes: z.array(z.array(conditionOutcomeSchema)).meta({ description: 'By rule, then by condition' }),
  })
  .meta({ id: 'RuleTestResult' });

/** Evaluates rules, which need not be saved, against sample values. */
export async function testFolderRules(
  administrator: User,
  documentTypeId: string,
  input: z.infer<typeof ruleTestInputSchema>,
): Promise<z.infer<typeof ruleTestResultSchema>> {
  const documentType = await getRecord(DocumentType, administrator, documentTypeId);
  const fields = documentType.fields.map((field) => ({ ...field, required: false }));
  const folderIds = input.rules.map(({ targetFolderId }) => targetFolderId);
  assertConditionsValid(input.rules, fields);
  await assertReferencesExist(documentType.environmentId, { folderIds });
  const metadata = validateMetadata(fields, input.metadata);

  function evaluateCondition(condition: RuleCondition): z.infer<typeof conditionOutcomeSchema> {
    if (metadata[condition.field] === undefined) {
      return 'no_value';
    }
    return matchesCondition(condition, fields, metadata) ? 'matched' : 'not_matched';
  }

  const conditionOutcomes = input.rules.map((rule) => rule.conditions.map(evaluateCondition));
  const ruleIndex = conditionOutcomes.findIndex((outcomes) => outcomes.every((outcome) => outcome === 'matched'));
  return {
    folderId: input.rules[ruleIndex]?.targetFolderId ?? documentType.defaultFolderId,
    matchingRuleIndex: ruleIndex === -1 ? null : ruleIndex,
    conditionOutcomes,
  };
}

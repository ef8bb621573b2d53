import type { Transaction } from 'sequelize';

import { findConditionProblem } from '../../../contract/admin-input.ts';
import type { FieldDefinition } from '../../../contract/field-values.ts';
import { ApiError } from '../../../errors.ts';
import { DocumentType } from '../../../models/document-type.ts';
import { FolderRule } from '../../../models/folder-rule.ts';
import type { User } from '../../../models/user.ts';
import { assertReferencesExist } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';
import type { RuleInput } from './schemas.ts';

export function assertConditionsValid(rules: RuleInput[], fields: FieldDefinition[]): void {
  for (const [ruleIndex, rule] of rules.entries()) {
    for (const [conditionIndex, condition] of rule.conditions.entries()) {
      const problem = findConditionProblem(condition, fields);
      if (problem) {
        const path = `rules.${ruleIndex}.conditions.${conditionIndex}`;
        throw new ApiError('validation_failed', `${path}: ${problem}`, { [path]: problem });
      }
    }
  }
}

/** Replaces the type's rules. Documents that are already filed stay in their folders. */
export async function saveFolderRules(
  administrator: User,
  { rules, ...reference }: RecordReference & { rules: RuleInput[] },
  transaction: Transaction,
): Promise<RecordReference> {
  const documentType = await getRecordAtVersion(DocumentType, administrator, reference, transaction);
  const where = { environmentId: documentType.environmentId, documentType: documentType.key };
  const folderIds = rules.map(({ targetFolderId }) => targetFolderId);
  assertConditionsValid(rules, documentType.fields);
  await assertReferencesExist(where.environmentId, { folderIds }, transaction);

  const rows = rules.map((rule, index) => ({ ...rule, ...where, priority: index + 1 }));
  await FolderRule.destroy({ where, transaction });
  await FolderRule.bulkCreate(rows, { transaction });

  const details = { name: documentType.name, ruleCount: rules.length };
  return saveRecord(administrator, documentType, { action: 'folder_rules_saved', details }, transaction);
}

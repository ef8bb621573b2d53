import { findConditionProblem } from '@contract/admin-input';
import { useForm, type FormErrors } from '@mantine/form';

import type { AdminDocumentType, FieldDefinition } from '@/api/schema';

import { text } from './text';

export type Rule = AdminDocumentType['rules'][number];
export type RulesForm = ReturnType<typeof useRulesForm>;

export function findRuleErrors(rules: Rule[], fields: FieldDefinition[]): FormErrors {
  const errors: FormErrors = {};
  for (const [ruleIndex, rule] of rules.entries()) {
    for (const [conditionIndex, condition] of rule.conditions.entries()) {
      const problem = findConditionProblem(condition, fields);
      if (problem) {
        errors[`rules.${ruleIndex}.conditions.${conditionIndex}.value`] = text.problems[problem];
      }
    }
    if (!rule.targetFolderId) {
      errors[`rules.${ruleIndex}.targetFolderId`] = text.problems.required;
    }
  }
  return errors;
}

export function useRulesForm({ rules, fields, version }: AdminDocumentType) {
  return useForm({
    initialValues: { version, rules: rules.map((rule, index) => ({ ...rule, listKey: String(index) })) },
    validate: (values) => findRuleErrors(values.rules, fields),
  });
}

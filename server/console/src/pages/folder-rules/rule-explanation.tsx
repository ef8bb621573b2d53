import { Alert, Badge, Group, Text } from '@mantine/core';

import { getFolderPath } from '@/api/folder-tree';
import { useFolders } from '@/api/queries';
import type { FieldDefinition, RuleTestResult } from '@/api/schema';
import { Icon } from '@/components/icon';

import type { Rule } from './rules-form';
import { text } from './text';

interface Props {
  rules: Rule[];
  fields: FieldDefinition[];
  result: RuleTestResult;
}

const OUTCOME_COLORS = { selected: 'teal', failed: 'red', skipped: 'gray' };

function getRuleOutcome(ruleIndex: number, matchingRuleIndex: number | null) {
  if (matchingRuleIndex === null || ruleIndex < matchingRuleIndex) {
    return 'failed';
  }
  return ruleIndex === matchingRuleIndex ? 'selected' : 'skipped';
}

export function RuleExplanation({ rules, fields, result: { folderId, matchingRuleIndex, conditionOutcomes } }: Props) {
  const folderPath = getFolderPath(useFolders(), folderId);

  return (
    <>
      <Alert role="status" icon={<Icon name="folder-outline" size={20} />}>
        {matchingRuleIndex === null
          ? text.defaultResult(folderPath)
          : text.matchResult(matchingRuleIndex + 1, folderPath)}
      </Alert>
      {rules.map(({ conditions }, ruleIndex) => {
        const outcome = getRuleOutcome(ruleIndex, matchingRuleIndex);
        return (
          <div key={ruleIndex}>
            <Group justify="space-between" gap="xs">
              <Text size="sm" fw={600}>
                {text.ruleTitle(ruleIndex + 1)}
              </Text>
              <Badge color={OUTCOME_COLORS[outcome]}>{text.ruleOutcomes[outcome]}</Badge>
            </Group>
            {conditions.map(({ field, op, value }, index) => (
              <Text key={index} size="sm" mt={4}>
                {fields.find(({ key }) => key === field)?.label} {text.operators[op]} <q>{value}</q>:{' '}
                <strong>{text.conditionOutcomes[conditionOutcomes[ruleIndex]?.[index] ?? 'no_value']}</strong>
              </Text>
            ))}
          </div>
        );
      })}
    </>
  );
}

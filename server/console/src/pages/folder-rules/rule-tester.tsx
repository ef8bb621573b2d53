import { parseMetadata } from '@contract/field-values';
import { Autocomplete, Card, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api, getData } from '@/api/client';
import type { AdminDocumentType } from '@/api/schema';
import { ErrorNotice } from '@/components/error-notice';
import { Section } from '@/components/section';
import { INPUT_DEBOUNCE_MS } from '@/forms/input-debounce';

import { RuleExplanation } from './rule-explanation';
import { findRuleErrors, type Rule } from './rules-form';
import { text } from './text';

export function RuleTester({ documentType, editedRules }: { documentType: AdminDocumentType; editedRules: Rule[] }) {
  const [sampleValues, setSampleValues] = useState<Record<string, string>>({});
  const [metadata] = useDebouncedValue(sampleValues, INPUT_DEBOUNCE_MS);
  const [rules] = useDebouncedValue(editedRules, INPUT_DEBOUNCE_MS);

  const fields = documentType.fields.map((field) => ({ ...field, required: false }));
  const { problems } = parseMetadata(fields, metadata);
  const areRulesComplete = Object.keys(findRuleErrors(rules, fields)).length === 0;
  const canTest = areRulesComplete && problems.size === 0;

  const { data, error, refetch } = useQuery({
    queryKey: ['ruleTest', documentType.id, rules, metadata],
    async queryFn() {
      const options = { params: { path: { id: documentType.id } }, body: { rules, metadata } };
      return { rules, result: await getData(api.POST('/admin/document-types/{id}/rules/test', options)) };
    },
    enabled: canTest,
    placeholderData: keepPreviousData,
  });

  return (
    <Card bg="var(--grouped-background)">
      <Section title={text.tester} description={text.testerDescription}>
        {fields.map(({ key, label, options }) => {
          const problem = problems.get(key);
          return (
            <Autocomplete
              key={key}
              label={label}
              data={options}
              error={problem && text.problems[problem]}
              onChange={(value) => setSampleValues({ ...sampleValues, [key]: value })}
            />
          );
        })}
        {!areRulesComplete && (
          <Text size="sm" c="dimmed">
            {text.incompleteRules}
          </Text>
        )}
        <ErrorNotice error={error} onRetry={refetch} />
        {canTest && data && <RuleExplanation {...data} fields={fields} />}
      </Section>
    </Card>
  );
}

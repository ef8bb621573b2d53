import { MAX_CONDITION_COUNT } from '@contract/admin-input';
import { Autocomplete, Group, Select, Text } from '@mantine/core';

import { useFolders } from '@/api/queries';
import type { FieldDefinition } from '@/api/schema';
import { AddButton } from '@/components/add-button';
import { IconButton } from '@/components/icon-button';
import { ListItemCard } from '@/forms/list-item-card';
import { buildFolderOptions, buildOptions } from '@/forms/options';

import type { RulesForm } from './rules-form';
import { text } from './text';

interface Props {
  form: RulesForm;
  index: number;
  fields: FieldDefinition[];
}

export function RuleCard({ form, index, fields }: Props) {
  const { rules } = form.values;
  const conditions = rules[index]?.conditions ?? [];
  const listPath = `rules.${index}.conditions`;
  const fieldOptions = fields.map(({ key, label }) => ({ value: key, label }));

  return (
    <ListItemCard title={text.ruleTitle(index + 1)} form={form} listPath="rules" index={index} itemCount={rules.length}>
      {conditions.length === 0 && (
        <Text size="sm" c="dimmed">
          {text.noConditions}
        </Text>
      )}
      {conditions.map((condition, conditionIndex) => (
        <Group key={conditionIndex} gap="xs" align="flex-start">
          <Select
            flex="1 1 140px"
            label={text.field}
            data={fieldOptions}
            {...form.getInputProps(`${listPath}.${conditionIndex}.field`)}
          />
          <Select
            flex="1 1 130px"
            label={text.operator}
            data={buildOptions(text.operators)}
            {...form.getInputProps(`${listPath}.${conditionIndex}.op`)}
          />
          <Autocomplete
            flex="1 1 120px"
            label={text.value}
            data={fields.find(({ key }) => key === condition.field)?.options}
            {...form.getInputProps(`${listPath}.${conditionIndex}.value`)}
          />
          <IconButton
            icon="close"
            mt={25}
            label={text.removeCondition}
            onClick={() => form.removeListItem(listPath, conditionIndex)}
          />
        </Group>
      ))}
      <AddButton
        variant="subtle"
        disabled={fields.length === 0 || conditions.length >= MAX_CONDITION_COUNT}
        onClick={() => form.insertListItem(listPath, { field: fields[0]?.key, op: 'eq', value: '' })}
      >
        {text.addCondition}
      </AddButton>
      <Select
        label={text.targetFolder}
        searchable
        data={buildFolderOptions(useFolders())}
        {...form.getInputProps(`rules.${index}.targetFolderId`)}
      />
    </ListItemCard>
  );
}

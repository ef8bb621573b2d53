import { Checkbox, Group, Select, SimpleGrid, TagsInput, TextInput } from '@mantine/core';

import { ListItemCard } from '@/forms/list-item-card';
import { buildOptions } from '@/forms/options';
import { commonText } from '@/i18n/common-text';

import type { DocumentTypeForm } from './document-type-form';
import { text } from './text';

const FLAGS = ['required', 'showInList', 'editableAfterApproval'] as const;

export function FieldCard({ form, index }: { form: DocumentTypeForm; index: number }) {
  const { fields } = form.values;
  const path = `fields.${index}`;

  return (
    <ListItemCard
      title={text.fieldTitle(index + 1)}
      form={form}
      listPath="fields"
      index={index}
      itemCount={fields.length}
    >
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <TextInput label={text.label} {...form.getInputProps(`${path}.label`)} />
        <TextInput label={commonText.key} {...form.getInputProps(`${path}.key`)} />
        <Select label={text.dataType} data={buildOptions(text.dataTypes)} {...form.getInputProps(`${path}.dataType`)} />
      </SimpleGrid>
      {fields[index]?.dataType === 'enum' && (
        <TagsInput
          label={text.options}
          description={text.optionsDescription}
          splitChars={['\n']}
          {...form.getInputProps(`${path}.options`)}
        />
      )}
      <Group>
        {FLAGS.map((flag) => (
          <Checkbox key={flag} label={text[flag]} {...form.getInputProps(`${path}.${flag}`, { type: 'checkbox' })} />
        ))}
      </Group>
    </ListItemCard>
  );
}

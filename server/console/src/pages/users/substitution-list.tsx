import { MAX_SUBSTITUTION_COUNT } from '@contract/admin-input';
import { Card, Group, TextInput } from '@mantine/core';
import { randomId } from '@mantine/hooks';

import { AddButton } from '@/components/add-button';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { UserSelect } from '@/forms/user-select';
import { commonText } from '@/i18n/common-text';

import { text } from './text';
import type { UserForm } from './user-form';

const EMPTY_SUBSTITUTION = { substituteId: '', substituteName: '', startsOn: '', endsOn: '' };

export function SubstitutionList({ form, userId }: { form: UserForm; userId?: string }) {
  return (
    <Section title={text.substitutes} description={text.substitutesDescription} headingLevel={3}>
      {form.values.substitutions.map(({ listKey, substituteId, substituteName }, index) => (
        <Card key={listKey} p="sm">
          <UserSelect
            label={text.substitute}
            initialOption={substituteId ? { value: substituteId, label: substituteName } : undefined}
            excludedUserId={userId}
            {...form.getInputProps(`substitutions.${index}.substituteId`)}
          />
          <Group gap="xs" mt="xs" align="flex-start">
            <TextInput
              type="date"
              flex="1 1 140px"
              label={text.startsOn}
              {...form.getInputProps(`substitutions.${index}.startsOn`)}
            />
            <TextInput
              type="date"
              flex="1 1 140px"
              label={text.endsOn}
              {...form.getInputProps(`substitutions.${index}.endsOn`)}
            />
            <IconButton
              icon="trash-can-outline"
              mt={25}
              label={commonText.remove}
              onClick={() => form.removeListItem('substitutions', index)}
            />
          </Group>
        </Card>
      ))}
      <AddButton
        disabled={form.values.substitutions.length >= MAX_SUBSTITUTION_COUNT}
        onClick={() => form.insertListItem('substitutions', { ...EMPTY_SUBSTITUTION, listKey: randomId() })}
      >
        {text.addSubstitute}
      </AddButton>
    </Section>
  );
}

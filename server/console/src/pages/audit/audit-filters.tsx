import { Group, Select, TextInput } from '@mantine/core';

import type { operations } from '@/api/schema';
import { buildOptions } from '@/forms/options';
import { UserSelect } from '@/forms/user-select';
import { commonText } from '@/i18n/common-text';

import { text } from './text';

export type AuditFilter = NonNullable<operations['exportAuditEvents']['parameters']['query']>;

const DATE_RANGE = { min: '1000-01-01', max: '9999-12-31' };

/** A date input reports a year such as 0002 while the year is being typed. */
const getValidValue = (input: HTMLInputElement) => (input.validity.valid && input.value) || undefined;

export function AuditFilters({ onChange }: { onChange(change: AuditFilter): void }) {
  return (
    <Group gap="sm" role="search" align="flex-start">
      <Select
        flex="1 1 140px"
        clearable
        label={text.category}
        data={buildOptions(text.categories)}
        onChange={(category) => onChange({ category: category ?? undefined })}
      />
      <UserSelect
        flex="2 1 200px"
        clearable
        label={commonText.user}
        onChange={(actorId) => onChange({ actorId: actorId || undefined })}
      />
      <TextInput
        flex="1 1 150px"
        type="search"
        label={text.documentNumber}
        placeholder="DOC-2025-00412"
        onChange={({ target }) => onChange({ documentDisplayId: getValidValue(target) })}
      />
      <TextInput
        flex="1 1 130px"
        type="date"
        label={text.from}
        {...DATE_RANGE}
        onChange={({ target }) => onChange({ from: getValidValue(target) })}
      />
      <TextInput
        flex="1 1 130px"
        type="date"
        label={text.to}
        {...DATE_RANGE}
        onChange={({ target }) => onChange({ to: getValidValue(target) })}
      />
    </Group>
  );
}

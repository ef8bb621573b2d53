import { MultiSelect, Select, Switch, TextInput } from '@mantine/core';

import { api, getData } from '@/api/client';
import type { AdminUser } from '@/api/schema';
import { getUpdateOptions } from '@/api/use-write';
import type { EditorProps } from '@/components/record-list-page';
import { FormDrawer } from '@/forms/form-drawer';
import { buildOptions, useDepartmentOptions, useRoleOptions } from '@/forms/options';
import { commonText, pageTitles } from '@/i18n/common-text';
import { LANGUAGE_NAMES } from '@/i18n/language';

import { SubstitutionList } from './substitution-list';
import { text } from './text';
import { useUserForm } from './user-form';

export function UserEditor({ record, onClose }: EditorProps<AdminUser>) {
  const form = useUserForm(record);

  const saveUser = (values: typeof form.values) =>
    getData(
      record
        ? api.PUT('/admin/users/{id}', getUpdateOptions(record, values))
        : api.POST('/admin/users', { body: values }),
    );

  return (
    <FormDrawer title={record?.displayName ?? text.add} size="lg" form={form} onSave={saveUser} onClose={onClose}>
      <TextInput data-autofocus label={text.displayName} {...form.getInputProps('displayName')} />
      <TextInput label={commonText.email} inputMode="email" {...form.getInputProps('email')} />
      <MultiSelect label={pageTitles.roles} data={useRoleOptions()} {...form.getInputProps('roles')} />
      <MultiSelect
        label={pageTitles.departments}
        data={useDepartmentOptions()}
        {...form.getInputProps('departmentIds')}
      />
      {!record && (
        <Select label={commonText.language} data={buildOptions(LANGUAGE_NAMES)} {...form.getInputProps('language')} />
      )}
      <Switch
        label={text.isAdministrator}
        description={text.isAdministratorDescription}
        {...form.getInputProps('isAdministrator', { type: 'checkbox' })}
      />
      <Switch
        label={text.active}
        description={text.activeDescription}
        {...form.getInputProps('active', { type: 'checkbox' })}
      />
      <SubstitutionList form={form} userId={record?.id} />
    </FormDrawer>
  );
}

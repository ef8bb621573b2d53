import { Code, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { api, getData } from '@/api/client';
import { useRoles } from '@/api/queries';
import type { AdminRole } from '@/api/schema';
import { getDeleteOptions, getUpdateOptions } from '@/api/use-write';
import { RecordListPage, type EditorProps } from '@/components/record-list-page';
import { FormDrawer } from '@/forms/form-drawer';
import { KeyInput } from '@/forms/key-input';
import { validateKey, validateName } from '@/forms/validators';
import { commonText, pageTitles } from '@/i18n/common-text';
import { formatNumber } from '@/i18n/format';
import { selectText } from '@/i18n/language';

const text = selectText({
  en: {
    description: 'Roles open folders, receive the tasks of workflow stages and allow AI actions.',
    add: 'Add role',
    empty: 'No roles yet. Add one for each job that handles documents, such as Accountant or Director.',
  },
  uk: {
    description: 'Роль визначає доступ до папок, завдання на етапах маршруту та дозволені дії ШІ.',
    add: 'Додати роль',
    empty: 'Ролей ще немає. Додайте роль для кожної посади, пов’язаної з документами, як-от «Бухгалтер» чи «Директор».',
  },
});

function RoleEditor({ record, onClose }: EditorProps<AdminRole>) {
  const form = useForm({
    initialValues: { name: record?.name ?? '', key: record?.key ?? '' },
    validate: { name: validateName, key: validateKey },
  });

  const saveRole = (values: typeof form.values) =>
    getData(
      record
        ? api.PUT('/admin/roles/{id}', getUpdateOptions(record, values))
        : api.POST('/admin/roles', { body: values }),
    );

  return (
    <FormDrawer title={record?.name ?? text.add} form={form} onSave={saveRole} onClose={onClose}>
      <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
      <KeyInput readOnly={Boolean(record)} {...form.getInputProps('key')} />
    </FormDrawer>
  );
}

export function RolesPage() {
  return (
    <RecordListPage
      title={pageTitles.roles}
      icon="shield-account-outline"
      text={text}
      records={useRoles()}
      columns={[
        { header: commonText.key, render: ({ key }) => <Code>{key}</Code> },
        { header: commonText.userCount, render: ({ userCount }) => formatNumber(userCount) },
      ]}
      Editor={RoleEditor}
      onDelete={(role) => getData(api.DELETE('/admin/roles/{id}', getDeleteOptions(role)))}
    />
  );
}

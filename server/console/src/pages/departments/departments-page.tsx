import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { api, getData } from '@/api/client';
import { useDepartments } from '@/api/queries';
import type { AdminDepartment } from '@/api/schema';
import { getDeleteOptions, getUpdateOptions } from '@/api/use-write';
import { RecordListPage, type EditorProps } from '@/components/record-list-page';
import { FormDrawer } from '@/forms/form-drawer';
import { validateName } from '@/forms/validators';
import { commonText, pageTitles } from '@/i18n/common-text';
import { formatNumber } from '@/i18n/format';
import { selectText } from '@/i18n/language';

const text = selectText({
  en: {
    description: 'Departments open folders to a whole team. A document keeps the departments of its owner.',
    add: 'Add department',
    empty: 'No departments yet. Add them if teams need folders of their own.',
  },
  uk: {
    description: 'Підрозділ дає доступ до папок усій команді. Документ належить до підрозділів свого автора.',
    add: 'Додати підрозділ',
    empty: 'Підрозділів ще немає. Додайте їх, якщо командам потрібні власні папки.',
  },
});

function DepartmentEditor({ record, onClose }: EditorProps<AdminDepartment>) {
  const form = useForm({ initialValues: { name: record?.name ?? '' }, validate: { name: validateName } });

  const saveDepartment = (values: typeof form.values) =>
    getData(
      record
        ? api.PUT('/admin/departments/{id}', getUpdateOptions(record, values))
        : api.POST('/admin/departments', { body: values }),
    );

  return (
    <FormDrawer title={record?.name ?? text.add} form={form} onSave={saveDepartment} onClose={onClose}>
      <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
    </FormDrawer>
  );
}

export function DepartmentsPage() {
  return (
    <RecordListPage
      title={pageTitles.departments}
      icon="office-building-outline"
      text={text}
      records={useDepartments()}
      columns={[{ header: commonText.userCount, render: ({ userCount }) => formatNumber(userCount) }]}
      Editor={DepartmentEditor}
      onDelete={(department) => getData(api.DELETE('/admin/departments/{id}', getDeleteOptions(department)))}
    />
  );
}

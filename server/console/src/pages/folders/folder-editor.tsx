import { MultiSelect, Select, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { api, getData } from '@/api/client';
import type { FolderNode } from '@/api/folder-tree';
import { useFolders } from '@/api/queries';
import { getUpdateOptions } from '@/api/use-write';
import type { EditorProps } from '@/components/record-list-page';
import { Section } from '@/components/section';
import { FormDrawer } from '@/forms/form-drawer';
import { buildFolderOptions, useDepartmentOptions, useRoleOptions } from '@/forms/options';
import { validateName } from '@/forms/validators';
import { commonText, pageTitles } from '@/i18n/common-text';

import { AccessPreview } from './access-preview';
import { text } from './text';

export function FolderEditor({ record, onClose }: EditorProps<FolderNode>) {
  const roleOptions = useRoleOptions();
  const departmentOptions = useDepartmentOptions();
  const possibleParents = useFolders().filter(
    ({ id, ancestorIds }) => !record || ![id, ...ancestorIds].includes(record.id),
  );
  const form = useForm({
    initialValues: {
      name: record?.name ?? '',
      parentId: record?.parentId ?? null,
      access: {
        allowedRoles: record?.allowedRoles ?? [],
        allowedDepartments: record?.allowedDepartments ?? [],
        writeRoles: record?.writeRoles ?? [],
        writeDepartments: record?.writeDepartments ?? [],
      },
    },
    validate: { name: validateName },
  });

  function saveFolder({ name, parentId, access }: typeof form.values) {
    const body = { name, parentId, ...access };
    return getData(
      record ? api.PUT('/admin/folders/{id}', getUpdateOptions(record, body)) : api.POST('/admin/folders', { body }),
    );
  }

  return (
    <FormDrawer title={record?.name ?? text.add} size="lg" form={form} onSave={saveFolder} onClose={onClose}>
      <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
      <Select
        label={text.parent}
        placeholder={text.topLevel}
        clearable
        searchable
        data={buildFolderOptions(possibleParents)}
        {...form.getInputProps('parentId')}
      />
      <Section title={text.readers} description={text.readersDescription} headingLevel={3}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <MultiSelect label={pageTitles.roles} data={roleOptions} {...form.getInputProps('access.allowedRoles')} />
          <MultiSelect
            label={pageTitles.departments}
            data={departmentOptions}
            {...form.getInputProps('access.allowedDepartments')}
          />
        </SimpleGrid>
      </Section>
      <Section title={text.writers} description={text.writersDescription} headingLevel={3}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <MultiSelect label={pageTitles.roles} data={roleOptions} {...form.getInputProps('access.writeRoles')} />
          <MultiSelect
            label={pageTitles.departments}
            data={departmentOptions}
            {...form.getInputProps('access.writeDepartments')}
          />
        </SimpleGrid>
      </Section>
      <AccessPreview folderId={record?.id} {...form.values.access} />
    </FormDrawer>
  );
}

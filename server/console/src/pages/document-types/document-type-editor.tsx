import { MAX_FIELD_COUNT } from '@contract/admin-input';
import { Select, SimpleGrid, TextInput } from '@mantine/core';

import { api, getData } from '@/api/client';
import { useFolders } from '@/api/queries';
import type { AdminDocumentType } from '@/api/schema';
import { getUpdateOptions } from '@/api/use-write';
import { AddButton } from '@/components/add-button';
import type { EditorProps } from '@/components/record-list-page';
import { Section } from '@/components/section';
import { FormDrawer } from '@/forms/form-drawer';
import { KeyInput } from '@/forms/key-input';
import { buildFolderOptions } from '@/forms/options';
import { commonText } from '@/i18n/common-text';

import { buildEmptyField, useDocumentTypeForm } from './document-type-form';
import { FieldCard } from './field-card';
import { text } from './text';

export function DocumentTypeEditor({ record, onClose }: EditorProps<AdminDocumentType>) {
  const form = useDocumentTypeForm(record);

  function saveDocumentType(values: typeof form.values) {
    const fields = values.fields.map((field) => (field.dataType === 'enum' ? field : { ...field, options: [] }));
    const body = { ...values, fields };
    return getData(
      record
        ? api.PUT('/admin/document-types/{id}', getUpdateOptions(record, body))
        : api.POST('/admin/document-types', { body }),
    );
  }

  return (
    <FormDrawer title={record?.name ?? text.add} size="xl" form={form} onSave={saveDocumentType} onClose={onClose}>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
        <KeyInput readOnly={Boolean(record)} {...form.getInputProps('key')} />
      </SimpleGrid>
      <Select
        label={text.defaultFolder}
        description={text.defaultFolderDescription}
        searchable
        data={buildFolderOptions(useFolders())}
        {...form.getInputProps('defaultFolderId')}
      />
      <Section title={text.fields} description={text.fieldsDescription} headingLevel={3}>
        {form.values.fields.map(({ listKey }, index) => (
          <FieldCard key={listKey} form={form} index={index} />
        ))}
        <AddButton
          disabled={form.values.fields.length >= MAX_FIELD_COUNT}
          onClick={() => form.insertListItem('fields', buildEmptyField())}
        >
          {text.addField}
        </AddButton>
      </Section>
    </FormDrawer>
  );
}

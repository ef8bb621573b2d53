import { MAX_PROMPT_TEMPLATE_LENGTH, OUTPUT_MODES_BY_ENGINE } from '@contract/ai-action-options';
import { MultiSelect, Select, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';

import { api, getData } from '@/api/client';
import type { AdminAiAction } from '@/api/schema';
import { getUpdateOptions } from '@/api/use-write';
import type { EditorProps } from '@/components/record-list-page';
import { FormDrawer } from '@/forms/form-drawer';
import { buildOptions, useRoleOptions } from '@/forms/options';
import { validateName, validateRequired } from '@/forms/validators';
import { commonText, pageTitles } from '@/i18n/common-text';

import { text } from './text';

type AiActionValues = Omit<AdminAiAction, 'id' | 'version'>;

const NEW_ACTION: AiActionValues = {
  name: '',
  allowedRoles: [],
  engine: 'language_model',
  promptTemplate: '',
  outputMode: 'text',
};

export function AiActionEditor({ record, onClose }: EditorProps<AdminAiAction>) {
  const form = useForm<AiActionValues>({
    initialValues: record ?? NEW_ACTION,
    validate: {
      name: validateName,
      promptTemplate: (template, { engine }) => (engine === 'language_model' ? validateRequired(template) : null),
    },
  });
  const { engine } = form.values;
  const outputModeOptions = OUTPUT_MODES_BY_ENGINE[engine].map((value) => ({ value, label: text.outputModes[value] }));

  const saveAiAction = (values: AiActionValues) =>
    getData(
      record
        ? api.PUT('/admin/ai-actions/{id}', getUpdateOptions(record, values))
        : api.POST('/admin/ai-actions', { body: values }),
    );

  return (
    <FormDrawer title={record?.name ?? text.add} size="lg" form={form} onSave={saveAiAction} onClose={onClose}>
      <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
      <MultiSelect label={pageTitles.roles} data={useRoleOptions()} {...form.getInputProps('allowedRoles')} />
      <Select
        label={text.engine}
        data={buildOptions(text.engines)}
        value={engine}
        onChange={(value) => value && form.setValues({ engine: value, outputMode: OUTPUT_MODES_BY_ENGINE[value][0] })}
      />
      <Select label={text.outputMode} data={outputModeOptions} {...form.getInputProps('outputMode')} />
      {engine === 'language_model' && (
        <Textarea
          label={text.promptTemplate}
          description={text.promptTemplateDescription}
          rows={8}
          resize="vertical"
          maxLength={MAX_PROMPT_TEMPLATE_LENGTH}
          {...form.getInputProps('promptTemplate')}
        />
      )}
    </FormDrawer>
  );
}

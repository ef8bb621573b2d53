import { MAX_OPTION_COUNT } from '@contract/admin-input';
import { useForm, type FormErrors } from '@mantine/form';
import { randomId } from '@mantine/hooks';

import type { AdminDocumentType, FieldDefinition } from '@/api/schema';
import { validateKey, validateName, validateRequired } from '@/forms/validators';

import { text } from './text';

type FieldValues = FieldDefinition & { listKey: string };

interface DocumentTypeValues {
  name: string;
  key: string;
  defaultFolderId: string;
  fields: FieldValues[];
}

export type DocumentTypeForm = ReturnType<typeof useDocumentTypeForm>;

export function buildEmptyField(): FieldValues {
  const flags = { required: false, showInList: false, editableAfterApproval: false };
  return { listKey: randomId(), key: '', label: '', dataType: 'text', options: [], ...flags };
}

function validateOptions(options: string[]): string | null {
  return options.length > MAX_OPTION_COUNT ? text.tooManyOptions : validateRequired(options);
}

function validateDocumentType({ name, key, defaultFolderId, fields }: DocumentTypeValues): FormErrors {
  const errors: FormErrors = {
    name: validateName(name),
    key: validateKey(key),
    defaultFolderId: validateRequired(defaultFolderId),
  };
  for (const [index, field] of fields.entries()) {
    const isDuplicate = fields.slice(0, index).some((other) => other.key.toLowerCase() === field.key.toLowerCase());
    errors[`fields.${index}.label`] = validateName(field.label);
    errors[`fields.${index}.key`] = validateKey(field.key) ?? (isDuplicate ? text.duplicateKey : null);
    errors[`fields.${index}.options`] = field.dataType === 'enum' ? validateOptions(field.options) : null;
  }
  return errors;
}

export function useDocumentTypeForm(documentType: AdminDocumentType | undefined) {
  return useForm<DocumentTypeValues>({
    initialValues: {
      name: documentType?.name ?? '',
      key: documentType?.key ?? '',
      defaultFolderId: documentType?.defaultFolderId ?? '',
      fields: (documentType?.fields ?? []).map((field) => ({ ...field, listKey: field.key })),
    },
    validate: validateDocumentType,
  });
}

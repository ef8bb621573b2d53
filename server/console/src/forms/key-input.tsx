import { TextInput, type TextInputProps } from '@mantine/core';

import { commonText } from '@/i18n/common-text';

/** The key of a role or a document type, which is read-only once the record exists. */
export function KeyInput(props: TextInputProps) {
  const variant = props.readOnly ? 'filled' : 'default';
  return <TextInput label={commonText.key} description={commonText.keyDescription} variant={variant} {...props} />;
}

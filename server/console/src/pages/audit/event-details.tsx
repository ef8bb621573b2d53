import { Text } from '@mantine/core';

import type { AuditEvent } from '@/api/schema';

import { getAttributeLabel } from './event-text';
import { text } from './text';

function formatValue(attribute: string, value: AuditEvent['details'][string]): string {
  if (Array.isArray(value)) {
    return (attribute === 'changedAttributes' ? value.map(getAttributeLabel) : value).join(', ');
  }
  if (typeof value === 'boolean') {
    return value ? text.yes : text.no;
  }
  return String(value);
}

export function EventDetails({ details }: Pick<AuditEvent, 'details'>) {
  // An id, such as `fileId`, means nothing to a reader. The export has it.
  const entries = Object.entries(details).filter(([attribute]) => !attribute.endsWith('Id'));
  return entries.map(([attribute, value]) => {
    const formattedValue = formatValue(attribute, value);
    return (
      formattedValue && (
        <Text key={attribute} size="xs">
          <Text span inherit c="dimmed">
            {getAttributeLabel(attribute)}:
          </Text>{' '}
          {formattedValue}
        </Text>
      )
    );
  });
}

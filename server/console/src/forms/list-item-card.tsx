import { Card, Group, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { commonText } from '@/i18n/common-text';

interface Props<Values> {
  title: string;
  form: UseFormReturnType<Values>;
  listPath: string;
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One entry of an ordered list in a form, with buttons that move and remove it. */
export function ListItemCard<Values>({ title, form, listPath, index, itemCount, children }: Props<Values>) {
  const moveItem = (offset: number) => form.reorderListItem(listPath, { from: index, to: index + offset });

  return (
    <Card role="group" aria-label={title} pt="xs">
      <Group gap={0} mb={4} wrap="nowrap">
        <Text fw={600} flex={1}>
          {title}
        </Text>
        <IconButton icon="arrow-up" label={commonText.moveUp} disabled={index === 0} onClick={() => moveItem(-1)} />
        <IconButton
          icon="arrow-down"
          label={commonText.moveDown}
          disabled={index === itemCount - 1}
          onClick={() => moveItem(1)}
        />
        <IconButton
          icon="trash-can-outline"
          label={commonText.remove}
          onClick={() => form.removeListItem(listPath, index)}
        />
      </Group>
      <Stack gap="sm">{children}</Stack>
    </Card>
  );
}

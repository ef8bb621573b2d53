import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { commonText } from '@/i18n/common-text';

import { useReturnFocus } from './use-return-focus';

interface Props {
  title: string;
  confirmLabel: string;
  isPending?: boolean;
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

/** Asks for confirmation of a destructive action. */
export function Dialog({ title, confirmLabel, isPending, onConfirm, onClose, children }: Props) {
  useReturnFocus();
  return (
    <Modal opened centered title={title} zIndex="var(--mantine-z-index-popover)" onClose={onClose}>
      <Stack>
        {children}
        <Group justify="flex-end" gap="xs">
          <Button data-autofocus variant="default" onClick={onClose}>
            {commonText.cancel}
          </Button>
          <Button color="red" loading={isPending} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}

import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { ErrorNotice } from '@/components/error-notice';

import classes from './forms.module.css';

/** Stays in view while a long form scrolls, so that a failed save is always visible. */
export function FormFooter({ error, children }: { error: Error | null; children: ReactNode }) {
  return (
    <Stack gap="sm" className={classes.footer}>
      <ErrorNotice error={error} />
      <Group gap="xs">{children}</Group>
    </Stack>
  );
}

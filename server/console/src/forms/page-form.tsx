import { Button, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { useEffect, type ReactNode } from 'react';

import { useWrite } from '@/api/use-write';
import { commonText } from '@/i18n/common-text';

import { DiscardDialog } from './discard-dialog';
import { FormFooter } from './form-footer';
import { NavigationGuard } from './navigation-guard';
import { createSubmitHandler } from './submit-form';

interface Props<Values> {
  form: UseFormReturnType<Values>;
  /** The version of the record as it was last loaded. */
  currentVersion: number;
  onSave(values: Values): Promise<unknown>;
  /** Restarts the form from the current record. */
  onReset(): void;
  children: ReactNode;
}

export function PageForm<Values extends { version: number }>({
  form,
  currentVersion,
  onSave,
  onReset,
  children,
}: Props<Values>) {
  const [isDiscardOpen, discardDialog] = useDisclosure();
  const write = useWrite(onSave, { onSuccess: onReset });

  // An untouched form follows the record. An edited one keeps its version, so that saving reports the conflict.
  const shouldReset = form.values.version !== currentVersion && !form.isDirty();
  useEffect(() => {
    if (shouldReset) {
      onReset();
    }
  }, [shouldReset, onReset]);

  return (
    <form noValidate onSubmit={createSubmitHandler(form, write.mutate)}>
      <Stack>{children}</Stack>
      <FormFooter error={write.error}>
        <Button type="submit" disabled={!form.isDirty()} loading={write.isPending}>
          {commonText.save}
        </Button>
        {form.isDirty() && (
          <Button variant="default" onClick={discardDialog.open}>
            {commonText.discard}
          </Button>
        )}
      </FormFooter>
      {form.isDirty() && <NavigationGuard onDiscard={onReset} />}
      {isDiscardOpen && <DiscardDialog onDiscard={onReset} onClose={discardDialog.close} />}
    </form>
  );
}

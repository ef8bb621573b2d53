import { Button, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';

import { useWrite } from '@/api/use-write';
import { commonText } from '@/i18n/common-text';

import { DiscardDialog } from './discard-dialog';
import { FormFooter } from './form-footer';
import { NavigationGuard } from './navigation-guard';
import { createSubmitHandler } from './submit-form';

interface Props<Values> {
  form: UseFormReturnType<Values>;
  onSave(values: Values): Promise<unknown>;
  /** Restarts the form from the current record. Called after a save and after a discard. */
  onReset(): void;
  children: ReactNode;
}

export function PageForm<Values>({ form, onSave, onReset, children }: Props<Values>) {
  const [isDiscardOpen, discardDialog] = useDisclosure();
  const write = useWrite(onSave, { onSuccess: onReset });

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
      {form.isDirty() && <NavigationGuard />}
      {isDiscardOpen && <DiscardDialog onDiscard={onReset} onClose={discardDialog.close} />}
    </form>
  );
}

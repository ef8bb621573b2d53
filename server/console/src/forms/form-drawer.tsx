import { Button, Drawer, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { Suspense, type ReactNode } from 'react';

import { useWrite } from '@/api/use-write';
import { Spinner } from '@/components/spinner';
import { useReturnFocus } from '@/components/use-return-focus';
import { commonText } from '@/i18n/common-text';

import { DiscardDialog } from './discard-dialog';
import { FormFooter } from './form-footer';
import { NavigationGuard } from './navigation-guard';
import { createSubmitHandler } from './submit-form';

interface Props<Values> {
  title: string;
  form: UseFormReturnType<Values>;
  size?: 'md' | 'lg' | 'xl';
  onSave(values: Values): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

export function FormDrawer<Values>({ title, form, size = 'md', onSave, onClose, children }: Props<Values>) {
  const [isDiscardOpen, discardDialog] = useDisclosure();
  const write = useWrite(onSave, { onSuccess: onClose });
  const requestClose = form.isDirty() ? discardDialog.open : onClose;
  useReturnFocus();

  return (
    <Drawer opened title={title} position="right" size={size} closeOnEscape={!isDiscardOpen} onClose={requestClose}>
      <form noValidate onSubmit={createSubmitHandler(form, write.mutate)}>
        <Suspense fallback={<Spinner />}>
          <Stack>{children}</Stack>
        </Suspense>
        <FormFooter error={write.error}>
          <Button type="submit" loading={write.isPending}>
            {commonText.save}
          </Button>
          <Button variant="default" onClick={requestClose}>
            {commonText.cancel}
          </Button>
        </FormFooter>
      </form>
      {form.isDirty() && <NavigationGuard onDiscard={onClose} />}
      {isDiscardOpen && <DiscardDialog onDiscard={onClose} onClose={discardDialog.close} />}
    </Drawer>
  );
}

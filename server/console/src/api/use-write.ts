import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { commonText } from '@/i18n/common-text';

import type { RecordReference } from './schema';

/** A write that reloads the visible data afterwards, also after a failure: a conflict means that it is stale. */
export function useWrite<Input = void>(
  write: (input: Input) => Promise<unknown>,
  { onSuccess, successMessage = commonText.saved }: { onSuccess(): void; successMessage?: string },
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(input).finally(() => queryClient.invalidateQueries()),
    onMutate: () => notifications.clean(),
    onSuccess() {
      notifications.show({ message: successMessage, color: 'teal', role: 'status' });
      onSuccess();
    },
  });
}

export function getDeleteOptions({ id, version }: RecordReference) {
  return { params: { path: { id }, query: { version } } };
}

/** The request carries the version that the form was opened with. */
export function getUpdateOptions<Values>({ id, version }: RecordReference, values: Values) {
  return { params: { path: { id } }, body: { ...values, version } };
}

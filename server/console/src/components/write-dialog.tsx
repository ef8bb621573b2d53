import { useWrite } from '@/api/use-write';

import { Dialog } from './dialog';
import { ErrorNotice } from './error-notice';

interface Props {
  title: string;
  description: string;
  confirmLabel: string;
  successMessage: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Confirms a write and stays open to show its failure. */
export function WriteDialog({ description, successMessage, onConfirm, ...dialogProps }: Props) {
  const write = useWrite(onConfirm, { successMessage, onSuccess: dialogProps.onClose });
  return (
    <Dialog {...dialogProps} isPending={write.isPending} onConfirm={() => write.mutate()}>
      {description}
      <ErrorNotice error={write.error} />
    </Dialog>
  );
}

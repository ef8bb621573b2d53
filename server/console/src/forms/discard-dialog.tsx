import { Dialog } from '@/components/dialog';
import { commonText } from '@/i18n/common-text';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  return (
    <Dialog
      title={commonText.discardQuestion}
      confirmLabel={commonText.discard}
      onConfirm={onDiscard}
      onClose={onClose}
    >
      {commonText.discardWarning}
    </Dialog>
  );
}

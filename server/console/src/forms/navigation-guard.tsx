import { useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { DiscardDialog } from './discard-dialog';
import { registerUnsavedInput } from './unsaved-input';

/**
 * While mounted, asks before a navigation or a reload discards unsaved input.
 * `onDiscard` clears the form, which stays mounted when the navigation leads to the same page.
 */
export function NavigationGuard({ onDiscard }: { onDiscard(): void }) {
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());
  useEffect(() => registerUnsavedInput(), []);

  function discardAndNavigate() {
    blocker.proceed?.();
    onDiscard();
  }

  return blocker.state === 'blocked' && <DiscardDialog onDiscard={discardAndNavigate} onClose={blocker.reset} />;
}

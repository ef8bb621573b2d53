import { useBeforeUnload, useBlocker } from 'react-router';

import { DiscardDialog } from './discard-dialog';

/** While mounted, asks before a navigation or a reload discards unsaved input. */
export function NavigationGuard() {
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());

  return blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}

import type { MovementEvent } from '../../models/movement-event.ts';

/** Returns the ids of the approvals that a content change followed. `events` is a document's timeline, in order. */
export function getChangedApprovalIds(events: MovementEvent[]): Set<string> {
  const lastChangeIndex = events.findLastIndex(({ isContentChange }) => isContentChange);
  const approvals = events.filter(({ action }, index) => action === 'approved' && index < lastChangeIndex);
  return new Set(approvals.map(({ id }) => id));
}

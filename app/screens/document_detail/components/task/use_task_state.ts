import {useAppSelector} from '@hooks/store';
import {isDecision, selectDecidedTaskIds, selectVersionedItems} from '@selectors/outbox';

import type {RootState} from '@store/create_store';
import type {DocumentDetail} from '@typings/api';

/** Returns the action to report: a failed one, which blocks the rest, else the last one. */
function selectQueuedAction(state: RootState, documentId: string) {
    const actions = selectVersionedItems(state, documentId);
    return actions.find((item) => item.state === 'failed') ?? actions.at(-1);
}

/** Combines the server's task with the outbox. A queued supplement leaves the task open for a decision. */
export function useTaskState({id, currentUserTask: task}: DocumentDetail) {
    const queuedAction = useAppSelector((state) => selectQueuedAction(state, id));
    const isTaskOpen = useAppSelector((state) => task !== null && !selectDecidedTaskIds(state).includes(task.id));
    const isBlocked = queuedAction !== undefined && (queuedAction.state === 'failed' || isDecision(queuedAction));
    return {queuedAction, canDecide: isTaskOpen && !isBlocked};
}

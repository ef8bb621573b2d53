import {createSelector} from '@reduxjs/toolkit';

import {outboxAdapter} from '@store/outbox';

import type {RootState} from '@store/create_store';
import type {OutboxItem} from '@typings/outbox';

export const {selectAll: selectOutboxItems} = outboxAdapter.getSelectors((state: RootState) => state.outbox);

/** Returns undefined for an item that creates a document. */
export function getItemDocumentId({payload}: OutboxItem) {
    return 'documentId' in payload ? payload.documentId : undefined;
}

/** Items of one document are sent in order. A failed item blocks only a task action, and only if it is one itself. */
function isBlockedBy(item: OutboxItem, earlierItem: OutboxItem) {
    const documentId = getItemDocumentId(item);
    if (!documentId || documentId !== getItemDocumentId(earlierItem)) {
        return false;
    }
    return earlierItem.state !== 'failed' || (earlierItem.kind === 'taskAction' && item.kind === 'taskAction');
}

export const selectSendableItems = createSelector(selectOutboxItems, (items) => items.filter((item, index) => (
    item.state === 'pending' && !items.slice(0, index).some((earlierItem) => isBlockedBy(item, earlierItem))
)));

/** Returns the queued or failed decision on a document. */
export function selectQueuedDecision(state: RootState, documentId: string) {
    const items = selectOutboxItems(state);
    return items.find((item) => item.kind === 'taskAction' && item.payload.documentId === documentId);
}

export const selectDecidedTaskIds = (state: RootState) => state.outbox.decidedTaskIds;

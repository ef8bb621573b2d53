import {createSelector} from '@reduxjs/toolkit';

import {outboxAdapter} from '@store/outbox';
import {isTransientError} from '@utils/errors';

import type {RootState} from '@store/create_store';
import type {OutboxItem, OutboxItemOfKind, VersionedOutboxItem} from '@typings/outbox';

export const {selectAll: selectOutboxItems} = outboxAdapter.getSelectors((state: RootState) => state.outbox);

export function selectOutboxItem(state: RootState, itemId: string | undefined) {
    return itemId === undefined ? undefined : state.outbox.entities[itemId];
}

export const selectUploadProgress = (state: RootState, itemId: string) => state.outbox.progressById[itemId] ?? 0;

export const selectSendingItems = createSelector(selectOutboxItems, (items) => (
    items.filter((item) => item.state === 'sending')
));

/** Returns undefined for an item that creates a document. */
export function getItemDocumentId({payload}: OutboxItem) {
    return 'documentId' in payload ? payload.documentId : undefined;
}

export function isVersionedItem(item: OutboxItem): item is VersionedOutboxItem {
    return item.kind === 'taskAction' || item.kind === 'fileReplacement';
}

/**
 * Only a refusal proves that no attempt was applied. After any other failure, the server may hold a response for the
 * item's Idempotency-Key, and would return it without applying an edit.
 */
export function isEditableItem({state, error}: OutboxItem) {
    return state === 'failed' && error !== undefined && !isTransientError(error);
}

/** Items of one document are sent in order. A failed item blocks only a versioned item, and only if it is one too. */
export const selectSendableItems = createSelector(selectOutboxItems, (items) => {
    const busyQueueIds = new Set<string>();
    const blockedQueueIds = new Set<string>();
    const sendableItems: OutboxItem[] = [];

    for (const item of items) {
        const queueId = getItemDocumentId(item) ?? item.id;
        if (isVersionedItem(item) && item.state === 'failed') {
            blockedQueueIds.add(queueId);
        }
        if (item.state === 'failed' || (isVersionedItem(item) && blockedQueueIds.has(queueId))) {
            continue;
        }
        if (item.state === 'pending' && !busyQueueIds.has(queueId)) {
            sendableItems.push(item);
        }
        busyQueueIds.add(queueId);
    }
    return sendableItems;
});

/** A decision closes its task. A supplement leaves it open. */
export function isDecision(item: OutboxItem): item is OutboxItemOfKind<'taskAction'> {
    return item.kind === 'taskAction' && item.payload.action !== 'supplement';
}

export function selectVersionedItems(state: RootState, documentId: string) {
    return selectOutboxItems(state).filter(isVersionedItem).filter((item) => item.payload.documentId === documentId);
}

/** Returns the pending items that assume `item` is applied first, such as an approval after a supplement. */
export function selectDependentItems(state: RootState, item: OutboxItem) {
    const items = isVersionedItem(item) ? selectVersionedItems(state, item.payload.documentId) : [];
    return items.filter((other) => other.state === 'pending' && other.sequenceNumber > item.sequenceNumber);
}

/** Returns the queued or failed decision on a document. */
export function selectQueuedDecision(state: RootState, documentId: string) {
    return selectVersionedItems(state, documentId).find(isDecision);
}

/** Returns the queued or failed replacement of a document's main file. */
export function selectQueuedFileReplacement(state: RootState, documentId: string) {
    return selectVersionedItems(state, documentId).find((item) => item.kind === 'fileReplacement');
}

export const selectWriteReceipts = (state: RootState) => state.outbox.receipts;

/** Tasks whose decision the server accepted. They stay hidden while cached responses still list them. */
export const selectDecidedTaskIds = createSelector(selectWriteReceipts, (receipts) => (
    receipts.flatMap((receipt) => receipt.decidedTaskId ?? [])
));

/** Returns the version that the user's own accepted writes, and no one else's, have made of `shownVersion`. */
export function selectVersionAfterOwnWrites(state: RootState, documentId: string, shownVersion: number) {
    let version = shownVersion;
    for (const receipt of selectWriteReceipts(state)) {
        if (receipt.documentId === documentId && receipt.sentVersion === version) {
            version = receipt.newVersion;
        }
    }
    return version;
}

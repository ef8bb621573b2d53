import {
    getItemDocumentId,
    selectDependentItems,
    selectOutboxItem,
    selectOutboxItems,
    selectWriteReceipts,
} from '@selectors/outbox';
import {selectCurrentUser, selectIsSignedInAs} from '@selectors/session';
import {
    outboxItemDiscarded,
    outboxItemSaved,
    outboxLoaded,
    receiptsChanged,
    sequenceNumberReserved,
} from '@store/outbox';
import {logError} from '@utils/logger';

import {writeWithCacheEviction} from './document_cache';
import {deleteUnusedFiles, getFilePaths} from './outbox_files';

import type {AppThunk} from '@store/create_store';
import type {User} from '@typings/api';
import type {WriteReceipt} from '@typings/offline';
import type {NewOutboxItem, OutboxItem} from '@typings/outbox';
import type {Result} from '@typings/result';

/** Older receipts are kept only while their document has queued items. */
const RECENT_RECEIPT_COUNT = 200;

const UNSENT_STATE = {state: 'pending', attempts: 0, error: undefined, retryAt: undefined} as const;

export function loadOutbox(owner: User): AppThunk {
    return async (dispatch, _getState, {rows}) => {
        const items = await rows.readRows(owner, 'outbox');
        const [receiptRow] = await rows.readRows(owner, 'receipts');
        dispatch(outboxLoaded({items, receipts: receiptRow?.receipts ?? []}));
    };
}

/** Writes the row, then mirrors it in the store if `owner` is still signed in. */
function saveOutboxItem(owner: User, item: OutboxItem): AppThunk<Result<OutboxItem>> {
    return async (dispatch, getState, {rows}) => {
        try {
            await dispatch(writeWithCacheEviction(() => rows.writeRow(owner, 'outbox', item)));
        } catch (cause) {
            logError(`writing outbox item ${item.id} failed`, cause);
            return {error: {code: 'storage_failed'}};
        }
        if (selectIsSignedInAs(getState(), owner)) {
            dispatch(outboxItemSaved(item));
        }
        return {data: item};
    };
}

/**
 * Resolves once the item is durable. `newItem.files` must already be in durable storage; the outbox then owns them.
 * An existing item with `itemId` is replaced in one write, and keeps its position and its Idempotency-Key.
 */
export function enqueueOutboxItem(newItem: NewOutboxItem, itemId?: string): AppThunk<Result<OutboxItem>> {
    return async (dispatch, getState, {services}) => {
        const owner = selectCurrentUser(getState());
        if (!owner) {
            return {error: {code: 'unauthenticated'}};
        }
        const replacedItem = selectOutboxItem(getState(), itemId);
        dispatch(sequenceNumberReserved());

        const result = await dispatch(saveOutboxItem(owner, {
            ...newItem,
            ...UNSENT_STATE,
            id: itemId ?? services.generateId(),
            sequenceNumber: replacedItem?.sequenceNumber ?? getState().outbox.lastSequenceNumber,
            createdAt: new Date().toISOString(),
        }));
        if (replacedItem) {
            await dispatch(deleteUnusedFiles(owner, getFilePaths(replacedItem)));
        }
        return result;
    };
}

/** Changes the sending state of a stored item. If the write fails, the row still holds the item's content. */
export function updateSendingState(owner: User, item: OutboxItem): AppThunk {
    return async (dispatch, _getState, {rows}) => {
        const write = rows.writeRow(owner, 'outbox', item);
        dispatch(outboxItemSaved(item));
        await write.catch((cause) => logError(`updating outbox item ${item.id} failed`, cause));
    };
}

/** Returns the current copy of an item, unless it is being sent or has left the outbox. */
function findIdleItem(items: OutboxItem[], itemId: string) {
    return items.find((item) => item.id === itemId && item.state !== 'sending');
}

export function retryOutboxItem({id}: OutboxItem): AppThunk {
    return async (dispatch, getState) => {
        const owner = selectCurrentUser(getState());
        const item = findIdleItem(selectOutboxItems(getState()), id);
        if (owner && item) {
            await dispatch(updateSendingState(owner, {...item, ...UNSENT_STATE}));
        }
    };
}

/** The item leaves the store first, so that it cannot be sent while its row is being deleted. */
export function discardOutboxItem({id}: OutboxItem): AppThunk {
    return async (dispatch, getState, {rows}) => {
        const owner = selectCurrentUser(getState());
        const item = findIdleItem(selectOutboxItems(getState()), id);
        if (!owner || !item) {
            return;
        }
        for (const dependentItem of selectDependentItems(getState(), item)) {
            const error = {code: 'preceding_item_discarded' as const};
            dispatch(updateSendingState(owner, {...dependentItem, state: 'failed', error}));
        }
        dispatch(outboxItemDiscarded(id));
        try {
            await rows.deleteRow(owner, 'outbox', id);
            await dispatch(deleteUnusedFiles(owner, getFilePaths(item)));
        } catch (cause) {
            logError(`deleting outbox item ${id} failed`, cause);
            await dispatch(updateSendingState(owner, {...item, state: 'failed', error: {code: 'storage_failed'}}));
        }
    };
}

/** Records an accepted write, so that the user's later actions on the version before it are no conflict. */
export function saveWriteReceipt(newReceipt: WriteReceipt): AppThunk {
    return async (dispatch, getState, {rows}) => {
        const owner = selectCurrentUser(getState());
        if (!owner) {
            return;
        }
        const queuedDocumentIds = new Set(selectOutboxItems(getState()).map(getItemDocumentId));
        const allReceipts = [...selectWriteReceipts(getState()), newReceipt];
        const receipts = allReceipts.filter((receipt, index) => (
            index >= allReceipts.length - RECENT_RECEIPT_COUNT || queuedDocumentIds.has(receipt.documentId)
        ));

        dispatch(receiptsChanged(receipts));
        await rows.writeRow(owner, 'receipts', {id: 'recent', receipts}).catch((cause) => {
            logError(`writing the receipt of document ${newReceipt.documentId} failed`, cause);
        });
    };
}

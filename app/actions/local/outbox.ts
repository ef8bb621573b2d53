import {selectOutboxItems} from '@selectors/outbox';
import {selectCurrentUser} from '@selectors/session';
import {outboxItemDiscarded, outboxItemSaved, outboxLoaded} from '@store/outbox';
import {logError} from '@utils/logger';

import type {AppThunk} from '@store/create_store';
import type {User} from '@typings/api';
import type {NewOutboxItem, OutboxItem} from '@typings/outbox';
import type {Result} from '@typings/result';

export function loadOutbox(owner: User): AppThunk {
    return async (dispatch, _getState, {rows}) => {
        dispatch(outboxLoaded(await rows.readRows(owner, 'outbox')));
    };
}

/** Writes the row, then mirrors it in the store if `owner` is still signed in. */
export function saveOutboxItem(owner: User, item: OutboxItem): AppThunk {
    return async (dispatch, getState, {rows}) => {
        await rows.writeRow(owner, 'outbox', item);
        if (selectCurrentUser(getState())?.id === owner.id) {
            dispatch(outboxItemSaved(item));
        }
    };
}

/** Deletes the row before the files, so that an interruption never leaves an item without its files. */
export function deleteStoredOutboxItem(owner: User, item: OutboxItem): AppThunk {
    return async (_dispatch, _getState, {rows, services}) => {
        await rows.deleteRow(owner, 'outbox', item.id);
        await Promise.allSettled(item.files.map((file) => services.files.deleteFile(file.path)));
    };
}

/** Resolves once the item is durable. `newItem.files` must already be in durable storage; the outbox then owns them. */
export function enqueueOutboxItem(newItem: NewOutboxItem): AppThunk<Result<OutboxItem>> {
    return async (dispatch, getState, {services}) => {
        const owner = selectCurrentUser(getState());
        if (!owner) {
            return {error: {code: 'unauthenticated'}};
        }
        const item: OutboxItem = {
            ...newItem,
            id: services.generateId(),
            sequenceNumber: (selectOutboxItems(getState()).at(-1)?.sequenceNumber ?? 0) + 1,
            createdAt: new Date().toISOString(),
            state: 'pending',
            attempts: 0,
        };

        try {
            await dispatch(saveOutboxItem(owner, item));
            return {data: item};
        } catch (cause) {
            logError(`writing outbox item ${item.id} failed`, cause);
            return {error: {code: 'storage_failed'}};
        }
    };
}

export function retryOutboxItem(item: OutboxItem): AppThunk {
    return async (dispatch, getState) => {
        const owner = selectCurrentUser(getState());
        if (owner) {
            await dispatch(saveOutboxItem(owner, {...item, state: 'pending', attempts: 0, error: undefined}));
        }
    };
}

export function discardOutboxItem(item: OutboxItem): AppThunk {
    return async (dispatch, getState) => {
        const owner = selectCurrentUser(getState());
        if (owner) {
            await dispatch(deleteStoredOutboxItem(owner, item));
            dispatch(outboxItemDiscarded(item.id));
        }
    };
}

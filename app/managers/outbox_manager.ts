import {isAnyOf} from '@reduxjs/toolkit';

import {FIRST_RETRY_DELAY_MS, LAST_RETRY_DELAY_MS, sendOutboxItem} from '@actions/remote/outbox';
import {selectIsOnline} from '@selectors/device';
import {selectSendableItems, selectSendingItems} from '@selectors/outbox';
import {selectCurrentUser} from '@selectors/session';
import {connectivityChanged, foregroundChanged} from '@store/device';
import {outboxFlushRequested, outboxItemDiscarded, outboxItemSaved, outboxItemSent} from '@store/outbox';
import {sessionEnded, sessionStarted} from '@store/session';

import type {ManagerContext} from './manager';
import type {OutboxItem} from '@typings/outbox';

// Uploads have their own limit, so that a decision or a comment never waits behind large files.
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_REQUESTS = 4;

function isUpload(item: OutboxItem) {
    return item.files.length > 0;
}

function hasCapacityFor(item: OutboxItem, sendingItems: OutboxItem[]) {
    const sendingCount = sendingItems.filter((sendingItem) => isUpload(sendingItem) === isUpload(item)).length;
    return sendingCount < (isUpload(item) ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_REQUESTS);
}

/** The bounds cover an attempt that was not counted and a device clock that was changed. */
function getRetryDelayMs({retryAt = 0}: OutboxItem) {
    return Math.min(Math.max(retryAt - Date.now(), FIRST_RETRY_DELAY_MS), LAST_RETRY_DELAY_MS);
}

/** Sends each outbox item as soon as it is sendable, and schedules the retries. */
export function startOutboxManager({dispatch, getState, startListening}: ManagerContext) {
    const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

    // Sending saves the item with a new state, which calls this function again for the next item.
    function sendNextItem() {
        const state = getState();
        const owner = selectCurrentUser(state);
        const item = selectSendableItems(state).find((candidate) => (
            !retryTimers.has(candidate.id) && hasCapacityFor(candidate, selectSendingItems(state))
        ));
        if (owner && item && selectIsOnline(state)) {
            dispatch(sendOutboxItem(owner, item));
        }
    }

    function cancelRetry(itemId: string) {
        clearTimeout(retryTimers.get(itemId));
        retryTimers.delete(itemId);
    }

    function cancelAllRetries() {
        [...retryTimers.keys()].forEach(cancelRetry);
    }

    function scheduleRetry(item: OutboxItem) {
        retryTimers.set(item.id, setTimeout(() => {
            cancelRetry(item.id);
            sendNextItem();
        }, getRetryDelayMs(item)));
    }

    function flushItems() {
        cancelAllRetries();
        sendNextItem();
    }

    startListening({
        actionCreator: outboxItemSaved,
        effect({payload: item}) {
            cancelRetry(item.id);
            if (item.state === 'pending' && item.error) {
                scheduleRetry(item);
            }
            sendNextItem();
        },
    });
    startListening({matcher: isAnyOf(outboxItemSent, outboxItemDiscarded), effect: sendNextItem});
    startListening({matcher: isAnyOf(sessionStarted, connectivityChanged, outboxFlushRequested), effect: flushItems});
    startListening({predicate: (action) => foregroundChanged.match(action) && action.payload, effect: flushItems});
    startListening({actionCreator: sessionEnded, effect: cancelAllRetries});

    return cancelAllRetries;
}

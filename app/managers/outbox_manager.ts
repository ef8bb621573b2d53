import {isAnyOf} from '@reduxjs/toolkit';

import {RETRY_DELAYS_MS, sendOutboxItem} from '@actions/remote/outbox';
import {selectIsOnline} from '@selectors/device';
import {selectSendableItems} from '@selectors/outbox';
import {selectCurrentUser} from '@selectors/session';
import {connectivityChanged} from '@store/device';
import {outboxItemDiscarded, outboxItemSaved, outboxItemSent} from '@store/outbox';
import {sessionStarted} from '@store/session';

import type {ManagerContext} from './manager';
import type {OutboxItem} from '@typings/outbox';

/** Sends each outbox item as soon as it is sendable, and schedules the retries. */
export function startOutboxManager({dispatch, getState, startListening}: ManagerContext) {
    const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

    // Sending saves the item with a new state, which calls this function again for the next item.
    function sendNextItem() {
        const owner = selectCurrentUser(getState());
        const item = selectSendableItems(getState()).find(({id}) => !retryTimers.has(id));
        if (owner && item && selectIsOnline(getState())) {
            dispatch(sendOutboxItem(owner, item));
        }
    }

    function scheduleRetry({id, attempts}: OutboxItem) {
        clearTimeout(retryTimers.get(id));
        retryTimers.set(id, setTimeout(() => {
            retryTimers.delete(id);
            sendNextItem();
        }, RETRY_DELAYS_MS[attempts - 1]));
    }

    function clearRetryTimers() {
        retryTimers.forEach((timer) => clearTimeout(timer));
        retryTimers.clear();
    }

    startListening({
        actionCreator: outboxItemSaved,
        effect({payload: item}) {
            if (item.state === 'pending' && item.attempts > 0) {
                scheduleRetry(item);
            }
            sendNextItem();
        },
    });
    startListening({matcher: isAnyOf(outboxItemSent, outboxItemDiscarded), effect: sendNextItem});
    startListening({
        matcher: isAnyOf(sessionStarted, connectivityChanged),
        effect() {
            clearRetryTimers();
            sendNextItem();
        },
    });

    return clearRetryTimers;
}

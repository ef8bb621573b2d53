import {presentOutboxFailure} from '@actions/local/notifications';
import {notificationsApi} from '@client/rest/notifications';
import {outboxItemSaved} from '@store/outbox';
import {sessionEnded} from '@store/session';

import type {ManagerContext} from './manager';

/** Keeps the system's notification centre and the app icon's badge in line with the store. */
export function startNotificationCentreManager({services: {notifications}, dispatch, startListening}: ManagerContext) {
    const stopFunctions = [
        startListening({
            matcher: notificationsApi.endpoints.getUnreadCount.matchFulfilled,
            effect: ({payload}) => notifications.setBadgeCount(payload.unreadCount),
        }),
        startListening({
            actionCreator: outboxItemSaved,
            async effect({payload: item}, {getOriginalState}) {
                const previousState = getOriginalState().outbox.entities[item.id]?.state;
                if (item.state === 'failed' && previousState !== 'failed') {
                    await dispatch(presentOutboxFailure(item.id));
                }
            },
        }),
        startListening({
            actionCreator: sessionEnded,
            async effect() {
                await notifications.dismissAllNotifications();
                await notifications.setBadgeCount(0);
            },
        }),
    ];
    return () => stopFunctions.forEach((stopListening) => stopListening());
}

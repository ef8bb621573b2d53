import {presentNotification, recordPresentation} from '@actions/local/notifications';
import {notificationsApi} from '@client/rest/notifications';
import {selectCurrentUser} from '@selectors/session';

import type {AppThunk} from '@store/create_store';
import type {Notification} from '@typings/api';

/** Returns the unread notifications of the newest page that this device has not presented, oldest first. */
function fetchUnpresentedNotifications(): AppThunk<Notification[]> {
    return async (_dispatch, getState, {client, rows}) => {
        const user = selectCurrentUser(getState());
        const {data: page} = await client.sendRequest((http) => http.GET('/notifications'));
        const oldestNotification = page?.items.at(-1);
        if (!user || !page || !oldestNotification) {
            return [];
        }

        const records = await rows.readRows(user, 'presentedNotification');
        const obsoleteRecords = records.filter(({createdAt}) => createdAt < oldestNotification.createdAt);
        await Promise.all(obsoleteRecords.map(({id}) => rows.deleteRow(user, 'presentedNotification', id)));

        const presentedIds = new Set(records.map(({id}) => id));
        return page.items.filter(({id, read}) => !read && !presentedIds.has(id)).reverse();
    };
}

/** The background task's poll: shows each new notification once and updates the app icon's badge. */
export function pollNotifications(): AppThunk {
    return async (dispatch) => {
        for (const notification of await dispatch(fetchUnpresentedNotifications())) {
            await dispatch(presentNotification(notification));
        }
        const options = {subscribe: false, forceRefetch: true};
        await dispatch(notificationsApi.endpoints.getUnreadCount.initiate(undefined, options));
    };
}

/** The open app shows missed notifications on the bell, so a later poll must not announce them. */
export function recordMissedNotifications(): AppThunk {
    return async (dispatch) => {
        const notifications = await dispatch(fetchUnpresentedNotifications());
        await Promise.all(notifications.map((notification) => dispatch(recordPresentation(notification))));
    };
}

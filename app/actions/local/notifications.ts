import {getIntl} from '@i18n/get_intl';
import {selectIsAppLockEnabled} from '@selectors/app_lock';
import {selectIsForeground} from '@selectors/device';
import {selectCurrentUser} from '@selectors/session';
import {bannerChanged} from '@store/notifications';
import {buildNotificationLink, OUTBOX_LINK} from '@utils/links';

import type {AppThunk} from '@store/create_store';
import type {Notification} from '@typings/api';

/** Records that the user was told of a notification, so that no later poll shows it again. */
export function recordPresentation({id, userId, createdAt}: Notification): AppThunk {
    return async (_dispatch, getState, {rows}) => {
        const user = selectCurrentUser(getState());
        if (user?.id === userId) {
            await rows.writeRow(user, 'presentedNotification', {id, createdAt});
        }
    };
}

/** Shows the in-app banner while the app is open, and a system notification otherwise. */
export function presentNotification(notification: Notification): AppThunk {
    return async (dispatch, getState, {services}) => {
        const user = selectCurrentUser(getState());
        if (user?.id !== notification.userId) {
            return;
        }
        if (selectIsForeground(getState())) {
            dispatch(bannerChanged(notification));
        } else {
            // The system shows a notification outside the app lock, so with the lock it names no document.
            const intl = getIntl(user.language);
            const genericText = intl.formatMessage({id: 'notifications.hidden', defaultMessage: 'You have a new notification. Open Paraph to read it.'});
            await services.notifications.showNotification({
                id: notification.id,
                text: selectIsAppLockEnabled(getState()) ? genericText : notification.text,
                url: buildNotificationLink(notification),
            });
        }
        await dispatch(recordPresentation(notification));
    };
}

export function presentOutboxFailure(itemId: string): AppThunk {
    return async (_dispatch, getState, {services}) => {
        const user = selectCurrentUser(getState());
        if (user) {
            const intl = getIntl(user.language);
            const text = intl.formatMessage({id: 'notifications.outbox_failed', defaultMessage: 'An item was not sent. Open the outbox to retry or edit it.'});
            await services.notifications.showNotification({id: itemId, text, url: OUTBOX_LINK});
        }
    };
}

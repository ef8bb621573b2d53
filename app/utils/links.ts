import {APP_LINK_PREFIX, buildDocumentLink} from '@contract/app-links';

import type {Notification} from '@typings/api';

export const OUTBOX_LINK = `${APP_LINK_PREFIX}outbox`;

function buildScreenLink({documentId, discussionId, kind}: Notification) {
    if (documentId === null) {
        return `${APP_LINK_PREFIX}notifications`;
    }
    if (discussionId !== null) {
        return `${buildDocumentLink(documentId)}/discussions/${discussionId}`;
    }
    return kind === 'comment' ? `${buildDocumentLink(documentId)}/comments` : buildDocumentLink(documentId);
}

/** Returns the link that opens the notification's subject and marks the notification as read. */
export function buildNotificationLink(notification: Notification) {
    return `${buildScreenLink(notification)}?notificationId=${notification.id}`;
}

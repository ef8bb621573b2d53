import type {api} from '@client/rest/api';
import type {PushMessage} from '@typings/platform/notifications';

export type CacheTag = Parameters<typeof api.util.invalidateTags>[0][number];

/**
 * Returns the tags of the queries that a message makes outdated.
 * Refetching a folder or search list sends a request for each loaded page, so only a change of access does that.
 */
export function getOutdatedTags(message: PushMessage): CacheTag[] {
    switch (message.type) {
        case 'connected':
            return ['Inbox', 'Document', 'Filters', 'Notifications', 'Folders'];
        case 'access_changed':
            return ['Inbox', 'Document', 'Filters', 'Notifications', 'Folders', 'DocumentList'];
        case 'inbox_changed':
            return ['Inbox'];
        case 'document_changed':
            return [{type: 'Document', id: message.documentId}, 'Filters'];
        case 'notification_created':
        case 'notifications_read':
            return ['Notifications'];
        default:
            return [];
    }
}

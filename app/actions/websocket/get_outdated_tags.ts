import type {api} from '@client/rest/api';
import type {PushMessage} from '@typings/platform/notifications';

export type CacheTag = Parameters<typeof api.util.invalidateTags>[0][number];

/**
 * Returns the tags of the queries that a message makes outdated.
 * Folder and search lists are left alone, because refetching one sends a request for each loaded page.
 */
export function getOutdatedTags(message: PushMessage): CacheTag[] {
    switch (message.type) {
        case 'connected':
        case 'access_changed':
            return ['Inbox', 'Document', 'Filters', 'Notifications'];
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

export const SOCKET_PATH = '/devices/events';
export const HEARTBEAT_INTERVAL_MS = 30_000;

/** The client's only message. It holds the Authorization header's value, which a URL would expose to logs. */
export interface SocketAuthentication {
  authorization: string;
}

/** What the server sends. Events are not replayed, so a client refetches on `connected`. */
export type SocketEvent<Notification> =
  | { type: 'connected' }
  | { type: 'heartbeat' }
  // It names no document, because the user may have lost access to it.
  | { type: 'access_changed' }
  | { type: 'inbox_changed' }
  | { type: 'notifications_read' }
  | { type: 'document_changed'; documentId: string }
  | { type: 'notification_created'; notification: Notification };

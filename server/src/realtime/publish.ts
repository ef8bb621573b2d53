import type { Transaction } from 'sequelize';

import { queryRows } from '../database/connection.ts';

export const REALTIME_CHANNEL = 'paraph_realtime';

/** A message between server processes. It holds ids only; the process that has the socket checks access. */
export type RealtimeMessage =
  | { type: 'inbox_changed' | 'notifications_read'; userId: string }
  | { type: 'notification_created'; userId: string; notificationId: string }
  | { type: 'document_changed'; documentId: string }
  | { type: 'document_changed'; documentId: string; userId: string }
  | { type: 'document_moved'; sourceFolderId: string; targetFolderId: string }
  | { type: 'folder_changed'; environmentId: string }
  | { type: 'disconnect'; userId: string; sessionId: string };

/** PostgreSQL delivers the messages to every server process when `transaction` commits, and never after a rollback. */
export async function publishMessages(messages: RealtimeMessage[], transaction: Transaction): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  await queryRows(
    'SELECT pg_notify($channel, payload) FROM unnest($payloads::text[]) AS payload',
    { channel: REALTIME_CHANNEL, payloads: messages.map((message) => JSON.stringify(message)) },
    transaction,
  );
}

/** Tells the document's connected readers to refetch it. */
export function publishDocumentChange(documentId: string, transaction: Transaction): Promise<void> {
  return publishMessages([{ type: 'document_changed', documentId }], transaction);
}

/** For a change that only `userIds` may know of, such as a message in a private discussion. */
export function publishDocumentChangeToUsers(
  documentId: string,
  userIds: string[],
  transaction: Transaction,
): Promise<void> {
  const messages = userIds.map((userId): RealtimeMessage => ({ type: 'document_changed', documentId, userId }));
  return publishMessages(messages, transaction);
}

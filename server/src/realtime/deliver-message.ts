import { canReadFolder } from '../access/folder-access.ts';
import { Document } from '../models/document.ts';
import type { RealtimeMessage } from './publish.ts';
import {
  CLOSE_CODES,
  closeSockets,
  sendEvent,
  type Subscriber,
  type SubscriberRegistry,
} from './subscriber-registry.ts';

/** Returns the serialized notification, or undefined when its user may no longer see it. */
export type NotificationLoader = (notificationId: string) => Promise<object | undefined>;

async function filterReaders(subscribers: Subscriber[], documentId: string): Promise<Subscriber[]> {
  const document = await Document.findByPk(documentId, { attributes: ['id'], include: 'folder' });
  return subscribers.filter(({ session }) => document && canReadFolder(session.user, document.folder));
}

/** Forwards a published message to the sockets of this process that it concerns. */
export async function deliverMessage(
  message: RealtimeMessage,
  registry: SubscriberRegistry,
  loadNotification: NotificationLoader,
): Promise<void> {
  const subscribers = message.userId ? registry.getUserSubscribers(message.userId) : registry.getAllSubscribers();
  if (subscribers.length === 0) {
    return;
  }

  switch (message.type) {
    case 'inbox_changed':
    case 'notifications_read':
      sendEvent(subscribers, { type: message.type });
      break;
    case 'document_changed': {
      const { type, documentId } = message;
      sendEvent(await filterReaders(subscribers, documentId), { type, documentId });
      break;
    }
    case 'notification_created': {
      const notification = await loadNotification(message.notificationId);
      if (notification) {
        sendEvent(subscribers, { type: message.type, notification });
      }
      break;
    }
    case 'disconnect': {
      const sessionSubscribers = subscribers.filter(({ session }) => session.id === message.sessionId);
      closeSockets(sessionSubscribers, CLOSE_CODES.policyViolation);
      break;
    }
  }
}

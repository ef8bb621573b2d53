import { canReadFolder } from '../access/folder-access.ts';
import { Document } from '../models/document.ts';
import { Folder } from '../models/folder.ts';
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

function isReader({ session }: Subscriber, folder: Folder | undefined): boolean {
  return folder !== undefined && canReadFolder(session.user, folder);
}

async function filterReaders(subscribers: Subscriber[], documentId: string): Promise<Subscriber[]> {
  const document = await Document.findByPk(documentId, { attributes: ['id'], include: 'folder' });
  return subscribers.filter((subscriber) => isReader(subscriber, document?.folder));
}

async function filterFormerReaders(subscribers: Subscriber[], sourceFolderId: string, targetFolderId: string) {
  const folders = await Folder.findAll({ where: { id: [sourceFolderId, targetFolderId] } });
  const sourceFolder = folders.find(({ id }) => id === sourceFolderId);
  const targetFolder = folders.find(({ id }) => id === targetFolderId);
  return subscribers.filter((subscriber) => isReader(subscriber, sourceFolder) && !isReader(subscriber, targetFolder));
}

/** Forwards a published message to the sockets of this process that it concerns. */
export async function deliverMessage(
  message: RealtimeMessage,
  registry: SubscriberRegistry,
  loadNotification: NotificationLoader,
): Promise<void> {
  const subscribers = 'userId' in message ? registry.getUserSubscribers(message.userId) : registry.getAllSubscribers();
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
    case 'document_moved': {
      const formerReaders = await filterFormerReaders(subscribers, message.sourceFolderId, message.targetFolderId);
      sendEvent(formerReaders, { type: 'access_changed' });
      break;
    }
    case 'folder_changed': {
      const members = subscribers.filter(({ session }) => session.user.environmentId === message.environmentId);
      sendEvent(members, { type: 'access_changed' });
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

import type { Includeable } from 'sequelize';

import { canReadFolder } from '../../access/folder-access.ts';
import { Notification } from '../../models/notification.ts';
import type { User } from '../../models/user.ts';
import { renderDocumentReference, renderHeadline } from './render-notification-text.ts';
import type { SerializedNotification } from './schemas.ts';

/** What `serializeNotification` needs loaded. */
export const NOTIFICATION_ASSOCIATIONS: Includeable[] = [
  { association: 'document', attributes: ['id', 'displayId', 'title'], include: ['folder'] },
  { association: 'stage', attributes: ['name'] },
  { association: 'actor', attributes: ['displayName'] },
];

const HIDDEN_DETAILS = { documentId: null, discussionId: null, documentTitle: null, stageName: null, actorName: null };

function getDetails({ document, discussionId, stage, actor }: Notification) {
  return {
    documentId: document.id,
    discussionId,
    documentTitle: document.title,
    stageName: stage?.name ?? null,
    actorName: actor?.displayName ?? null,
  };
}

export function serializeNotification(notification: Notification, user: User): SerializedNotification {
  const { id, userId, kind, event, read, createdAt, document } = notification;
  const details = canReadFolder(user, document.folder) ? getDetails(notification) : HIDDEN_DETAILS;
  const headline = renderHeadline(event, user.language);

  return {
    id,
    userId,
    kind,
    event,
    headline,
    text: `${headline}: ${renderDocumentReference(document.displayId, details.stageName)}`,
    displayId: document.displayId,
    ...details,
    read,
    createdAt: createdAt.toISOString(),
  };
}

/** Loads a notification for delivery. Returns undefined when its user has lost access since it was created. */
export async function loadVisibleNotification(notificationId: string): Promise<SerializedNotification | undefined> {
  const notification = await Notification.findByPk(notificationId, { include: [...NOTIFICATION_ASSOCIATIONS, 'user'] });
  if (!notification) {
    return undefined;
  }
  const { user, document, requiresReadAccess } = notification;
  const isVisible = !requiresReadAccess || canReadFolder(user, document.folder);
  return isVisible ? serializeNotification(notification, user) : undefined;
}

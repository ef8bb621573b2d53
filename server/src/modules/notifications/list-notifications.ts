import { Op, type WhereOptions } from 'sequelize';

import { getDocumentAccessCondition } from '../../access/folder-access.ts';
import { findPage, timestampKeySchema, type Page, type PageQuery } from '../../http/pagination.ts';
import { Notification } from '../../models/notification.ts';
import type { User } from '../../models/user.ts';
import type { SerializedNotification } from './schemas.ts';
import { NOTIFICATION_ASSOCIATIONS, serializeNotification } from './serialize-notification.ts';

/** Returns the condition for the notifications that the user may see now. */
export function getVisibilityCondition(user: User): WhereOptions<Notification> {
  const accessCondition = getDocumentAccessCondition(user, 'Notification');
  return { userId: user.id, [Op.or]: [{ requiresReadAccess: false }, accessCondition] };
}

/** Lists the user's notifications, newest first. */
export async function listNotifications(user: User, query: PageQuery): Promise<Page<SerializedNotification>> {
  const page = await findPage(Notification, query, {
    where: getVisibilityCondition(user),
    include: NOTIFICATION_ASSOCIATIONS,
    sortOrder: { attribute: 'createdAt', direction: 'DESC', keySchema: timestampKeySchema },
  });
  return { ...page, items: page.items.map((notification) => serializeNotification(notification, user)) };
}

export async function countUnreadNotifications(user: User): Promise<{ unreadCount: number }> {
  const unreadCount = await Notification.count({
    where: { [Op.and]: [getVisibilityCondition(user), { read: false }] },
  });
  return { unreadCount };
}

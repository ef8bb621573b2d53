import { Op, type WhereOptions } from 'sequelize';

import { findReadableFolderIds } from '../../access/folder-access.ts';
import { buildPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.ts';
import { Notification } from '../../models/notification.ts';
import type { User } from '../../models/user.ts';
import type { SerializedNotification } from './schemas.ts';
import { NOTIFICATION_ASSOCIATIONS, serializeNotification } from './serialize-notification.ts';

/** Returns the condition for the notifications that the user may see now. The query must include `document`. */
export async function getVisibilityCondition(user: User): Promise<WhereOptions<Notification>> {
  const folderIds = await findReadableFolderIds(user);
  return { userId: user.id, [Op.or]: [{ requiresReadAccess: false }, { '$document.folder_id$': folderIds }] };
}

function getCursorCondition(cursor: string): WhereOptions<Notification> {
  const [createdAt, id] = decodeCursor(cursor, timestampCursorSchema);
  return {
    createdAt: { [Op.lte]: createdAt },
    [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { id: { [Op.lt]: id } }],
  };
}

/** Lists the user's notifications, newest first. */
export async function listNotifications(user: User, query: PageQuery): Promise<Page<SerializedNotification>> {
  const rows = await Notification.findAll({
    where: { [Op.and]: [await getVisibilityCondition(user), query.cursor ? getCursorCondition(query.cursor) : {}] },
    include: NOTIFICATION_ASSOCIATIONS,
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: query.limit + 1,
  });
  const page = buildPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
  return { ...page, items: page.items.map((notification) => serializeNotification(notification, user)) };
}

export async function countUnreadNotifications(user: User): Promise<{ unreadCount: number }> {
  const unreadCount = await Notification.count({
    where: { [Op.and]: [await getVisibilityCondition(user), { read: false }] },
    include: { association: 'document', attributes: [] },
  });
  return { unreadCount };
}

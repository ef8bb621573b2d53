import type { Attributes, Transaction, WhereAttributeHash } from 'sequelize';

import { Notification } from '../../models/notification.ts';
import { publishMessages } from '../../realtime/publish.ts';

/** Marks the matching notifications as read, and updates the badges on their users' devices. */
export async function markNotificationsRead(
  condition: WhereAttributeHash<Attributes<Notification>> & { userId: string[] },
  transaction: Transaction,
): Promise<void> {
  const [rowCount] = await Notification.update({ read: true }, { where: { ...condition, read: false }, transaction });
  if (rowCount > 0) {
    await publishMessages(
      condition.userId.map((userId) => ({ type: 'notifications_read', userId })),
      transaction,
    );
  }
}

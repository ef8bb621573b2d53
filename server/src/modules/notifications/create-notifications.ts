import type { CreationAttributes, Transaction } from 'sequelize';

import { canReadFolder } from '../../access/folder-access.ts';
import type { Document } from '../../models/document.ts';
import { Notification } from '../../models/notification.ts';
import { User } from '../../models/user.ts';
import { publishMessages } from '../../realtime/publish.ts';

/** Users, and the notification that each of them is to get. */
export type RecipientGroup = { userIds: string[] } & Pick<
  CreationAttributes<Notification>,
  'kind' | 'event' | 'stageId' | 'discussionId' | 'requiresReadAccess'
>;

interface NotifiedAction {
  /** Null for an action of the server itself. */
  actorId: string | null;
  /** In order of priority: a user gets the notification of the first group that applies, and no other. */
  groups: RecipientGroup[];
}

function findGroup(user: User, document: Document, groups: RecipientGroup[]): RecipientGroup | undefined {
  const canRead = canReadFolder(user, document.folder);
  return groups.find(
    ({ userIds, kind, requiresReadAccess = true }) =>
      userIds.includes(user.id) && user.notifyPrefs[kind] && (canRead || !requiresReadAccess),
  );
}

/** Stores and publishes the notifications of one action. The actor gets none. */
export async function createNotifications(
  document: Document,
  { actorId, groups }: NotifiedAction,
  transaction: Transaction,
): Promise<void> {
  const userIds = groups.flatMap((group) => group.userIds).filter((userId) => userId !== actorId);
  if (userIds.length === 0) {
    return;
  }
  const users = await User.findAll({ where: { id: userIds, active: true }, transaction });

  const rows = users.flatMap((user) => {
    const group = findGroup(user, document, groups);
    return group ? [{ ...group, userId: user.id, documentId: document.id, actorId }] : [];
  });
  const notifications = await Notification.bulkCreate(rows, { returning: false, transaction });
  await publishMessages(
    notifications.map(({ id, userId }) => ({ type: 'notification_created', userId, notificationId: id })),
    transaction,
  );
}

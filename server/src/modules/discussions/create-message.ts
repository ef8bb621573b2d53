import type { Transaction } from 'sequelize';

import { Message } from '../../models/message.ts';
import type { User } from '../../models/user.ts';
import { notifyMessage } from '../notifications/notify-comment.ts';
import { getVisibleDiscussion } from './get-visible-discussion.ts';

/** Adds a message. In a public discussion, its author becomes a participant. */
export async function createMessage(
  user: User,
  { discussionId, body }: { discussionId: string; body: string },
  transaction: Transaction,
): Promise<Message> {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const { discussion, document } = await getVisibleDiscussion(user, discussionId, { transaction, lock });
  const message = await Message.create({ discussionId, authorId: user.id, body }, { transaction });

  const participantIds = [...new Set([...discussion.participantIds, user.id])];
  await discussion.update({ participantIds, messageCount: discussion.messageCount + 1 }, { transaction });

  await notifyMessage(user, document, discussion, transaction);
  return message;
}

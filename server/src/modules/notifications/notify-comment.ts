import type { Transaction } from 'sequelize';

import { Comment } from '../../models/comment.ts';
import type { Discussion } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { publishDocumentChange, publishDocumentChangeToUsers } from '../../realtime/publish.ts';
import { createNotifications, type RecipientGroup } from './create-notifications.ts';
import { findAssigneeIds } from './notify-task-changes.ts';

/** Tells the connected users who can see the discussion to refetch it. */
export function publishDiscussionChange(discussion: Discussion, transaction: Transaction): Promise<void> {
  return discussion.visibility === 'private'
    ? publishDocumentChangeToUsers(discussion.documentId, discussion.participantIds, transaction)
    : publishDocumentChange(discussion.documentId, transaction);
}

async function findOwnerAndAssigneeIds(document: Document, transaction: Transaction): Promise<string[]> {
  return [document.ownerId, ...(await findAssigneeIds(document, transaction))];
}

/** Notifies the owner, the assignees and the earlier commenters, and sends the live update. */
export async function notifyComment(author: User, document: Document, transaction: Transaction): Promise<void> {
  const where = { documentId: document.id };
  const comments = await Comment.findAll({ attributes: ['authorId'], where, group: 'authorId', transaction });
  const userIds = [...(await findOwnerAndAssigneeIds(document, transaction)), ...comments.map((row) => row.authorId)];
  const group: RecipientGroup = { userIds, kind: 'comment', event: 'commented' };

  await publishDocumentChange(document.id, transaction);
  await createNotifications(document, { actorId: author.id, groups: [group] }, transaction);
}

/** Notifies the participants and, in a public discussion, the owner and the assignees, and sends the live update. */
export async function notifyMessage(
  author: User,
  document: Document,
  discussion: Discussion,
  transaction: Transaction,
): Promise<void> {
  const otherIds = discussion.visibility === 'public' ? await findOwnerAndAssigneeIds(document, transaction) : [];
  const userIds = [...discussion.participantIds, ...otherIds];
  const group: RecipientGroup = { userIds, kind: 'comment', event: 'message_posted', discussionId: discussion.id };

  await publishDiscussionChange(discussion, transaction);
  await createNotifications(document, { actorId: author.id, groups: [group] }, transaction);
}

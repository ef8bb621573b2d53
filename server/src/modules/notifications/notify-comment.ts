import type { Transaction } from 'sequelize';

import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { publishDocumentChange, publishDocumentChangeToUsers } from '../../realtime/publish.ts';
import { createNotifications, type RecipientGroup } from './create-notifications.ts';
import { findAssigneeIds } from './notify-task-changes.ts';

interface DiscussionAudience {
  id: string;
  documentId: string;
  visibility: 'public' | 'private';
  participantIds: string[];
}

interface CommentContext {
  /** The authors of the document's earlier comments, or of the discussion's earlier messages. */
  earlierAuthorIds: string[];
  discussion?: DiscussionAudience;
}

/** Tells the connected users who can see the discussion to refetch it. */
export function publishDiscussionChange(discussion: DiscussionAudience, transaction: Transaction): Promise<void> {
  return discussion.visibility === 'private'
    ? publishDocumentChangeToUsers(discussion.documentId, discussion.participantIds, transaction)
    : publishDocumentChange(discussion.documentId, transaction);
}

async function findRecipientIds(
  document: Document,
  { earlierAuthorIds, discussion }: CommentContext,
  transaction: Transaction,
): Promise<string[]> {
  if (discussion?.visibility === 'private') {
    return discussion.participantIds;
  }
  const assigneeIds = await findAssigneeIds(document, transaction);
  return [document.ownerId, ...assigneeIds, ...earlierAuthorIds, ...(discussion?.participantIds ?? [])];
}

/** Sends the notifications and the live update for a new comment or, with `discussion`, a new message. */
export async function notifyComment(
  author: User,
  document: Document,
  context: CommentContext,
  transaction: Transaction,
): Promise<void> {
  const { discussion } = context;
  await (discussion
    ? publishDiscussionChange(discussion, transaction)
    : publishDocumentChange(document.id, transaction));

  const group: RecipientGroup = {
    userIds: await findRecipientIds(document, context, transaction),
    kind: 'comment',
    event: discussion ? 'message_posted' : 'commented',
    discussionId: discussion?.id,
  };
  await createNotifications(document, { actorId: author.id, groups: [group] }, transaction);
}

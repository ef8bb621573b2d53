import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import type { Comment } from '../../models/comment.ts';
import type { Discussion } from '../../models/discussion.ts';
import type { Message } from '../../models/message.ts';
import { User } from '../../models/user.ts';
import { serializeUserReference } from '../users/serialize-user.ts';
import type { postSchema, SerializedComment, SerializedDiscussion, SerializedMessage } from './schemas.ts';

function serializePost({ id, body, createdAt }: Comment | Message, author: User): z.infer<typeof postSchema> {
  return { id, authorId: author.id, authorName: author.displayName, body, createdAt: createdAt.toISOString() };
}

export function serializeComment(comment: Comment, author: User): SerializedComment {
  return { ...serializePost(comment, author), documentId: comment.documentId };
}

export function serializeMessage(message: Message, author: User): SerializedMessage {
  return { ...serializePost(message, author), discussionId: message.discussionId };
}

/** Loads the participants of all `discussions` with one query, by user id. */
export async function loadParticipants(
  discussions: Discussion[],
  transaction?: Transaction,
): Promise<Map<string, User>> {
  const userIds = new Set(discussions.flatMap(({ participantIds }) => participantIds));
  const users = await User.findAll({ attributes: ['id', 'displayName'], where: { id: [...userIds] }, transaction });
  return new Map(users.map((user) => [user.id, user]));
}

export function serializeDiscussion(discussion: Discussion, usersById: Map<string, User>): SerializedDiscussion {
  const { id, documentId, title, visibility, participantIds, messageCount, createdAt } = discussion;
  return {
    id,
    documentId,
    title,
    visibility,
    participantIds,
    participants: participantIds.flatMap((userId) => usersById.get(userId) ?? []).map(serializeUserReference),
    messageCount,
    createdAt: createdAt.toISOString(),
  };
}

import { Op, type FindOptions } from 'sequelize';

import { bigintKeySchema, buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { Comment } from '../../models/comment.ts';
import type { Discussion } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import { Message } from '../../models/message.ts';
import type { SerializedComment, SerializedMessage } from './schemas.ts';
import { serializeComment, serializeMessage } from './serializers.ts';

function getPageOptions(parentCondition: Record<string, string>, { cursor, limit }: PageQuery): FindOptions {
  return {
    where: { ...parentCondition, ...(cursor && { id: { [Op.lt]: decodeCursor(cursor, bigintKeySchema) } }) },
    include: { association: 'author', attributes: ['id', 'displayName'] },
    order: [['id', 'DESC']],
    limit: limit + 1,
  };
}

/** Lists newest first. The caller has checked that the user reads `document`. */
export async function listComments(document: Document, query: PageQuery): Promise<Page<SerializedComment>> {
  const rows = await Comment.findAll(getPageOptions({ documentId: document.id }, query));
  const comments = rows.map((comment) => serializeComment(comment, comment.author));
  return buildPage(comments, query.limit, ({ id }) => id);
}

/** Lists newest first. The caller has checked that the user sees `discussion`. */
export async function listMessages(discussion: Discussion, query: PageQuery): Promise<Page<SerializedMessage>> {
  const rows = await Message.findAll(getPageOptions({ discussionId: discussion.id }, query));
  const messages = rows.map((message) => serializeMessage(message, message.author));
  return buildPage(messages, query.limit, ({ id }) => id);
}

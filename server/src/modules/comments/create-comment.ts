import type { Transaction } from 'sequelize';

import { Comment } from '../../models/comment.ts';
import type { User } from '../../models/user.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getReadableDocument } from '../documents/get-readable-document.ts';
import { notifyComment } from '../notifications/notify-comment.ts';

/** Any reader may comment, in every status. The document's version is neither checked nor increased. */
export async function createComment(
  user: User,
  { documentId, body }: { documentId: string; body: string },
  transaction: Transaction,
): Promise<Comment> {
  const document = await getReadableDocument(user, documentId, { transaction });
  const comment = await Comment.create({ documentId, authorId: user.id, body }, { transaction });

  const documentDisplayId = document.displayId;
  await recordAuditEvent(user, { category: 'change', action: 'commented', documentDisplayId }, transaction);
  await notifyComment(user, document, transaction);
  return comment;
}

import type { FindOptions } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { Discussion } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { getVisibilityCondition } from '../conversations/list-discussions.ts';
import { getReadableDocument } from '../documents/get-readable-document.ts';

/** A private discussion is reported as missing to a non-participant. A participant must still read the document. */
export async function getVisibleDiscussion(
  user: User,
  discussionId: string,
  { transaction, lock }: Pick<FindOptions, 'transaction' | 'lock'> = {},
): Promise<{ discussion: Discussion; document: Document }> {
  const where = { id: discussionId, ...getVisibilityCondition(user) };
  const discussion = await Discussion.findOne({ where, transaction, lock });
  if (!discussion) {
    throw new ApiError('not_found', `discussion ${discussionId} does not exist`);
  }
  return { discussion, document: await getReadableDocument(user, discussion.documentId, { transaction }) };
}

import type { z } from 'zod';

import { DEFAULT_PAGE_SIZE } from '../../contract/limits.ts';
import { Comment } from '../../models/comment.ts';
import { Discussion } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { getVisibilityCondition, listDiscussions } from './list-discussions.ts';
import { listComments } from './list-posts.ts';
import type { conversationSummarySchema } from './schemas.ts';

const FIRST_PAGE = { limit: DEFAULT_PAGE_SIZE };

/** Loads the comments and discussions of the document detail. The caller has checked that `user` reads `document`. */
export async function getConversationSummary(
  user: User,
  document: Document,
): Promise<z.infer<typeof conversationSummarySchema>> {
  const documentId = document.id;
  const [comments, commentCount, discussions, discussionCount] = await Promise.all([
    listComments(document, FIRST_PAGE),
    Comment.count({ where: { documentId } }),
    listDiscussions(user, document, FIRST_PAGE),
    Discussion.count({ where: { documentId, ...getVisibilityCondition(user) } }),
  ]);
  return { latestComments: comments.items, commentCount, discussions: discussions.items, discussionCount };
}

import { z } from 'zod';

import { MAX_POST_LENGTH } from '../../contract/limits.ts';
import { textSchema } from '../../http/schemas.ts';
import { DISCUSSION_VISIBILITIES } from '../../models/discussion.ts';
import { userReferenceSchema } from '../users/schemas.ts';

/** A post is a comment or a discussion message. */
export const postSchema = z.object({
  id: z.string(),
  authorId: z.uuid(),
  authorName: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});

export const postBodySchema = textSchema.min(1).max(MAX_POST_LENGTH);

export const commentSchema = postSchema.extend({ documentId: z.uuid() }).meta({ id: 'Comment' });
export type SerializedComment = z.infer<typeof commentSchema>;

export const messageSchema = postSchema.extend({ discussionId: z.uuid() }).meta({ id: 'Message' });
export type SerializedMessage = z.infer<typeof messageSchema>;

export const discussionSchema = z
  .object({
    id: z.uuid(),
    documentId: z.uuid(),
    title: z.string(),
    visibility: z.enum(DISCUSSION_VISIBILITIES),
    participantIds: z.array(z.uuid()),
    participants: z.array(userReferenceSchema),
    messageCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Discussion' });
export type SerializedDiscussion = z.infer<typeof discussionSchema>;

export const conversationSummarySchema = z.object({
  latestComments: z.array(commentSchema).meta({ description: 'The first page of GET /comments' }),
  commentCount: z.int(),
  discussions: z.array(discussionSchema).meta({ description: 'The first page of GET /discussions' }),
  discussionCount: z.int().meta({ description: 'Counts only the discussions that the user can see' }),
});

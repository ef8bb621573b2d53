import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { listComments } from '../conversations/list-posts.ts';
import { commentSchema, postBodySchema } from '../conversations/schemas.ts';
import { serializeComment } from '../conversations/serializers.ts';
import { getReadableDocument } from '../documents/get-readable-document.ts';
import { createComment } from './create-comment.ts';

export const commentRoutes = [
  defineRoute({
    operationId: 'listComments',
    summary: "Lists a document's comments, newest first",
    method: 'get',
    path: '/comments',
    access: 'user',
    query: pageQuerySchema.extend({ documentId: z.uuid() }),
    response: createPageSchema(commentSchema),
    handle: async ({ user, query }) => listComments(await getReadableDocument(user, query.documentId), query),
  }),

  defineRoute({
    operationId: 'createComment',
    summary: 'Adds a comment to a document',
    method: 'post',
    path: '/comments',
    access: 'user',
    body: z.object({ documentId: z.uuid(), body: postBodySchema }),
    status: 201,
    response: commentSchema,
    handle: ({ user, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) =>
        serializeComment(await createComment(user, body, transaction), user),
      ),
  }),
];

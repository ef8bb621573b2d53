import { z } from 'zod';

import { MAX_READER_QUERY_LENGTH } from '../../contract/limits.ts';
import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema, textSchema } from '../../http/schemas.ts';
import { listDiscussions } from '../conversations/list-discussions.ts';
import { listMessages } from '../conversations/list-posts.ts';
import { discussionSchema, messageSchema, postBodySchema } from '../conversations/schemas.ts';
import { loadParticipants, serializeDiscussion, serializeMessage } from '../conversations/serializers.ts';
import { getReadableDocument } from '../documents/get-readable-document.ts';
import { createDiscussion, newDiscussionSchema } from './create-discussion.ts';
import { createMessage } from './create-message.ts';
import { getVisibleDiscussion } from './get-visible-discussion.ts';
import { listReaders, readerSchema } from './list-readers.ts';

export const discussionRoutes = [
  defineRoute({
    operationId: 'listDiscussions',
    summary: "Lists a document's public discussions and the user's private ones, newest first",
    method: 'get',
    path: '/discussions',
    access: 'user',
    query: pageQuerySchema.extend({ documentId: z.uuid() }),
    response: createPageSchema(discussionSchema),
    handle: async ({ user, query }) => listDiscussions(user, await getReadableDocument(user, query.documentId), query),
  }),

  defineRoute({
    operationId: 'createDiscussion',
    summary: 'Starts a discussion of a document',
    method: 'post',
    path: '/discussions',
    access: 'user',
    body: newDiscussionSchema,
    status: 201,
    response: discussionSchema,
    handle: ({ user, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const discussion = await createDiscussion(user, body, transaction);
        return serializeDiscussion(discussion, await loadParticipants([discussion], transaction));
      }),
  }),

  defineRoute({
    operationId: 'getDiscussion',
    summary: 'Returns a discussion with its participants',
    method: 'get',
    path: '/discussions/:id',
    access: 'user',
    params: idParamsSchema,
    response: discussionSchema,
    async handle({ user, params }) {
      const { discussion } = await getVisibleDiscussion(user, params.id);
      return serializeDiscussion(discussion, await loadParticipants([discussion]));
    },
  }),

  defineRoute({
    operationId: 'listMessages',
    summary: "Lists a discussion's messages, newest first",
    method: 'get',
    path: '/discussions/:id/messages',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
    async handle({ user, params, query }) {
      const { discussion } = await getVisibleDiscussion(user, params.id);
      return listMessages(discussion, query);
    },
  }),

  defineRoute({
    operationId: 'createMessage',
    summary: 'Adds a message to a discussion',
    method: 'post',
    path: '/discussions/:id/messages',
    access: 'user',
    params: idParamsSchema,
    body: z.object({ body: postBodySchema }),
    status: 201,
    response: messageSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) =>
        serializeMessage(await createMessage(user, { ...body, discussionId: params.id }, transaction), user),
      ),
  }),

  defineRoute({
    operationId: 'listDocumentReaders',
    summary: 'Lists the users who can take part in a discussion of the document, by name',
    method: 'get',
    path: '/documents/:id/readers',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ query: textSchema.max(MAX_READER_QUERY_LENGTH).default('') }),
    response: createPageSchema(readerSchema),
    handle: async ({ user, params, query }) => listReaders(await getReadableDocument(user, params.id), query),
  }),
];

import { z } from 'zod';

import { MAX_BULK_ITEM_COUNT } from '../../contract/limits.ts';
import { runTransaction } from '../../database/connection.ts';
import { defineRoute } from '../../http/define-route.ts';
import { listForwardGroups } from './list-forward-groups.ts';
import { runBulkAction } from './run-bulk-action.ts';
import { bulkItemResultSchema, bulkRequestSchema, forwardGroupSchema } from './schemas.ts';

export const bulkRoutes = [
  defineRoute({
    operationId: 'runBulkAction',
    summary: 'Moves, updates or forwards each document independently',
    method: 'post',
    path: '/bulk',
    access: 'user',
    body: bulkRequestSchema,
    response: z.object({ results: z.array(bulkItemResultSchema) }),
    async handle({ user, body, idempotencyKey, context: { logger } }) {
      return { results: await runBulkAction(user, body, { idempotencyKey, logger }) };
    },
  }),

  defineRoute({
    operationId: 'listForwardGroups',
    summary: 'Groups the documents that the user can forward by stage, with their targets',
    method: 'post',
    path: '/bulk/forward-groups',
    access: 'user',
    body: z.object({ documentIds: z.array(z.uuid()).max(MAX_BULK_ITEM_COUNT) }),
    response: z.object({ groups: z.array(forwardGroupSchema) }),
    async handle({ user, body }) {
      return { groups: await runTransaction((transaction) => listForwardGroups(user, body.documentIds, transaction)) };
    },
  }),
];

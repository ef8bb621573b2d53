import { z } from 'zod';

import { defineRoute } from '../../../http/define-route.ts';
import { runIdempotentTransaction } from '../../../http/idempotency.ts';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { withdrawLockedDocument } from '../../documents/withdraw-document.ts';
import { reassignStage } from '../../tasks/reassign-stage.ts';
import { referenceSchema, versionShape } from '../schemas.ts';
import { countTasksByStage, stageTaskCountSchema } from './count-tasks-by-stage.ts';
import { listUnassignedStages, unassignedStageSchema } from './list-unassigned-stages.ts';
import { lockUnassignedDocument } from './lock-unassigned-document.ts';

export const overviewRoutes = [
  defineRoute({
    operationId: 'countTasksByStage',
    summary: 'Counts the open and overdue tasks of each stage, in one page',
    method: 'get',
    path: '/admin/task-counts',
    access: 'administrator',
    response: createPageSchema(stageTaskCountSchema),
    handle: async ({ user }) => ({ items: await countTasksByStage(user.environmentId), nextCursor: null }),
  }),

  defineRoute({
    operationId: 'listUnassignedStages',
    summary: 'Lists the documents whose current stage has no assignee, with the cause',
    method: 'get',
    path: '/admin/unassigned-stages',
    access: 'administrator',
    query: pageQuerySchema,
    response: createPageSchema(unassignedStageSchema),
    handle: ({ user, query }) => listUnassignedStages(user.environmentId, query),
  }),

  defineRoute({
    operationId: 'reassignUnassignedStage',
    summary: 'Assigns a stage that has no assignee to an active reader other than the owner',
    method: 'post',
    path: '/admin/documents/:id/reassign',
    access: 'administrator',
    params: idParamsSchema,
    body: z.object({ assigneeId: referenceSchema, ...versionShape }),
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const document = await lockUnassignedDocument(user, { ...body, ...params }, transaction);
        await reassignStage(user, document, body.assigneeId, transaction);
      }),
  }),

  defineRoute({
    operationId: 'withdrawUnassignedDocument',
    summary: 'Returns a document whose stage has no assignee to its owner as a draft',
    method: 'post',
    path: '/admin/documents/:id/withdraw',
    access: 'administrator',
    params: idParamsSchema,
    body: z.object(versionShape),
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const document = await lockUnassignedDocument(user, { ...body, ...params }, transaction);
        await withdrawLockedDocument(user, document, transaction);
      }),
  }),
];

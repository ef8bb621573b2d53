import { z } from 'zod';

import { MAX_NOTE_LENGTH, MIN_REJECT_REASON_LENGTH } from '../../contract/limits.ts';
import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema, textSchema } from '../../http/schemas.ts';
import { documentWriteResultSchema, versionedBodySchema } from '../documents/schemas.ts';
import { approveTask } from './approve-task.ts';
import { inboxTaskSchema, listOpenTasks } from './list-open-tasks.ts';
import { rejectTask } from './reject-task.ts';

const taskParamsSchema = idParamsSchema.extend({ taskId: z.uuid() });

export const taskRoutes = [
  defineRoute({
    operationId: 'listTasks',
    summary: "Lists the user's open tasks by due time",
    method: 'get',
    path: '/tasks',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(inboxTaskSchema),
    handle: ({ user, query }) => listOpenTasks(user, query),
  }),

  defineRoute({
    operationId: 'approveTask',
    summary: 'Approves the current stage',
    method: 'post',
    path: '/documents/:id/tasks/:taskId/approve',
    access: 'user',
    params: taskParamsSchema,
    body: versionedBodySchema.extend({ note: textSchema.max(MAX_NOTE_LENGTH).optional() }),
    response: documentWriteResultSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        approveTask(user, { ...body, documentId: params.id, taskId: params.taskId }, transaction),
      ),
  }),

  defineRoute({
    operationId: 'rejectTask',
    summary: 'Rejects the document',
    method: 'post',
    path: '/documents/:id/tasks/:taskId/reject',
    access: 'user',
    params: taskParamsSchema,
    body: versionedBodySchema.extend({ reason: textSchema.min(MIN_REJECT_REASON_LENGTH).max(MAX_NOTE_LENGTH) }),
    response: documentWriteResultSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        rejectTask(user, { ...body, documentId: params.id, taskId: params.taskId }, transaction),
      ),
  }),
];

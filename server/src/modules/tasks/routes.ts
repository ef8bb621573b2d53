import { z } from 'zod';

import { MAX_NOTE_LENGTH, MIN_REJECT_REASON_LENGTH } from '../../contract/limits.ts';
import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { parseInput } from '../../http/parse-input.ts';
import { createJsonFieldSchema, idParamsSchema, textSchema } from '../../http/schemas.ts';
import { metadataInputSchema } from '../document-types/schemas.ts';
import {
  documentEditsSchema,
  documentWriteResultSchema,
  versionedBodySchema,
  versionedFormSchema,
} from '../documents/schemas.ts';
import { inspectUploadedFile } from '../files/inspect-uploaded-file.ts';
import { storeFileOnce } from '../files/store-file.ts';
import { fileNameSchema, UPLOAD_MULTIPART_OPTIONS } from '../files/upload-options.ts';
import { approveTask } from './approve-task.ts';
import { forwardTask } from './forward-task.ts';
import { inboxTaskSchema, listOpenTasks } from './list-open-tasks.ts';
import { rejectTask } from './reject-task.ts';
import { supplementTask } from './supplement-task.ts';

const taskParamsSchema = idParamsSchema.extend({ taskId: z.uuid() });
const noteSchema = textSchema.max(MAX_NOTE_LENGTH).optional();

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
    body: versionedBodySchema.extend({ note: noteSchema }),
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

  defineRoute({
    operationId: 'forwardTask',
    summary: 'Passes the document to one user at one of the next stages',
    method: 'post',
    path: '/documents/:id/tasks/:taskId/forward',
    access: 'user',
    params: taskParamsSchema,
    body: versionedBodySchema.extend({ stageId: z.uuid(), assigneeId: z.uuid(), note: noteSchema }),
    response: documentWriteResultSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        forwardTask(user, { ...body, documentId: params.id, taskId: params.taskId }, transaction),
      ),
  }),

  defineRoute({
    operationId: 'supplementTask',
    summary: 'Attaches a file or edits the document, leaving the task open. Without a file, the body may be JSON',
    method: 'post',
    path: '/documents/:id/tasks/:taskId/supplement',
    access: 'user',
    params: taskParamsSchema,
    multipart: { ...UPLOAD_MULTIPART_OPTIONS, isOptional: true },
    body: versionedFormSchema.extend({
      title: documentEditsSchema.shape.title,
      metadata: z.union([createJsonFieldSchema(metadataInputSchema), metadataInputSchema]).optional(),
      fileName: fileNameSchema.optional(),
      note: noteSchema,
    }),
    response: documentWriteResultSchema,
    handle({ user, params, body, filePaths: [filePath], idempotencyKey, context: { storage } }) {
      const input = { ...body, documentId: params.id, taskId: params.taskId };
      if (!filePath) {
        return runIdempotentTransaction(user, idempotencyKey, (transaction) =>
          supplementTask(user, input, transaction),
        );
      }
      return storeFileOnce(
        { user, idempotencyKey, storage },
        () => inspectUploadedFile(filePath, parseInput(fileNameSchema, body.fileName, 'fileName')),
        (file, transaction) => supplementTask(user, { ...input, file }, transaction),
      );
    },
  }),
];

import { z } from 'zod';

import { ModelError, type LanguageModel, type ModelFault } from '../../adapters/language-model.ts';
import { runTransaction } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { AiRun } from '../../models/ai-run.ts';
import { getReadableDocument, lockReadableDocument } from '../documents/get-readable-document.ts';
import { getOverview } from './get-overview.ts';
import { findSummary, requestActionRun, requestSummary } from './request-run.ts';
import { modelStatusSchema, overviewSchema, runSchema, summarySchema } from './schemas.ts';
import { serializeRun, serializeSummary } from './serializers.ts';

const documentReferenceSchema = z.object({ documentId: z.uuid() });

async function findConnectionFault(languageModel: LanguageModel | undefined): Promise<ModelFault | null> {
  try {
    await languageModel?.checkConnection();
    return null;
  } catch (error) {
    if (error instanceof ModelError) {
      return error.fault;
    }
    throw error;
  }
}

export const aiRoutes = [
  defineRoute({
    operationId: 'getAiOverview',
    summary: "Returns a document's current summary, the actions that the user can run and the user's latest runs",
    method: 'get',
    path: '/ai/overview',
    access: 'user',
    query: documentReferenceSchema,
    response: overviewSchema,
    handle: ({ user, query, context: { languageModel } }) =>
      runTransaction(async (transaction) => {
        const document = await getReadableDocument(user, query.documentId, { transaction });
        return getOverview({ user, document, languageModel }, transaction);
      }),
  }),

  defineRoute({
    operationId: 'requestSummary',
    summary: "Returns the summary of a document's current version, with 202 while it is being generated",
    method: 'post',
    path: '/ai/summary',
    access: 'user',
    body: documentReferenceSchema,
    alternativeStatuses: [202],
    response: summarySchema,
    async handle({ user, body, context: { languageModel }, response }) {
      const storedSummary = await findSummary(await getReadableDocument(user, body.documentId));
      if (storedSummary?.state === 'done') {
        return serializeSummary(storedSummary);
      }
      const summary = await runTransaction(async (transaction) => {
        const document = await lockReadableDocument(user, body.documentId, transaction);
        return requestSummary({ user, document, languageModel }, transaction);
      });
      response.status(summary.state === 'done' ? 200 : 202);
      return serializeSummary(summary);
    },
  }),

  defineRoute({
    operationId: 'startAiRun',
    summary: 'Starts or retries an AI action on a document',
    method: 'post',
    path: '/ai/run',
    access: 'user',
    body: documentReferenceSchema.extend({ actionId: z.uuid() }),
    status: 202,
    response: runSchema,
    handle: ({ user, body, idempotencyKey, context: { languageModel } }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const document = await lockReadableDocument(user, body.documentId, transaction);
        return serializeRun(await requestActionRun({ user, document, languageModel }, body.actionId, transaction));
      }),
  }),

  defineRoute({
    operationId: 'getAiRun',
    summary: "Returns one of the user's runs with its output",
    method: 'get',
    path: '/ai/runs/:id',
    access: 'user',
    params: idParamsSchema,
    response: runSchema,
    async handle({ user, params }) {
      const run = await AiRun.findOne({ where: { id: params.id, kind: 'action', userId: user.id } });
      if (!run) {
        throw new ApiError('not_found', `run ${params.id} does not exist`);
      }
      await getReadableDocument(user, run.documentId);
      return serializeRun(run);
    },
  }),

  defineRoute({
    operationId: 'getLanguageModelStatus',
    summary: 'Checks the connection to the language model',
    method: 'get',
    path: '/admin/language-model',
    access: 'administrator',
    response: modelStatusSchema,
    handle: async ({ context: { languageModel } }) => ({
      modelName: languageModel?.name ?? null,
      fault: await findConnectionFault(languageModel),
    }),
  }),
];

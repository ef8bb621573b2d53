import type { z } from 'zod';

import type { AiRun } from '../../models/ai-run.ts';
import type { runSchema, runStatusSchema, summarySchema } from './schemas.ts';

function serializeProgress({ documentId, fileId, method, state, error }: AiRun) {
  return { documentId, fileId, method, state, error };
}

export function serializeSummary(run: AiRun): z.infer<typeof summarySchema> {
  return {
    ...serializeProgress(run),
    version: run.documentVersion,
    text: run.output ?? '',
    sentences: run.sentences,
    createdAt: (run.finishedAt ?? run.createdAt).toISOString(),
  };
}

export function serializeRunStatus(run: AiRun): z.infer<typeof runStatusSchema> {
  const { id, userId, actionId, actionName, outputMode, createdDocumentId } = run;
  const createdAt = run.createdAt.toISOString();
  return { ...serializeProgress(run), id, userId, actionId, actionName, outputMode, createdDocumentId, createdAt };
}

export function serializeRun(run: AiRun): z.infer<typeof runSchema> {
  return { ...serializeRunStatus(run), output: run.output, proposals: run.proposals };
}

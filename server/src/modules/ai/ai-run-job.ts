import type { Transaction } from 'sequelize';

import { ModelError } from '../../adapters/language-model.ts';
import { runTransaction } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { AI_RUN_ERRORS, AiRun, UNFINISHED_STATES, type AiRunError } from '../../models/ai-run.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { executeRun, finishRun } from './execute-run.ts';

const TEXT_POLL_INTERVAL_MS = 2000;
/** The job handles its errors, so a further attempt means that the process ended during the previous one. */
const MAX_ATTEMPT_COUNT = 3;

function getRunError(error: unknown): AiRunError {
  if (error instanceof ModelError) {
    return error.fault;
  }
  return AI_RUN_ERRORS.find((code) => error instanceof ApiError && error.code === code) ?? 'internal_error';
}

async function failRun(run: AiRun, error: AiRunError): Promise<void> {
  await runTransaction((transaction) => finishRun(run, { state: 'failed', error }, transaction));
}

export function enqueueRun(run: AiRun, runAt: Date | undefined, transaction: Transaction): Promise<void> {
  // Model runs take minutes. In one serial queue they occupy one job slot and do not overload the model server.
  const queueName = run.method === 'language_model' ? 'language-model' : undefined;
  return enqueueJob(aiRunJob, { payload: { runId: run.id }, queueName, runAt }, transaction);
}

export const aiRunJob: Job<{ runId: string }> = {
  name: 'ai-run',
  async run({ runId }, context, attemptNumber, shutdownSignal) {
    const run = await AiRun.findOne({ where: { id: runId, state: UNFINISHED_STATES } });
    if (!run) {
      return;
    }
    if (attemptNumber > MAX_ATTEMPT_COUNT) {
      return failRun(run, 'internal_error');
    }
    const postponeRun = () =>
      runTransaction((transaction) => enqueueRun(run, new Date(Date.now() + TEXT_POLL_INTERVAL_MS), transaction));

    const file = await DocumentFile.findByPk(run.fileId, { rejectOnEmpty: true });
    if (file.textExtractionStatus === 'pending') {
      return postponeRun();
    }
    try {
      await executeRun(run, file, context, shutdownSignal);
    } catch (error) {
      if (shutdownSignal.aborted) {
        return postponeRun();
      }
      const runError = getRunError(error);
      context.logger[runError === 'internal_error' ? 'error' : 'info']({ error, runId }, `AI run failed: ${runError}`);
      await failRun(run, runError);
    }
  },
};

import type { Transaction } from 'sequelize';

import { StorageUnavailableError } from '../../../adapters/file-storage.ts';
import { runTransaction } from '../../../database/connection.ts';
import { enqueueJob, type Job } from '../../../jobs/job.ts';
import { DocumentFile } from '../../../models/document-file.ts';
import type { ServerContext } from '../../../services.ts';
import { failExtraction } from './extraction-state.ts';

const MAX_ATTEMPT_COUNT = 3;
const STORAGE_RETRY_DELAY_MS = 20_000;

interface ExtractionPayload {
  fileId: string;
  priority: number;
  /** The number of jobs of this kind that may run at the same time. */
  concurrency: number;
}

export type ExtractionJob = Job<ExtractionPayload>;

export interface ExtractionRun {
  file: DocumentFile;
  priority: number;
  context: ServerContext;
  shutdownSignal: AbortSignal;
}

/** Distributes files over `concurrency` serial queues, so that extraction never occupies every job slot. */
export function enqueueExtractionJob(
  job: ExtractionJob,
  { runAt, ...payload }: ExtractionPayload & { runAt?: Date },
  transaction: Transaction,
) {
  const queueIndex = Number.parseInt(payload.fileId.slice(-4), 16) % payload.concurrency;
  const queueName = `${job.name}-${queueIndex}`;
  return enqueueJob(job, { payload, priority: payload.priority, queueName, runAt }, transaction);
}

/** Returns a job that processes a pending file, and marks it unavailable after `MAX_ATTEMPT_COUNT` failed attempts. */
export function defineExtractionJob(name: string, processFile: (run: ExtractionRun) => Promise<void>): ExtractionJob {
  const job: ExtractionJob = {
    name,
    async run(payload, context, attemptNumber, shutdownSignal) {
      const file = await DocumentFile.findOne({ where: { id: payload.fileId, textExtractionStatus: 'pending' } });
      if (!file) {
        return;
      }
      // The queue counts an attempt when it starts, so this also covers a last attempt that crashed the process.
      if (attemptNumber > MAX_ATTEMPT_COUNT) {
        return failExtraction(file, 'extraction_failed');
      }

      try {
        await processFile({ file, priority: payload.priority, context, shutdownSignal });
      } catch (error) {
        if (shutdownSignal.aborted || error instanceof StorageUnavailableError) {
          // A new job replaces this one, because neither a restart nor a storage outage is a failed attempt.
          const runAt = shutdownSignal.aborted ? undefined : new Date(Date.now() + STORAGE_RETRY_DELAY_MS);
          return runTransaction((transaction) => enqueueExtractionJob(job, { ...payload, runAt }, transaction));
        }
        if (attemptNumber < MAX_ATTEMPT_COUNT) {
          throw error;
        }
        context.logger.error({ error, fileId: file.id }, `${name} failed ${MAX_ATTEMPT_COUNT} times`);
        await failExtraction(file, 'extraction_failed');
      }
    },
  };
  return job;
}

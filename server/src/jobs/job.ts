import type { Transaction } from 'sequelize';

import { queryRows } from '../database/connection.ts';
import type { ServerContext } from '../services.ts';

/** A job can run more than once, so `run` is idempotent. Payloads hold ids, never content or secrets. */
export interface Job<Payload = unknown> {
  name: string;
  /** graphile-worker retries with exponential backoff, 25 times by default. */
  maxAttempts?: number;
  /** A crontab pattern, in UTC, for a periodic job. */
  schedule?: string;
  /** `shutdownSignal` aborts when the server starts to stop. The server waits for a job that ignores it. */
  run(payload: Payload, context: ServerContext, attemptNumber: number, shutdownSignal: AbortSignal): Promise<void>;
}

interface JobRequest<Payload> {
  payload: Payload;
  runAt?: Date;
  /** A lower value runs first. The default is 0. */
  priority?: number;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

/** Adds a job inside `transaction`, so that the job exists exactly when the change that needs it commits. */
export async function enqueueJob<Payload>(
  job: Job<Payload>,
  request: JobRequest<Payload>,
  transaction: Transaction,
): Promise<void> {
  await queryRows(
    `SELECT 1 FROM graphile_worker.add_job(
       $name, $payload, queue_name => $queueName, run_at => $runAt,
       max_attempts => $maxAttempts, job_key => $jobKey, priority => $priority)`,
    {
      name: job.name,
      payload: JSON.stringify(request.payload),
      queueName: request.queueName ?? null,
      runAt: request.runAt ?? null,
      maxAttempts: job.maxAttempts ?? null,
      jobKey: request.jobKey ?? null,
      priority: request.priority ?? null,
    },
    transaction,
  );
}

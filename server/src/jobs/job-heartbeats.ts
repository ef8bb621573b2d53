// graphile-worker keeps the job of a killed process, and its named queue, locked for four hours.
// So each running job sends heartbeats, and every worker process unlocks the jobs whose heartbeats have stopped.
import type { Job as LockedJob } from 'graphile-worker';
import type { Logger } from 'pino';

import { queryRows } from '../database/connection.ts';

export const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_SECONDS = 15;

/** Returns false when `job` is no longer locked by the process that started it. */
async function sendHeartbeat(job: LockedJob): Promise<boolean> {
  const rows = await queryRows(
    `INSERT INTO job_heartbeats SELECT id, now() FROM graphile_worker.jobs WHERE id = $jobId AND locked_by = $workerId
     ON CONFLICT (job_id) DO UPDATE SET sent_at = excluded.sent_at RETURNING job_id`,
    { jobId: job.id, workerId: job.locked_by },
  );
  return rows.length > 0;
}

export async function runWithHeartbeat(job: LockedJob, logger: Logger, operation: () => Promise<void>): Promise<void> {
  const timer = setInterval(() => {
    sendHeartbeat(job).catch((error) => logger.warn({ error, jobId: job.id }, 'a job heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  await operation().finally(() => clearInterval(timer));

  // A success deletes the job's row, and without that row the process that took it over cannot unlock its queue.
  if (!(await sendHeartbeat(job))) {
    throw new Error(`job ${job.id} is no longer locked by ${job.locked_by}`);
  }
}

/** The attempt count is kept, so that a job that crashes its process is not repeated forever. */
export async function unlockAbandonedJobs(timeoutSeconds = HEARTBEAT_TIMEOUT_SECONDS): Promise<void> {
  await queryRows(
    `WITH deleted_heartbeats AS (DELETE FROM job_heartbeats WHERE sent_at < now() - $timeout::interval)
     SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
     FROM graphile_worker.jobs LEFT JOIN job_heartbeats ON job_id = id
     WHERE locked_by IS NOT NULL AND greatest(locked_at, sent_at) < now() - $timeout::interval
     GROUP BY locked_by`,
    { timeout: `${timeoutSeconds} seconds` },
  );
}

import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';

import { measureJob } from '../metrics/durations.ts';
import type { ServerContext } from '../services.ts';
import { HEARTBEAT_INTERVAL_MS, runWithHeartbeat, unlockAbandonedJobs } from './job-heartbeats.ts';
import type { Job } from './job.ts';
import { createQueueEvents, scheduleJobLookups } from './queue-events.ts';

const JOB_CONCURRENCY = 8;
const MAX_PERIODIC_JOB_ATTEMPTS = 3;

function getRunnerOptions(jobs: Job[], context: ServerContext): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) =>
      runWithHeartbeat(helpers.job, context.logger, () =>
        measureJob(job.name, () => job.run(payload, context, helpers.job.attempts, helpers.abortSignal)),
      );
  }
  const logger = new Logger(() => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message));
  return { connectionString: context.config.DATABASE_URL, taskList, logger, noHandleSignals: true };
}

function startWorkerPool(jobs: Job[], context: ServerContext): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, maxAttempts = MAX_PERIODIC_JOB_ATTEMPTS }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts } }] : [],
  );
  const events = createQueueEvents(scheduleJobLookups)
    .on('pool:create', ({ workerPool }) => context.logger.info({ workerId: workerPool.id }, 'worker pool started'))
    // A pool caches the failure of its first job lookup and would never run a job, so it is stopped and replaced.
    .once('worker:getJob:error', ({ worker }) => void worker.workerPool.gracefulShutdown());
  return run({
    ...getRunnerOptions(jobs, context),
    concurrency: JOB_CONCURRENCY,
    gracefulShutdownAbortTimeout: 0,
    events,
    parsedCronItems: parseCronItems(cronItems),
    // With these, a failure to record the end of a job stops the pool. Without them it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs jobs until `stop`. Unlocks the jobs of dead processes, and replaces a pool that a database error stopped. */
export async function startJobRunner(jobs: Job[], context: ServerContext): Promise<{ stop(): Promise<void> }> {
  let runner: Runner | undefined;
  let activeRecovery: Promise<void> | undefined;

  async function recoverJobs(): Promise<void> {
    await unlockAbandonedJobs();
    if (!runner) {
      runner = await startWorkerPool(jobs, context);
      runner.events.once('pool:gracefulShutdown', () => (runner = undefined));
    }
  }

  await recoverJobs();
  const timer = setInterval(() => {
    activeRecovery ??= recoverJobs()
      .catch((error) => context.logger.warn({ error }, 'job recovery failed'))
      .finally(() => (activeRecovery = undefined));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await activeRecovery;
      await runner?.stop();
    },
  };
}

/** Runs jobs until none is due, then resolves. */
export async function runDueJobs(jobs: Job[], context: ServerContext): Promise<void> {
  let hasUsedQueue = false;
  await runOnce({ ...getRunnerOptions(jobs, context), events: createQueueEvents(() => (hasUsedQueue = true)) });
  if (hasUsedQueue) {
    await runDueJobs(jobs, context);
  }
}

import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions, type TaskList } from 'graphile-worker';

import type { ServerContext } from '../services.ts';
import type { Job } from './job.ts';

const JOB_CONCURRENCY = 8;

function getRunnerOptions(jobs: Job[], context: ServerContext): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of jobs) {
    taskList[job.name] = (payload, helpers) => job.run(payload, context, helpers.job.attempts);
  }
  const logger = new Logger(() => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message));
  return { connectionString: context.config.DATABASE_URL, taskList, logger, noHandleSignals: true };
}

export function startJobRunner(jobs: Job[], context: ServerContext): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 1 } }] : [],
  );
  return run({
    ...getRunnerOptions(jobs, context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs jobs until none is due, then resolves. */
export function runDueJobs(jobs: Job[], context: ServerContext): Promise<void> {
  return runOnce(getRunnerOptions(jobs, context));
}

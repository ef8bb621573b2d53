import { EventEmitter, once } from 'node:events';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { testServer } from '../../test/server.ts';
import { queryRows, runTransaction } from '../database/connection.ts';
import { HEARTBEAT_INTERVAL_MS, unlockAbandonedJobs } from './job-heartbeats.ts';
import { runDueJobs } from './job-runner.ts';
import { enqueueJob } from './job.ts';

/** Each attempt of this job, in a named queue, runs in a new worker until the test finishes it. */
async function enqueueBlockingJob() {
  const events = new EventEmitter();
  const job = {
    name: 'blocking',
    run: (_payload, _context, attemptNumber) => new Promise((resolve) => events.emit('start', attemptNumber, resolve)),
  };
  const enqueue = () =>
    runTransaction((transaction) => enqueueJob(job, { payload: {}, queueName: 'serial' }, transaction));

  async function startAttempt() {
    const workerExit = runDueJobs([job], testServer.context);
    const [attemptNumber, endJob] = await once(events, 'start');
    const finish = () => {
      endJob();
      return workerExit;
    };
    onTestFinished(finish);
    return { attemptNumber, finish };
  }

  testServer.context.logger.level = 'silent';
  await enqueue();
  return { enqueue, startAttempt };
}

describe('job heartbeats', () => {
  it('keeps the lock of a job that has just started', async () => {
    await (await enqueueBlockingJob()).startAttempt();

    await unlockAbandonedJobs();

    expect(await queryRows('SELECT FROM graphile_worker.jobs WHERE locked_by IS NOT NULL')).toHaveLength(1);
  });

  it('sends a heartbeat while a job runs', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    await (await enqueueBlockingJob()).startAttempt();

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    const sql = 'SELECT FROM job_heartbeats JOIN graphile_worker.jobs ON id = job_id';
    await expect.poll(() => queryRows(sql), { timeout: 10_000 }).toHaveLength(1);
  });

  it('lets another worker repeat a job without heartbeats, as its second attempt', async () => {
    const { startAttempt } = await enqueueBlockingJob();
    await startAttempt();

    await unlockAbandonedJobs(0);

    expect((await startAttempt()).attemptNumber).toBe(2);
  });

  it('frees the queue when a stalled worker finishes before the one that took its job over', async () => {
    const { enqueue, startAttempt } = await enqueueBlockingJob();
    const stalledAttempt = await startAttempt();
    await unlockAbandonedJobs(0);
    const secondAttempt = await startAttempt();

    await stalledAttempt.finish();
    await secondAttempt.finish();
    await expect.poll(() => queryRows('SELECT FROM graphile_worker.jobs'), { timeout: 10_000 }).toHaveLength(0);
    await enqueue();

    expect((await startAttempt()).attemptNumber).toBe(1);
  });
});

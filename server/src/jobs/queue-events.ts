import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type { WorkerEvents, WorkerPool } from 'graphile-worker';

const QUEUE_UNLOCK_DELAYS_MS = [10, 100];

/**
 * graphile-worker looks for its next job before it has unlocked the named queue of the previous one, and so
 * misses that queue until the next poll. The returned emitter reports the end of each job in a named queue.
 */
export function createQueueEvents(onQueuedJobEnd: (workerPool: WorkerPool) => void): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  return events.on('job:complete', ({ job, worker }) => {
    if (job.job_queue_id !== null) {
      onQueuedJobEnd(worker.workerPool);
    }
  });
}

export function scheduleJobLookups(workerPool: WorkerPool): void {
  for (const delayMs of QUEUE_UNLOCK_DELAYS_MS) {
    // nudge throws when the pool has started to shut down, and then no job should start.
    setTimeout(delayMs)
      .then(() => workerPool.nudge(1))
      .catch(() => undefined);
  }
}

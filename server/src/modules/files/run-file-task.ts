import path from 'node:path';

import { Piscina } from 'piscina';

import type * as fileWorker from './file-worker.ts';

type FileTasks = typeof fileWorker;

const WORKER_URL = new URL(`file-worker${path.extname(import.meta.url)}`, import.meta.url).href;
const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 60_000;

const workerPool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: IDLE_TIMEOUT_MS,
});

/** Runs CPU-bound file work in a worker thread, which is terminated after `TASK_TIMEOUT_MS`. */
export function runFileTask<Name extends keyof FileTasks>(
  name: Name,
  input: Parameters<FileTasks[Name]>[0],
): Promise<Awaited<ReturnType<FileTasks[Name]>>> {
  return workerPool.run(input, { filename: WORKER_URL, name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
}

import path from 'node:path';

import { Piscina } from 'piscina';

import type * as fileWorker from './file-worker.ts';
import type * as ocrWorker from './ocr-worker.ts';

interface TaskRunnerOptions {
  workerName: string;
  timeoutMs: number;
}

const MAX_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 30_000;
/** A thread that exceeds this heap size is terminated. Without a limit it would end the process. */
const MAX_HEAP_MEGABYTES = 1024;

/** Returns a function that calls the exports of a worker module. Threads start on demand and end when idle. */
function createTaskRunner<Tasks extends Record<keyof Tasks, (input: never) => unknown>>(options: TaskRunnerOptions) {
  const filename = new URL(`${options.workerName}${path.extname(import.meta.url)}`, import.meta.url).href;
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    // With atomics, the event loop of a thread is blocked between tasks, which delays freeing its buffers.
    atomics: 'disabled',
  });
  // The pool emits the error of a thread that has no task. Without a listener it would end the process.
  pool.on('error', (error) => process.emitWarning(error));

  return async <Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    shutdownSignal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> => {
    // sharp requires the main thread to load it first, so that its shared libraries outlive each worker thread.
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    shutdownSignal?.throwIfAborted();

    // On Node 20, AbortSignal.any lets the garbage collector drop an AbortSignal.timeout before it fires.
    const controller = new AbortController();
    const abortTask = () => controller.abort();
    const timer = setTimeout(abortTask, options.timeoutMs);
    shutdownSignal?.addEventListener('abort', abortTask);
    try {
      return await pool.run(input, { filename, name, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      shutdownSignal?.removeEventListener('abort', abortTask);
    }
  };
}

/** Runs CPU-bound file work in a thread, which is terminated on timeout or when `shutdownSignal` aborts. */
export const runFileTask = createTaskRunner<typeof fileWorker>({ workerName: 'file-worker', timeoutMs: 120_000 });

/** OCR has its own threads, so that it never delays an upload or a thumbnail. */
export const runOcrTask = createTaskRunner<typeof ocrWorker>({ workerName: 'ocr-worker', timeoutMs: 180_000 });

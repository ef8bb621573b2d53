import { inject } from 'vitest';

import { startTemporaryServer } from '../dev/start-temporary-server.ts';
import { jobs } from '../src/job-list.ts';
import { runDueJobs } from '../src/jobs/job-runner.ts';

/** The server of the current test file: `{ url, context, stop }`. It runs jobs only when a test calls `runJobs`. */
export const testServer = {};

export async function startTestServer() {
  Object.assign(testServer, await startTemporaryServer({ PROCESS_ROLE: 'api' }, inject('templateDatabaseUrl')));
  return testServer.stop;
}

export function runJobs() {
  return runDueJobs(jobs, testServer.context);
}

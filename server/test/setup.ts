import { afterEach, beforeAll, vi } from 'vitest';

import { executeScript } from '../src/database/connection.ts';
import { startTestServer } from './server.ts';

beforeAll(startTestServer);

afterEach(async () => {
  vi.restoreAllMocks();
  vi.useRealTimers();
  await executeScript('SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))');
});

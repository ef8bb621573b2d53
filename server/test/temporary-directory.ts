import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Creates a directory that is deleted at the end of the test. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

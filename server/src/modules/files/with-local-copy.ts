import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { FileStorage } from '../../adapters/file-storage.ts';

/** Streams stored content to a temporary file that a worker thread can open, and deletes it after `operation`. */
export async function withLocalCopy<Result>(
  storage: FileStorage,
  storageKey: string,
  operation: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(tmpdir(), `paraph-${randomUUID()}`);
  try {
    await writeFile(filePath, await storage.openReadStream(storageKey), { flag: 'wx', mode: 0o600 });
    return await operation(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}

import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Writes files by relative path into a temporary directory named `Archive`, and returns that directory. */
export async function writeDirectoryTree(contentsByPath = {}) {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-test-'));
  onTestFinished(() => rm(parentDirectory, { recursive: true }));
  const directory = path.join(parentDirectory, 'Archive');
  await mkdir(directory);

  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return directory;
}

export function collectItems(asyncIterable) {
  return Readable.from(asyncIterable).toArray();
}

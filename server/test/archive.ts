import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { createTemporaryDirectory } from './temporary-directory.ts';

/** Writes files by relative path into a temporary directory named `Archive`, and returns that directory. */
export async function writeDirectoryTree(contentsByPath = {}) {
  const directory = path.join(await createTemporaryDirectory(), 'Archive');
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

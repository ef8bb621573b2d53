import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStorage } from './file-storage.ts';

/** Stores each file as `<rootDirectory>/<first two characters of the key>/<key>`. */
export function createDiskStorage(rootDirectory: string): FileStorage {
  const getFilePath = (key: string) => path.join(rootDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      const createdDirectory = await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(filePath, content, { flush: true, mode: 0o600 });
      await syncDirectory(path.dirname(filePath));
      if (createdDirectory) {
        await syncDirectory(rootDirectory);
      }
    },

    async openReadStream(key) {
      const fileHandle = await open(getFilePath(key));
      return fileHandle.createReadStream();
    },

    deleteFile: (key) => rm(getFilePath(key), { force: true }),
  };
}

/** A new directory entry survives a power loss only after fsync of its directory, which Windows does not support. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const directoryHandle = await open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}

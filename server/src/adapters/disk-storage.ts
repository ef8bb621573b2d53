import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStorage, StorageEntry } from './file-storage.ts';

const KEY_PREFIX_LENGTH = 2;

/** Stores each file as `<rootDirectory>/<first two characters of the key>/<key>`. */
export function createDiskStorage(rootDirectory: string): FileStorage {
  const getFilePath = (key: string) => path.join(rootDirectory, key.slice(0, KEY_PREFIX_LENGTH), key);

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

    async *listFiles() {
      const children = await readdir(rootDirectory, { withFileTypes: true }).catch(ignoreMissingPath);
      for (const child of children ?? []) {
        if (child.isDirectory() && child.name.length === KEY_PREFIX_LENGTH) {
          yield await listDirectory(path.join(rootDirectory, child.name));
        }
      }
    },
  };
}

/** The root directory does not exist before the first write, and a file can be deleted while it is listed. */
function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

async function listDirectory(directory: string): Promise<StorageEntry[]> {
  const entries: StorageEntry[] = [];
  for (const key of await readdir(directory)) {
    const status = await stat(path.join(directory, key)).catch(ignoreMissingPath);
    if (status?.isFile()) {
      entries.push({ key, modifiedAt: status.mtime });
    }
  }
  return entries;
}

/** A new directory entry survives a power loss only after fsync of its directory, which Windows does not support. */
async function syncDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const directoryHandle = await open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}

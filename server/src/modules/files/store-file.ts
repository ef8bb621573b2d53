import { createHash, randomUUID } from 'node:crypto';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { DocumentFile } from '../../models/document-file.ts';

type FileDescription = Pick<DocumentFile, 'source' | 'fileName' | 'mimeType' | 'pageCount'>;

export type StoredFile = FileDescription & Pick<DocumentFile, 'storageKey' | 'sha256' | 'byteCount'>;

/**
 * Stores `content` durably, then calls `commit`, whose transaction creates the `DocumentFile` row.
 * The content is deleted when no row refers to it afterwards: after a failure or an idempotent replay.
 */
export async function storeFile<Result>(
  storage: FileStorage,
  { content, ...description }: FileDescription & { content: Uint8Array },
  commit: (file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const storageKey = randomUUID();
  const sha256 = createHash('sha256').update(content).digest('hex');
  await storage.writeFile(storageKey, content);

  try {
    return await commit({ ...description, storageKey, sha256, byteCount: content.byteLength });
  } finally {
    if ((await DocumentFile.count({ where: { storageKey } })) === 0) {
      await storage.deleteFile(storageKey);
    }
  }
}

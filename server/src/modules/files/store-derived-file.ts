import { randomUUID } from 'node:crypto';

import type { FileStorage } from '../../adapters/file-storage.ts';
import type { DocumentFile } from '../../models/document-file.ts';

export type DerivedAttributes = Pick<DocumentFile, 'derivedStorageKey' | 'derivedByteCount'>;

/**
 * Stores `content`, then calls `commit`, which saves the attributes unless a concurrent call was first.
 * Afterwards `file` is reloaded, and the new or previous content that it does not refer to is deleted.
 */
export async function storeDerivedFile(
  storage: FileStorage,
  file: DocumentFile,
  content: Uint8Array,
  commit: (attributes: DerivedAttributes) => Promise<unknown>,
): Promise<void> {
  const previousKey = file.derivedStorageKey;
  const newKey = randomUUID();
  await storage.writeFile(newKey, content);

  try {
    await commit({ derivedStorageKey: newKey, derivedByteCount: content.byteLength });
  } finally {
    await file.reload();
    for (const key of [previousKey, newKey]) {
      if (key && key !== file.derivedStorageKey) {
        await storage.deleteFile(key);
      }
    }
  }
}

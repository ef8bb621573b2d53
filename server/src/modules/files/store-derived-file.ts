import { randomUUID } from 'node:crypto';

import type { FileStorage } from '../../adapters/file-storage.ts';
import type { DocumentFile } from '../../models/document-file.ts';

export type DerivedAttributes = Pick<DocumentFile, 'derivedStorageKey' | 'derivedByteCount'>;

/**
 * Stores `content`, then calls `commit`, which saves the attributes unless a concurrent call was first.
 * Afterwards `file` is reloaded. Replaced content is left to `deleteOrphanedFilesJob`, because a running download or
 * the database dump of a running backup can still refer to it.
 */
export async function storeDerivedFile(
  storage: FileStorage,
  file: DocumentFile,
  content: Uint8Array,
  commit: (attributes: DerivedAttributes) => Promise<unknown>,
): Promise<void> {
  const derivedStorageKey = randomUUID();
  await storage.writeFile(derivedStorageKey, content);
  await commit({ derivedStorageKey, derivedByteCount: content.byteLength });
  await file.reload();
}

import type { Readable } from 'node:stream';

/** The storage service is unreachable or failing, so the same call can succeed later. */
export class StorageUnavailableError extends Error {}

export interface StorageEntry {
  key: string;
  modifiedAt: Date;
}

export interface FileStorage {
  /** Resolves once the content is durable. A key is written once. */
  writeFile(key: string, content: Uint8Array): Promise<void>;
  /** Rejects when the key does not exist. */
  openReadStream(key: string): Promise<Readable>;
  /** Resolves also when the key does not exist. */
  deleteFile(key: string): Promise<void>;
  /** Yields every stored file once, in batches. */
  listFiles(): AsyncIterable<StorageEntry[]>;
}

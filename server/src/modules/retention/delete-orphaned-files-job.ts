import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { queryRows } from '../../database/connection.ts';
import type { Job } from '../../jobs/job.ts';
import { DocumentFile } from '../../models/document-file.ts';

/** Covers a transaction that has not committed yet, and a backup that has not copied the file yet. */
const MIN_ORPHAN_AGE_DAYS = 7;

/** A file with any other name was not written by this server. */
const storageKeySchema = z.uuid();

async function findUnreferencedKeys(keys: string[]): Promise<string[]> {
  const rows = await queryRows<{ key: string }>(
    `SELECT key FROM unnest($keys::text[]) AS key
     WHERE NOT EXISTS (SELECT FROM document_files WHERE storage_key = key)
       AND NOT EXISTS (SELECT FROM document_files WHERE derived_storage_key = key)`,
    { keys },
  );
  return rows.map(({ key }) => key);
}

async function findOrphanedKeys(storage: FileStorage, shutdownSignal: AbortSignal): Promise<string[]> {
  const maxModifiedAt = subDays(new Date(), MIN_ORPHAN_AGE_DAYS);
  const rowCount = await DocumentFile.count();
  let orphanedKeys: string[] = [];

  for await (const entries of storage.listFiles()) {
    shutdownSignal.throwIfAborted();
    const oldKeys = entries
      .filter(({ key, modifiedAt }) => modifiedAt < maxModifiedAt && storageKeySchema.safeParse(key).success)
      .map(({ key }) => key);
    orphanedKeys = orphanedKeys.concat(await findUnreferencedKeys(oldKeys));

    // A server that is started on an empty or wrong database must not delete the archive.
    if (orphanedKeys.length > rowCount) {
      const counts = `${orphanedKeys.length} stored files have no row, and document_files has only ${rowCount} rows`;
      throw new Error(`${counts}; nothing was deleted; check that DATABASE_URL belongs to this storage`);
    }
  }
  return orphanedKeys;
}

export const deleteOrphanedFilesJob: Job = {
  name: 'delete-orphaned-files',
  schedule: '40 1 * * *',
  async run(_payload, { storage, logger }, _attemptNumber, shutdownSignal) {
    for (const storageKey of await findOrphanedKeys(storage, shutdownSignal)) {
      await storage.deleteFile(storageKey);
      logger.info({ storageKey }, 'deleted a file that no row refers to');
    }
  },
};

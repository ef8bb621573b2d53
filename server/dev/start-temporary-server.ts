import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from './database-administration.ts';
import { startDevelopmentServer } from './start-development-server.ts';

/** Starts a server on a free loopback port with its own database and storage directory, which `stop` deletes. */
export async function startTemporaryServer(variables: Record<string, string> = {}, templateDatabaseUrl?: string) {
  const database = await createTemporaryDatabase(templateDatabaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-storage-'));
  const server = await startDevelopmentServer({
    DATABASE_URL: database.url,
    STORAGE_DIRECTORY: storageDirectory,
    PORT: '0',
    ...variables,
  });

  return {
    ...server,
    async stop() {
      await server.stop();
      await database.drop();
      await rm(storageDirectory, { recursive: true });
    },
  };
}

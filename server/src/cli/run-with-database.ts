import { createServices } from '../adapters/create-services.ts';
import type { FileStorage } from '../adapters/file-storage.ts';
import { parseConfig, parseDatabaseConfig } from '../config.ts';
import { closeDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import { connectModels } from '../models/connect-models.ts';

/** Connects to DATABASE_URL, applies pending migrations, runs `operation` and disconnects. */
export async function runWithDatabase<Result>(operation: (appliedMigrations: string[]) => Promise<Result>) {
  const config = parseDatabaseConfig(process.env);
  connectModels(config);
  try {
    return await operation(await migrateDatabase(config.DATABASE_URL));
  } finally {
    await closeDatabase();
  }
}

/** Unlike `runWithDatabase`, this needs the server's complete configuration. */
export function runWithStorage<Result>(operation: (storage: FileStorage) => Promise<Result>): Promise<Result> {
  const { storage } = createServices(parseConfig(process.env));
  return runWithDatabase(() => operation(storage));
}

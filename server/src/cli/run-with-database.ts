import { parseDatabaseConfig } from '../config.ts';
import { migrateDatabase } from '../database/migrate-database.ts';
import { connectModels } from '../models/connect-models.ts';

/** Connects to DATABASE_URL, applies pending migrations, runs `operation` and closes the pool. */
export async function runWithDatabase<Result>(operation: () => Promise<Result>): Promise<Result> {
  const config = parseDatabaseConfig(process.env);
  const database = connectModels(config);
  try {
    await migrateDatabase(config.DATABASE_URL);
    return await operation();
  } finally {
    await database.close();
  }
}

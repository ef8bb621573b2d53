import { createTemporaryDatabase, DEVELOPMENT_DATABASE_URL } from '../dev/database-administration.ts';
import { describeStartupError } from '../dev/describe-startup-error.ts';
import { closeDatabase, openDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';

/** Migrates one database per run. Each test file works on its own copy. */
export async function setup(project) {
  const template = await createTemporaryDatabase().catch((error) => {
    throw describeStartupError(error, DEVELOPMENT_DATABASE_URL) ?? error;
  });
  openDatabase(template.url, 2);
  await migrateDatabase(template.url).finally(closeDatabase);

  project.provide('templateDatabaseUrl', template.url);
  return template.drop;
}

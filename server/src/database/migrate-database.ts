import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { Logger, runMigrations } from 'graphile-worker';
import type { Transaction } from 'sequelize';
import { Umzug, type RunnableMigration, type UmzugStorage } from 'umzug';

import { executeScript, queryRows, runTransaction } from './connection.ts';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

/** Unlike umzug's SequelizeStorage, this records a migration in the transaction that applies it. */
const migrationStorage: UmzugStorage<Transaction> = {
  async executed({ context }) {
    const rows = await queryRows<{ name: string }>('SELECT name FROM schema_migrations', {}, context);
    return rows.map((row) => row.name);
  },
  async logMigration({ name, context }) {
    await queryRows('INSERT INTO schema_migrations (name) VALUES ($name)', { name }, context);
  },
  async unlogMigration({ name, context }) {
    await queryRows('DELETE FROM schema_migrations WHERE name = $name', { name }, context);
  },
};

async function loadMigrations(): Promise<RunnableMigration<Transaction>[]> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => /\.[jt]s$/.test(fileName)).sort();
  return fileNames.map((fileName) => ({
    name: path.parse(fileName).name,
    up: async ({ context }) => {
      const migration = await import(new URL(fileName, MIGRATIONS_DIRECTORY).href);
      await migration.up(context);
    },
  }));
}

/** Applies all pending migrations, or none, and returns their names. Concurrent callers wait on an advisory lock. */
export function migrateDatabase(databaseUrl: string): Promise<string[]> {
  return runTransaction(async (transaction) => {
    await executeScript("SELECT pg_advisory_xact_lock(hashtext('paraph.migrations'))", transaction);
    await executeScript('CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)', transaction);
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });

    const umzug = new Umzug({
      migrations: await loadMigrations(),
      context: transaction,
      storage: migrationStorage,
      logger: undefined,
    });
    return (await umzug.up()).map((migration) => migration.name);
  });
}

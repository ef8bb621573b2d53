import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://paraph:paraph@127.0.0.1:5432/paraph';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryMaintenanceDatabase(databaseUrl: string, sql: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 30_000,
  });
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
    const sql = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`;
    await queryMaintenanceDatabase(databaseUrl, sql);
  }
}

/** Creates a uniquely named database beside the development database, for tests and benchmarks. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `paraph_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
  await createDatabaseIfMissing(url, templateUrl);
  return {
    url,
    async drop() {
      await queryMaintenanceDatabase(
        url,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`,
        [name],
      );
      await queryMaintenanceDatabase(url, `DROP DATABASE ${name}`);
    },
  };
}

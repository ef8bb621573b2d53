import pg from 'pg';
import { QueryTypes, Sequelize, Transaction } from 'sequelize';

import { ClientWithErrorListener } from './client-with-error-listener.ts';
import { getReadPool, openReadPool } from './read-pool.ts';

let database: Sequelize | undefined;

/** Opens the process's connection pools. Sequelize binds each model class to one instance, so there is only one. */
export function openDatabase(databaseUrl: string, poolSize: number): Sequelize {
  openReadPool(databaseUrl, poolSize);
  database = new Sequelize(databaseUrl, {
    dialectModule: { ...pg, Client: ClientWithErrorListener },
    logging: false,
    pool: { max: poolSize },
    define: { underscored: true, timestamps: false },
  });
  return database;
}

export function getDatabase(): Sequelize {
  if (!database) {
    throw new Error('getDatabase was called before openDatabase');
  }
  return database;
}

export async function closeDatabase(): Promise<void> {
  await Promise.all([getDatabase().close(), getReadPool().end()]);
}

export function runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  return getDatabase().transaction(operation);
}

/** Runs reads that all see the database as it was at the first one. */
export function runSnapshotTransaction<Result>(
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getDatabase().transaction({ isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ }, operation);
}

/** Runs one statement with `$name` bind parameters and returns its rows. */
export function queryRows<Row extends object>(
  sql: string,
  parameters?: Record<string, unknown>,
  transaction?: Transaction,
): Promise<Row[]> {
  return getDatabase().query<Row>(sql, { type: QueryTypes.SELECT, bind: parameters, transaction });
}

/** Runs a script of one or more statements without parameters. */
export async function executeScript(sql: string, transaction?: Transaction): Promise<void> {
  await getDatabase().query(sql, { transaction });
}

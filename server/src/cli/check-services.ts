import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { createServices } from '../adapters/create-services.ts';
import type { FileStorage } from '../adapters/file-storage.ts';
import { checkProviderConnection } from '../adapters/identity-provider.ts';
import { checkSmtpConnection } from '../adapters/smtp-mailer.ts';
import type { Config } from '../config.ts';
import { getDatabase, queryRows } from '../database/connection.ts';
import { DocumentFile } from '../models/document-file.ts';
import { Environment } from '../models/environment.ts';
import { SsoConfiguration } from '../models/sso-configuration.ts';
import { decryptProviderSettings } from '../modules/auth/sso/configure-sso.ts';

const CHECK_TIMEOUT_MS = 20_000;
const MIN_POSTGRESQL_VERSION = 15;
const S3_SETTINGS = 'S3_BUCKET_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY';

interface CheckResult {
  /** The service, with the settings that select it. */
  subject: string;
  status: 'ok' | 'failed' | 'skipped';
  reason?: string;
}

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(CHECK_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`no response within ${CHECK_TIMEOUT_MS} ms`);
}

async function runCheck(subject: string, check: () => Promise<unknown>): Promise<CheckResult> {
  try {
    await Promise.race([check(), rejectAfterTimeout()]);
    return { subject, status: 'ok' };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return { subject, status: 'failed', reason: message || code };
  }
}

/** The checks apply no migration, so a table can be missing. */
function hasTable(tableName: string): Promise<boolean> {
  return getDatabase().getQueryInterface().tableExists(tableName);
}

async function checkDatabase(): Promise<void> {
  const [row] = await queryRows<{ version: string }>("SELECT current_setting('server_version') AS version");
  if (Number.parseInt(row?.version ?? '0') < MIN_POSTGRESQL_VERSION) {
    throw new Error(`the PostgreSQL version must be at least ${MIN_POSTGRESQL_VERSION}, found ${row?.version}`);
  }
}

async function checkStorageAccess(storage: FileStorage): Promise<void> {
  const key = `check-config-${randomUUID()}`;
  await storage.writeFile(key, Buffer.from(key));
  const content = await text(await storage.openReadStream(key));
  await storage.deleteFile(key);
  if (content !== key) {
    throw new Error(`object ${key} differs from the content that was written`);
  }
}

/** A mistyped directory or bucket can be writable too, but it does not have this database's files. */
async function checkStoredFile(storage: FileStorage): Promise<void> {
  const file = (await hasTable('document_files')) && (await DocumentFile.findOne({ attributes: ['storageKey'] }));
  if (file) {
    const stream = await storage.openReadStream(file.storageKey).catch((error: Error) => {
      throw new Error(`cannot read a file that the database refers to: ${error.message}`);
    });
    stream.destroy();
  }
}

async function* checkIdentityProviders(secretKey: string): AsyncGenerator<CheckResult> {
  const configurations = (await hasTable('sso_configurations')) ? await SsoConfiguration.findAll() : [];
  if (configurations.length === 0) {
    yield { subject: 'identity provider', status: 'skipped', reason: 'not configured; users get emailed codes' };
  }
  for (const configuration of configurations) {
    const environment = await Environment.findByPk(configuration.environmentId, { attributes: ['host'] });
    yield runCheck(`identity provider (configure-sso --host ${environment?.host})`, () =>
      checkProviderConnection(decryptProviderSettings(configuration, secretKey)),
    );
  }
}

/** Tries each external service. It changes no row, sends no mail and generates no text. */
export async function* checkServices(config: Config): AsyncGenerator<CheckResult> {
  const { storage, languageModel } = createServices(config);
  const databaseResult = await runCheck('database (DATABASE_URL)', checkDatabase);
  const hasDatabase = databaseResult.status === 'ok';
  yield databaseResult;

  yield runCheck(`storage (${config.STORAGE_DIRECTORY ? 'STORAGE_DIRECTORY' : S3_SETTINGS})`, async () => {
    if (hasDatabase) {
      await checkStoredFile(storage);
    }
    await checkStorageAccess(storage);
  });
  yield runCheck('mail (SMTP_URL)', () => checkSmtpConnection(config.SMTP_URL));

  if (hasDatabase) {
    yield* checkIdentityProviders(config.SECRET_KEY);
  } else {
    yield { subject: 'identity provider', status: 'skipped', reason: 'its settings are in the database' };
  }

  if (languageModel) {
    yield runCheck('language model (AI_BASE_URL, AI_MODEL, AI_API_KEY)', () => languageModel.checkConnection());
  } else {
    yield { subject: 'language model', status: 'skipped', reason: 'not configured; the built-in methods are used' };
  }
}

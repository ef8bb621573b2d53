import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/database-administration.ts';
import { startFakeIdentityProvider } from '../../dev/sso/fake-identity-provider.ts';
import { DEVELOPMENT_VARIABLES } from '../../dev/start-development-server.ts';
import { writeDirectoryTree } from '../../test/archive.ts';
import { createAnonymousClient, createClient } from '../../test/client.ts';
import { createContractInProcess, createEnvironment, createOrganisation } from '../../test/factories.ts';
import { testServer } from '../../test/server.ts';
import { executeScript, runTransaction } from '../database/connection.ts';
import { SsoConfiguration } from '../models/sso-configuration.ts';
import { configureSso } from '../modules/auth/sso/configure-sso.ts';

afterEach(() => SsoConfiguration.truncate());

async function runCommand(cliArguments, variables = {}) {
  const { DATABASE_URL, STORAGE_DIRECTORY } = testServer.context.config;
  const env = { ...DEVELOPMENT_VARIABLES, DATABASE_URL, STORAGE_DIRECTORY, ...variables };
  const child = spawn(process.execPath, ['cli.js', ...cliArguments], { env });
  const [stdout, stderr, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, exitCode };
}

async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function startProvider() {
  const provider = await startFakeIdentityProvider(testServer.url);
  onTestFinished(provider.stop);
  return provider.ssoInput;
}

it('migrates an empty database', async () => {
  const result = await runCommand(['migrate'], { DATABASE_URL: await createEmptyDatabase() });

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('Applied 001-accounts') });
});

it('deactivates an environment', async () => {
  const { environment, member } = await createOrganisation();

  await runCommand(['set-environment-status', '--host', environment.host, '--status', 'inactive']);

  expect((await (await createClient(member)).get('/me')).status).toBe(503);
});

it('rebuilds a lost search index', async () => {
  const { member } = await createContractInProcess();
  await executeScript('DELETE FROM search_entries');

  await runCommand(['rebuild-search-index']);

  expect((await (await createClient(member)).get('/search?query=supply')).body.items).toHaveLength(1);
});

it('reports each skipped file of an import from a relative path', async () => {
  const { environment, member } = await createOrganisation();
  const directory = await writeDirectoryTree({ 'Thumbs.db': 'a', 'a.txt': 'a', 'empty.pdf': '' });
  const options = ['--host', environment.host, '--owner', member.email, '--type', 'contract', '--read-role', 'legal'];

  const result = await runCommand(['import-archive', 'Archive', ...options], { INIT_CWD: path.dirname(directory) });

  expect(result.exitCode).toBe(2);
  expect(result.stdout.trim().split('\n')).toEqual([
    'folder: Archive: new',
    'ignored: Thumbs.db: a hidden or system file',
    'failed: empty.pdf: file must have at least 1 byte, received 0',
    'Imported 1, unchanged 0, ignored 1, failed 1',
  ]);
});

it('exits with 2 when verify-storage misses a file', async () => {
  const { environment } = await createContractInProcess();
  const variables = { STORAGE_DIRECTORY: await writeDirectoryTree() };

  const result = await runCommand(['verify-storage', '--host', environment.host], variables);

  expect(result).toMatchObject({ exitCode: 2, stdout: expect.stringContaining('documents 1, files 1, failed 1') });
});

describe('configure-sso', () => {
  function runConfigureSso({ host }, { issuer, clientId, clientSecret }) {
    const options = ['--host', host, '--issuer', issuer, '--client-id', clientId, '--server-url', testServer.url];
    return runCommand(['configure-sso', ...options], { SSO_CLIENT_SECRET: clientSecret });
  }

  it('switches an environment to single sign-on', async () => {
    const environment = await createEnvironment();

    await runConfigureSso(environment, await startProvider());

    const body = { host: environment.host, email: 'ada@acme.test', codeChallenge: 'a'.repeat(43) };
    expect((await createAnonymousClient().post('/auth/start').send(body)).body.method).toBe('sso');
  });

  it('saves no client that the provider refuses', async () => {
    const input = { ...(await startProvider()), clientSecret: 'mistyped' };

    const result = await runConfigureSso(await createEnvironment(), input);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^error: .*\n$/) });
    expect(await SsoConfiguration.count()).toBe(0);
  });
});

describe('check-config', () => {
  async function startSmtpServer(options = {}) {
    const server = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true, ...options });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close());
    return `smtp://127.0.0.1:${server.server.address().port}`;
  }

  it('accepts working services before the first migration', async () => {
    const variables = { SMTP_URL: await startSmtpServer(), DATABASE_URL: await createEmptyDatabase() };

    const result = await runCommand(['check-config'], variables);

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('ok: mail') });
  });

  it('continues after a database failure', async () => {
    const DATABASE_URL = new URL('/paraph_missing', testServer.context.config.DATABASE_URL).href;

    const result = await runCommand(['check-config'], { DATABASE_URL, SMTP_URL: await startSmtpServer() });

    expect(result.stdout).toMatch(/^failed: database \(DATABASE_URL\).*\nok: storage/);
  });

  it('names the settings of each failing service', async () => {
    const { environment } = await createContractInProcess();
    const input = { ...(await startProvider()), clientSecret: 'expired' };
    const { SECRET_KEY } = DEVELOPMENT_VARIABLES;
    await runTransaction((transaction) => configureSso(environment, input, SECRET_KEY, transaction));

    const result = await runCommand(['check-config'], {
      STORAGE_DIRECTORY: await writeDirectoryTree(),
      SMTP_URL: await startSmtpServer({ onConnect: (_session, respond) => respond(new Error('Access denied')) }),
      AI_BASE_URL: testServer.url,
      AI_MODEL: 'missing',
    });

    expect(result.exitCode).toBe(1);
    expect(result.stdout.match(/(?<=^failed: ).*?\)/gm)).toEqual([
      'storage (STORAGE_DIRECTORY)',
      'mail (SMTP_URL)',
      `identity provider (configure-sso --host ${environment.host})`,
      'language model (AI_BASE_URL, AI_MODEL, AI_API_KEY)',
    ]);
  });
});

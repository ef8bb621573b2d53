import { spawnSync } from 'node:child_process';

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/database-administration.ts';
import { createEnvironment } from '../../test/factories.ts';
import { testServer } from '../../test/server.ts';

const OPTIONS = ['--host', 'acme.test', '--name', 'Acme', '--admin-email', 'ada@acme.test', '--admin-name', 'Ada'];

function runCreateEnvironment(extraOptions, databaseUrl = testServer.context.config.DATABASE_URL) {
  const cliArguments = ['cli.js', 'create-environment', ...OPTIONS, ...extraOptions];
  return spawnSync(process.execPath, cliArguments, { env: { DATABASE_URL: databaseUrl }, encoding: 'utf8' });
}

it('creates an environment in a database that has no tables', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  const result = runCreateEnvironment([], database.url);

  expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('https://acme.test/console') });
});

it('refuses a host that has an environment', async () => {
  await createEnvironment({ host: 'taken.test' });

  const result = runCreateEnvironment(['--host', 'HTTPS://Taken.test/']);

  expect(result).toMatchObject({ status: 1, stderr: 'error: an environment with host taken.test already exists\n' });
});

it('names an invalid option', () => {
  const result = runCreateEnvironment(['--time-zone', 'Kyiv']);

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("option '--time-zone <zone>' is invalid"),
  });
});

// Rehearses the documented backup and restore while users write. Needs pg_dump and pg_restore on PATH.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../../dev/database-administration.ts';
import { signIn } from '../../dev/sign-in.ts';
import { DEVELOPMENT_VARIABLES } from '../../dev/start-development-server.ts';
import { testServer } from '../server.ts';
import { downloadFile, uploadFile } from './server-client.ts';
import { startCluster } from './start-cluster.ts';
import { startWriteLoad } from './write-load.ts';

const runProgram = promisify(execFile);

let load;
let dumpPath;
let filesDirectory;

beforeEach(async () => {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-backup-'));
  dumpPath = path.join(backupDirectory, 'paraph.dump');
  filesDirectory = path.join(backupDirectory, 'files');
  load = await startWriteLoad([testServer]);
  await load.waitForMoreDocuments(20);
  return () => Promise.all([load.stop(), rm(backupDirectory, { recursive: true })]);
});

function dumpDatabase() {
  return runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, testServer.context.config.DATABASE_URL]);
}

function copyFiles() {
  return cp(testServer.context.config.STORAGE_DIRECTORY, filesDirectory, { recursive: true });
}

/** Runs the two backup steps with writes between them, restores the result, and returns its settings. */
async function backUpAndRestore(firstStep, secondStep) {
  await firstStep();
  await load.waitForMoreDocuments(20);
  await secondStep();
  await load.stop();

  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await runProgram('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`, dumpPath]);
  return { DATABASE_URL: database.url, STORAGE_DIRECTORY: filesDirectory };
}

function verifyStorage(settings) {
  const variables = { PATH: process.env.PATH, ...DEVELOPMENT_VARIABLES, ...settings };
  return runProgram(process.execPath, ['cli.js', 'verify-storage'], { env: variables });
}

it('restores a working server from the database, then the files', async ({ annotate }) => {
  const { accessToken } = await signIn(load.organisation.member);
  const earlierDocuments = [...load.acknowledgedDocuments];

  const settings = await backUpAndRestore(dumpDatabase, copyFiles);
  const [server] = await startCluster(['all'], settings);

  const client = supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
  for (const { documentId, content } of earlierDocuments) {
    expect(String(await downloadFile(client, documentId))).toBe(content);
    // The text becomes searchable through the extraction job that was waiting at the time of the dump.
    const search = async () => (await client.get('/search').query({ query: content })).body.items;
    await expect.poll(search, { timeout: 60_000 }).toMatchObject([{ id: documentId }]);
  }
  await uploadFile(client, 'new.txt', Buffer.from('Written after the restore')).expect(201);
  await annotate((await verifyStorage(settings)).stdout);
});

it('fails verify-storage when the files were copied before the database', async () => {
  const settings = await backUpAndRestore(copyFiles, dumpDatabase);

  await expect(verifyStorage(settings)).rejects.toMatchObject({ code: 2 });
});

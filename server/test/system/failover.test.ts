import { setTimeout } from 'node:timers/promises';

import pg from 'pg';
import sharp from 'sharp';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { measureDurationMs } from '../../benchmarks/support/timing.ts';
import { DocumentFile } from '../../src/models/document-file.ts';
import { createOrganisation } from '../factories.ts';
import { createTextImage } from '../sample-files.ts';
import { testServer } from '../server.ts';
import { createServerClient, uploadScan } from './server-client.ts';
import { startCluster } from './start-cluster.ts';
import { readStoredDocuments, startWriteLoad } from './write-load.ts';

const MAX_RESUME_MS = 30_000;
const DOCUMENTS_PER_PHASE = 30;

/** The one connection that the faults leave open. */
let controlClient;

beforeAll(async () => {
  controlClient = new pg.Client(testServer.context.config.DATABASE_URL);
  await controlClient.connect();
  return () => controlClient.end();
});

async function findStartedJobs() {
  const { rows } = await controlClient.query(
    `SELECT task_identifier, locked_by, id, attempts, sent_at
     FROM graphile_worker.jobs LEFT JOIN job_heartbeats ON job_id = id WHERE attempts > 0`,
  );
  return rows;
}

/** Uploads a scan and returns its OCR job, which runs for seconds, once a worker has started it. */
async function startLongJob(server, user) {
  const text = 'The supplier delivers the goods within thirty days of the order.\n'.repeat(8);
  const page = await sharp(await createTextImage(text))
    .jpeg()
    .toBuffer();
  await uploadScan(await createServerClient(server, user), [page]).expect(201);
  const isRunningOcr = (job) => job.task_identifier === 'recognize-text' && job.locked_by;
  return vi.waitUntil(async () => (await findStartedJobs()).find(isRunningOcr), { timeout: 60_000 });
}

/** Returns the time until each job that has started by now has ended, started again or sent a new heartbeat. */
function measureResumeMs() {
  return measureDurationMs(async () => {
    const jobsById = new Map((await findStartedJobs()).map((job) => [job.id, job]));
    const isStalled = ({ id, attempts, sent_at }) =>
      attempts === jobsById.get(id)?.attempts && Number(sent_at) <= Number(jobsById.get(id).sent_at);
    await expect.poll(async () => (await findStartedJobs()).filter(isStalled), { timeout: MAX_RESUME_MS }).toEqual([]);
  });
}

function dropConnections() {
  return controlClient.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

function setConnectionLimit(limit) {
  return controlClient.query(`ALTER DATABASE ${controlClient.database} CONNECTION LIMIT ${limit}`);
}

const FAULTS = {
  'SIGKILL of an API process': ({ apiServers }) => apiServers[0].child.kill('SIGKILL'),

  'SIGKILL of a busy worker process': ({ workers }, runningJob) =>
    workers.find(({ logLines }) => logLines.some((line) => line.includes(runningJob.locked_by))).child.kill('SIGKILL'),

  'the loss of every database connection, 20 times': async () => {
    for (let dropCount = 0; dropCount < 20; dropCount++) {
      await setTimeout(200);
      await dropConnections();
    }
  },

  'a database outage of 20 seconds': async () => {
    await setConnectionLimit(0);
    await dropConnections();
    await setTimeout(20_000);
    await setConnectionLimit(-1);
  },
};

const sortById = (documents) => documents.toSorted((left, right) => left.documentId.localeCompare(right.documentId));

it.for(Object.entries(FAULTS))('loses no write and no job after %s', async ([_name, injectFault], { annotate }) => {
  const servers = await startCluster(['api', 'api', 'worker', 'worker']);
  const cluster = { apiServers: servers.slice(0, 2), workers: servers.slice(2) };
  const survivingServer = cluster.apiServers[1];
  const load = await startWriteLoad(cluster.apiServers);
  onTestFinished(load.stop);
  await load.waitForMoreDocuments(DOCUMENTS_PER_PHASE);

  await injectFault(cluster, await startLongJob(survivingServer, load.organisation.member));
  const [resumeMs] = await Promise.all([
    measureResumeMs().then(Math.round),
    load.waitForMoreDocuments(DOCUMENTS_PER_PHASE).then(load.stop),
  ]);

  const countUnreadyFiles = () => DocumentFile.count({ where: { textExtractionStatus: ['pending', 'unavailable'] } });
  await expect.poll(countUnreadyFiles, { timeout: 60_000 }).toBe(0);
  const storedDocuments = await readStoredDocuments(survivingServer, load.organisation);
  expect(sortById(storedDocuments)).toEqual(sortById(load.acknowledgedDocuments));
  expect(servers.map(({ child }) => child.exitCode)).toEqual([null, null, null, null]);
  const repeatCount = load.requestCount - load.successCount;
  await annotate(`${storedDocuments.length} documents, ${repeatCount} repeated requests, resumed in ${resumeMs} ms`);
});

it('ends a busy worker on SIGTERM during a database outage', async () => {
  const [worker] = await startCluster(['worker']);
  await startLongJob(testServer, (await createOrganisation()).member);
  await setConnectionLimit(0);
  await dropConnections();

  await worker.stop().finally(() => setConnectionLimit(-1));

  expect(worker.child.exitCode).not.toBeNull();
});

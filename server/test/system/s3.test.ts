// Uses the server at TEST_S3_URL, with TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY, or else starts SeaweedFS.
import { randomBytes } from 'node:crypto';

import pMap from 'p-map';
import { S3mini } from 's3mini';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startServerProcess } from '../../dev/start-server-process.ts';
import { createS3Storage } from '../../src/adapters/s3-storage.ts';
import { MAX_FILE_BYTES } from '../../src/contract/limits.ts';
import { createOrganisation } from '../factories.ts';
import { testServer } from '../server.ts';
import { describeStorageContract, listAllFiles, writeTestFile } from '../storage-contract.ts';
import { createServerClient, downloadFile, uploadFile } from './server-client.ts';
import { startSeaweedFs } from './start-seaweedfs.ts';

const { TEST_S3_URL, TEST_S3_REGION = 'us-east-1', TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

let s3Config;

beforeAll(async () => {
  const server = TEST_S3_URL
    ? { url: TEST_S3_URL, accessKeyId: TEST_S3_ACCESS_KEY_ID, secretAccessKey: TEST_S3_SECRET_ACCESS_KEY }
    : await startSeaweedFs();
  s3Config = {
    S3_BUCKET_URL: new URL('paraph-test', server.url).href,
    S3_REGION: TEST_S3_REGION,
    S3_ACCESS_KEY_ID: server.accessKeyId,
    S3_SECRET_ACCESS_KEY: server.secretAccessKey,
  };
  return server.stop;
});

beforeAll(async () => {
  const bucket = new S3mini({
    endpoint: s3Config.S3_BUCKET_URL,
    region: s3Config.S3_REGION,
    accessKeyId: s3Config.S3_ACCESS_KEY_ID,
    secretAccessKey: s3Config.S3_SECRET_ACCESS_KEY,
  });
  await vi.waitFor(async () => (await bucket.bucketExists()) || bucket.createBucket(), { timeout: 60_000 });
});

describeStorageContract(() => createS3Storage(s3Config));

describe('S3 storage', () => {
  it('lists more objects than one response holds', async () => {
    const storage = createS3Storage(s3Config);
    const keys = await pMap(Array(1100).keys(), () => writeTestFile(storage), { concurrency: 8 });

    const entries = await listAllFiles(storage);

    expect(entries.map(({ key }) => key)).toEqual(expect.arrayContaining(keys));
  });

  it('rejects a write with a wrong secret', async () => {
    const storage = createS3Storage({ ...s3Config, S3_SECRET_ACCESS_KEY: 'wrong' });

    await expect(writeTestFile(storage)).rejects.toThrow('403');
  });

  it('serves the largest file from one process after its upload to another', async () => {
    const variables = { ...s3Config, STORAGE_DIRECTORY: undefined };
    const servers = await Promise.all([1, 2].map(() => startServerProcess(testServer.context.config, variables)));
    servers.forEach((server) => onTestFinished(server.stop));
    const { member } = await createOrganisation();
    const [firstClient, secondClient] = await Promise.all(servers.map((server) => createServerClient(server, member)));
    const content = randomBytes(MAX_FILE_BYTES);

    const { body } = await uploadFile(firstClient, 'large.bin', content).expect(201);

    expect(content.equals(await downloadFile(secondClient, body.documentId))).toBe(true);
  });
});

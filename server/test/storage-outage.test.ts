import { describe, expect, it, vi } from 'vitest';

import { StorageUnavailableError } from '../src/adapters/file-storage.ts';
import { createS3Storage } from '../src/adapters/s3-storage.ts';
import { queryRows } from '../src/database/connection.ts';
import { createContractInProcess } from './factories.ts';
import { runJobs, testServer } from './server.ts';

const S3_CONFIG = {
  S3_BUCKET_URL: 'https://s3.example.test/paraph',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key',
};

describe('a storage outage', () => {
  it.each([
    ['a network error', () => Promise.reject(new TypeError('fetch failed'))],
    ['status 503', async () => new Response('SlowDown', { status: 503 })],
  ])('is reported by S3 storage after %s', async (_name, respond) => {
    vi.spyOn(globalThis, 'fetch').mockImplementation(respond);

    await expect(createS3Storage(S3_CONFIG).openReadStream('key')).rejects.toThrow(StorageUnavailableError);
  });

  it('postpones text extraction without using up an attempt', async () => {
    await createContractInProcess();
    vi.spyOn(testServer.context.storage, 'openReadStream').mockRejectedValue(new StorageUnavailableError());

    await runJobs();

    const sql = "SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'extract-text'";
    expect(await queryRows(sql)).toEqual([{ attempts: 0 }]);
  });
});

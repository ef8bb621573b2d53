import { describe, expect, it, vi } from 'vitest';

import { testServer } from '../../../test/server.ts';
import { listAllFiles } from '../../../test/storage-contract.ts';
import { ApiError } from '../../errors.ts';
import { storeFile } from './store-file.ts';

async function isContentKeptAfter(error) {
  const { storage } = testServer.context;
  const commit = vi.fn().mockRejectedValue(error);
  await expect(storeFile(storage, { content: Buffer.from('content') }, commit)).rejects.toBe(error);
  return (await listAllFiles(storage)).some(({ key }) => key === commit.mock.lastCall[0].storageKey);
}

describe('storeFile', () => {
  it('deletes the content after a refusal', async () => {
    expect(await isContentKeptAfter(new ApiError('version_conflict', 'version is stale'))).toBe(false);
  });

  it('keeps the content when the outcome of the commit is unknown', async () => {
    expect(await isContentKeptAfter(new Error('Connection terminated unexpectedly'))).toBe(true);
  });
});

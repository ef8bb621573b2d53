import path from 'node:path';

import { expect, it } from 'vitest';

import { testServer } from '../../test/server.ts';
import { describeStorageContract, listAllFiles } from '../../test/storage-contract.ts';
import { createDiskStorage } from './disk-storage.ts';

function createStorage(directoryName) {
  return createDiskStorage(path.join(testServer.context.config.STORAGE_DIRECTORY, directoryName));
}

describeStorageContract(() => createStorage('contract'));

it('lists nothing before the root directory exists', async () => {
  expect(await listAllFiles(createStorage('missing'))).toEqual([]);
});

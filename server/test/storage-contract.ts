import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { subHours } from 'date-fns/subHours';
import { describe, expect, it, onTestFinished } from 'vitest';

export async function listAllFiles(storage) {
  return (await Readable.from(storage.listFiles()).toArray()).flat();
}

/** Stores a file until the end of the test and returns its key. */
export async function writeTestFile(storage, content = Buffer.from('content'), key = randomUUID()) {
  await storage.writeFile(key, content);
  onTestFinished(() => storage.deleteFile(key));
  return key;
}

/** Declares the tests that every `FileStorage` passes. */
export function describeStorageContract(getStorage) {
  const readContent = async (key) => buffer(await getStorage().openReadStream(key));

  describe('FileStorage contract', () => {
    it.each([1, 70_000, 20_000_000])('returns the %i bytes that were written', async (byteCount) => {
      const content = randomBytes(byteCount);

      const key = await writeTestFile(getStorage(), content);

      expect(content.equals(await readContent(key))).toBe(true);
    });

    it('writes only the viewed part of a larger buffer', async () => {
      const key = await writeTestFile(getStorage(), new Uint8Array([1, 2, 3, 4]).subarray(1, 3));

      expect([...(await readContent(key))]).toEqual([2, 3]);
    });

    it('keeps concurrent writes apart', async () => {
      const contents = Array.from({ length: 20 }, () => randomBytes(100));

      const keys = await Promise.all(contents.map((content) => writeTestFile(getStorage(), content)));

      expect(await Promise.all(keys.map(readContent))).toEqual(contents);
    });

    it('rejects a read of a missing key before it returns a stream', async () => {
      const key = randomUUID();

      await expect(getStorage().openReadStream(key)).rejects.toThrow(key);
    });

    it('deletes a file', async () => {
      const key = await writeTestFile(getStorage());

      await getStorage().deleteFile(key);

      await expect(getStorage().openReadStream(key)).rejects.toThrow(key);
    });

    it('ignores the deletion of a missing key', async () => {
      await expect(getStorage().deleteFile(randomUUID())).resolves.toBeUndefined();
    });

    it('lists a file once, with the time of its write', async () => {
      const key = await writeTestFile(getStorage());

      const entries = (await listAllFiles(getStorage())).filter((entry) => entry.key === key);

      expect(entries).toHaveLength(1);
      expect(entries[0].modifiedAt.getTime()).toBeGreaterThan(subHours(new Date(), 1).getTime());
    });
  });
}

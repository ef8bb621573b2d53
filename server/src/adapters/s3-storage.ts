import { Readable } from 'node:stream';

import { S3mini } from 's3mini';

import type { S3Config } from '../config.ts';
import { StorageUnavailableError, type FileStorage } from './file-storage.ts';

const LIST_PAGE_SIZE = 1000;

const sendS3Request: typeof fetch = async (url, options) => {
  const response = await fetch(url, options).catch((error: Error) => {
    throw new StorageUnavailableError(`the request to S3_BUCKET_URL failed: ${error.cause ?? error.message}`);
  });
  if (response.status >= 500) {
    await response.body?.cancel();
    throw new StorageUnavailableError(`S3_BUCKET_URL responded with status ${response.status}`);
  }
  return response;
};

/** Stores each file as one object at the top level of the bucket. */
export function createS3Storage(config: S3Config): FileStorage {
  const bucket = new S3mini({
    endpoint: config.S3_BUCKET_URL,
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    fetch: sendS3Request,
  });

  return {
    async writeFile(key, content) {
      // Not putAnyObject: S3 can fail a multipart upload with status 200, which s3mini reports as a success.
      const response = await bucket.putObject(key, content);
      await response.body?.cancel();
    },

    async openReadStream(key) {
      const response = await bucket.getObjectResponse(key);
      if (!response?.body) {
        throw new Error(`the S3 object ${key} does not exist`);
      }
      return Readable.fromWeb(response.body);
    },

    async deleteFile(key) {
      await bucket.deleteObject(key);
    },

    async *listFiles() {
      let continuationToken: string | undefined;
      do {
        const page = await bucket.listObjectsPaged('/', '', LIST_PAGE_SIZE, continuationToken);
        if (!page?.objects) {
          throw new Error('the bucket of S3_BUCKET_URL does not exist');
        }
        yield page.objects.map((object) => ({ key: object.Key, modifiedAt: object.LastModified }));
        continuationToken = page.nextContinuationToken;
      } while (continuationToken);
    },
  };
}

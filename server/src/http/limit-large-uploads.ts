import { stat } from 'node:fs/promises';

import pLimit from 'p-limit';

const LARGE_UPLOAD_BYTES = 8 * 1024 * 1024;
const MAX_CONCURRENT_LARGE_UPLOADS = 2;

const runLargeUpload = pLimit(MAX_CONCURRENT_LARGE_UPLOADS);

/** A handler reads its files into memory, so large uploads that arrive together wait on disk for their turn. */
export async function limitLargeUploads<Result>(filePaths: string[], handle: () => Promise<Result>): Promise<Result> {
  const statuses = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  const byteCount = statuses.reduce((sum, { size }) => sum + size, 0);
  return byteCount > LARGE_UPLOAD_BYTES ? runLargeUpload(handle) : handle();
}

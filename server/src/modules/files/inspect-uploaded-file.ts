import { readFile, stat } from 'node:fs/promises';

import { MAX_FILE_BYTES, MAX_IMAGE_PIXEL_COUNT, MAX_UNPACKED_FILE_BYTES } from '../../contract/limits.ts';
import { ApiError } from '../../errors.ts';
import { runFileTask } from './run-file-task.ts';
import { sanitizeFileName } from './sanitize-file-name.ts';
import type { NewFile } from './store-file.ts';

function validateByteCount(byteCount: number): void {
  if (byteCount === 0) {
    throw new ApiError('file_empty', 'file must have at least 1 byte, received 0');
  }
  if (byteCount > MAX_FILE_BYTES) {
    const message = `file must be at most ${MAX_FILE_BYTES} bytes, received ${byteCount}`;
    throw new ApiError('file_too_large', message, { maxFileBytes: MAX_FILE_BYTES });
  }
}

/**
 * Returns the input of `storeFile`, with the type detected from the content. Rejects an empty file and a file past
 * a limit. A damaged, password-protected or unsupported file is accepted, with `unavailableReason` set.
 */
export async function inspectUploadedFile(filePath: string, originalFileName: string): Promise<NewFile> {
  validateByteCount((await stat(filePath)).size);
  const fileName = sanitizeFileName(originalFileName);
  const { mimeType, pageCount, problem } = await runFileTask('inspectFile', { filePath, fileName });

  if (problem === 'image_too_large') {
    const message = `an image must have at most ${MAX_IMAGE_PIXEL_COUNT} pixels`;
    throw new ApiError(problem, message, { maxMegapixels: MAX_IMAGE_PIXEL_COUNT / 1_000_000 });
  }
  if (problem === 'unpacked_file_too_large') {
    const message = `an Office file must unpack to at most ${MAX_UNPACKED_FILE_BYTES} bytes`;
    throw new ApiError(problem, message, { maxUnpackedBytes: MAX_UNPACKED_FILE_BYTES });
  }
  const content = await readFile(filePath);
  return { content, source: 'upload', fileName, mimeType, pageCount, unavailableReason: problem };
}

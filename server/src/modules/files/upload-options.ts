import { MAX_FILE_BYTES } from '../../contract/limits.ts';
import { ApiError } from '../../errors.ts';
import type { MultipartOptions } from '../../http/multipart.ts';
import { textSchema } from '../../http/schemas.ts';

export const UPLOAD_MULTIPART_OPTIONS: MultipartOptions = {
  fieldName: 'file',
  maxFileCount: 1,
  maxFileBytes: MAX_FILE_BYTES,
  fileCountErrorCode: 'validation_failed',
  fileSizeErrorCode: 'file_too_large',
};

/** A text field carries the name, because React Native percent-encodes the name of a file part. */
export const fileNameSchema = textSchema.min(1).max(1000);

export function getUploadedFilePath([filePath]: string[]): string {
  if (!filePath) {
    throw new ApiError('validation_failed', 'file must have 1 part, received 0');
  }
  return filePath;
}

import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';

import { MAX_JSON_BODY_BYTES } from '../contract/limits.ts';
import { ApiError, type ErrorCode } from '../errors.ts';

const MAX_FIELD_COUNT = 20;
/** The allowance for the text fields and the part headers of one body. */
const MAX_OVERHEAD_BYTES = 3 * MAX_JSON_BODY_BYTES;

export interface MultipartOptions {
  fieldName: string;
  /** Marks the file part as optional in the OpenAPI document. */
  isOptional?: boolean;
  maxFileCount: number;
  maxFileBytes: number;
  fileCountErrorCode: ErrorCode;
  fileSizeErrorCode: ErrorCode;
}

/** multer reports an exceeded limit only after the whole body has arrived. */
function validateContentLength(request: Request, options: MultipartOptions): void {
  const { maxFileCount, maxFileBytes } = options;
  const contentLength = Number(request.get('Content-Length'));
  if (contentLength > maxFileCount * maxFileBytes + MAX_OVERHEAD_BYTES) {
    const message = `Content-Length ${contentLength} exceeds maxFileCount ${maxFileCount} times maxFileBytes ${maxFileBytes}`;
    throw new ApiError(options.fileSizeErrorCode, message, { maxFileBytes });
  }
}

/** Streams the file parts to temporary files and returns their paths. Text fields go to `request.body`. */
export async function receiveFiles(request: Request, response: Response, options: MultipartOptions): Promise<string[]> {
  validateContentLength(request, options);
  const middleware = multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: {
      files: options.maxFileCount,
      fileSize: options.maxFileBytes,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_JSON_BODY_BYTES,
    },
  }).array(options.fieldName);

  try {
    await promisify(middleware)(request, response);
  } catch (error) {
    throw convertMultipartError(error, options);
  }
  return Array.isArray(request.files) ? request.files.map((file) => file.path) : [];
}

export async function deleteTemporaryFiles(filePaths: string[]): Promise<void> {
  await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
}

function convertMultipartError(error: unknown, options: MultipartOptions): unknown {
  // A failed system call, such as a write to a full disk, is a server fault.
  if (!(error instanceof Error) || 'syscall' in error) {
    return error;
  }
  const { fieldName, maxFileCount, maxFileBytes } = options;
  const multerCode = error instanceof multer.MulterError ? error.code : undefined;

  if (multerCode === 'LIMIT_FILE_COUNT') {
    const message = `${fieldName} must have at most ${maxFileCount} parts`;
    return new ApiError(options.fileCountErrorCode, message, { maxFileCount });
  }
  if (multerCode === 'LIMIT_FILE_SIZE') {
    const message = `each part of ${fieldName} must be at most ${maxFileBytes} bytes`;
    return new ApiError(options.fileSizeErrorCode, message, { maxFileBytes });
  }
  return new ApiError('malformed_request', `the multipart body is invalid: ${error.message}`);
}

import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { MAX_USER_CSV_BYTES } from '../../../contract/admin-input.ts';
import { CSV_ENCODINGS } from '../../../contract/csv-encodings.ts';
import { defineRoute } from '../../../http/define-route.ts';
import type { MultipartOptions } from '../../../http/multipart.ts';
import { getUploadedFilePath } from '../../files/upload-options.ts';
import { runConfigurationTransaction } from '../write-routes.ts';
import { importUsers } from './import-users.ts';
import { planUserImport } from './plan-user-import.ts';
import { importPreviewSchema } from './schemas.ts';

const CSV_MULTIPART_OPTIONS: MultipartOptions = {
  fieldName: 'file',
  maxFileCount: 1,
  maxFileBytes: MAX_USER_CSV_BYTES,
  fileCountErrorCode: 'validation_failed',
  fileSizeErrorCode: 'csv_too_large',
};

const csvFormSchema = z.object({ encoding: z.enum(CSV_ENCODINGS).default('utf-8') });

export const userImportRoutes = [
  defineRoute({
    operationId: 'previewUserImport',
    summary: 'Returns the changes that a CSV file of users would make, or its problems',
    method: 'post',
    path: '/admin/user-import/preview',
    access: 'administrator',
    multipart: CSV_MULTIPART_OPTIONS,
    body: csvFormSchema,
    response: importPreviewSchema,
    async handle({ user, body, filePaths }) {
      const content = await readFile(getUploadedFilePath(filePaths));
      return (await planUserImport(user, { ...body, content })).preview;
    },
  }),

  defineRoute({
    operationId: 'importUsers',
    summary: 'Applies all previewed changes of a CSV file of users, or none',
    method: 'post',
    path: '/admin/user-import',
    access: 'administrator',
    multipart: CSV_MULTIPART_OPTIONS,
    body: csvFormSchema.extend({ checksum: z.string().meta({ description: 'From the preview' }) }),
    response: z.object({ createdCount: z.int(), updatedCount: z.int() }),
    async handle({ user, body, filePaths, idempotencyKey }) {
      const content = await readFile(getUploadedFilePath(filePaths));
      return runConfigurationTransaction(user, idempotencyKey, (transaction) =>
        importUsers(user, { ...body, content }, transaction),
      );
    },
  }),
];

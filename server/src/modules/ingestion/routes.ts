import { z } from 'zod';

import { canReadFolder } from '../../access/folder-access.ts';
import { MAX_PAGE_BYTES, MAX_SCAN_PAGE_COUNT } from '../../contract/limits.ts';
import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { storeFile } from '../files/store-file.ts';
import { createDocument } from './create-document.ts';
import { createScanFile } from './create-scan-file.ts';
import { documentFormSchema, resolveDocumentForm } from './document-form.ts';

const createdDocumentSchema = z
  .object({
    documentId: z.uuid(),
    displayId: z.string(),
    version: z.int(),
    folderName: z.string().nullable().meta({ description: 'Null when the owner cannot read the selected folder' }),
  })
  .meta({ id: 'CreatedDocument' });

export const ingestionRoutes = [
  defineRoute({
    operationId: 'scanDocument',
    summary: 'Combines JPEG pages into a PDF, files it by rule and starts its workflow',
    method: 'post',
    path: '/documents/scan',
    access: 'user',
    multipart: {
      fieldName: 'pages',
      maxFileCount: MAX_SCAN_PAGE_COUNT,
      maxFileBytes: MAX_PAGE_BYTES,
      fileCountErrorCode: 'too_many_pages',
      fileSizeErrorCode: 'page_too_large',
    },
    body: documentFormSchema,
    status: 201,
    response: createdDocumentSchema,
    async handle({ user, body, filePaths, idempotencyKey, context }) {
      const form = await resolveDocumentForm(user, body);
      const scanFile = await createScanFile(form.title, filePaths);

      return storeFile(context.storage, scanFile, (file) =>
        runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
          const { id, displayId, version, folder } = await createDocument(user, { ...form, file }, transaction);
          return { documentId: id, displayId, version, folderName: canReadFolder(user, folder) ? folder.name : null };
        }),
      );
    },
  }),
];

import { z } from 'zod';

import { canReadFolder } from '../../access/folder-access.ts';
import { MAX_PAGE_BYTES, MAX_SCAN_PAGE_COUNT } from '../../contract/limits.ts';
import { defineRoute } from '../../http/define-route.ts';
import type { User } from '../../models/user.ts';
import type { ServerContext } from '../../services.ts';
import { inspectUploadedFile } from '../files/inspect-uploaded-file.ts';
import { storeFileOnce, type NewFile } from '../files/store-file.ts';
import { fileNameSchema, getUploadedFilePath, UPLOAD_MULTIPART_OPTIONS } from '../files/upload-options.ts';
import { createDocument } from './create-document.ts';
import { createScanFile } from './create-scan-file.ts';
import { documentFormSchema, resolveDocumentForm } from './document-form.ts';
import { pageCornersSchema } from './page-corners.ts';

const createdDocumentSchema = z
  .object({
    documentId: z.uuid(),
    displayId: z.string(),
    version: z.int(),
    folderName: z.string().nullable().meta({ description: 'Null when the owner cannot read the selected folder' }),
  })
  .meta({ id: 'CreatedDocument' });

interface IngestionRequest {
  user: User;
  body: z.infer<typeof documentFormSchema>;
  idempotencyKey: string | undefined;
  context: ServerContext;
}

/** Validates the form before the file work, for a quick refusal, and again in the transaction that follows it. */
function ingestDocument(
  { user, body, idempotencyKey, context }: IngestionRequest,
  createFile: (title: string) => Promise<NewFile>,
): Promise<z.infer<typeof createdDocumentSchema>> {
  return storeFileOnce(
    { user, idempotencyKey, storage: context.storage },
    async () => createFile((await resolveDocumentForm(user, body)).title),
    async (file, transaction) => {
      const form = await resolveDocumentForm(user, body, transaction);
      const { id, displayId, version, folder } = await createDocument(user, { ...form, file }, transaction);
      return { documentId: id, displayId, version, folderName: canReadFolder(user, folder) ? folder.name : null };
    },
  );
}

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
    body: documentFormSchema.extend({ pageCorners: pageCornersSchema.optional() }),
    status: 201,
    response: createdDocumentSchema,
    handle: (input) => ingestDocument(input, (title) => createScanFile(title, input.filePaths, input.body.pageCorners)),
  }),

  defineRoute({
    operationId: 'uploadDocument',
    summary: 'Stores a file unchanged, files it by rule and starts its workflow',
    method: 'post',
    path: '/documents/upload',
    access: 'user',
    multipart: UPLOAD_MULTIPART_OPTIONS,
    body: documentFormSchema.extend({ fileName: fileNameSchema }),
    status: 201,
    response: createdDocumentSchema,
    handle: (input) =>
      ingestDocument(input, () => inspectUploadedFile(getUploadedFilePath(input.filePaths), input.body.fileName)),
  }),
];

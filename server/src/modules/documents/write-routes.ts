import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { idParamsSchema, textSchema } from '../../http/schemas.ts';
import type { User } from '../../models/user.ts';
import { inspectUploadedFile } from '../files/inspect-uploaded-file.ts';
import { storeFileOnce } from '../files/store-file.ts';
import { fileNameSchema, getUploadedFilePath, UPLOAD_MULTIPART_OPTIONS } from '../files/upload-options.ts';
import { archiveDocument, restoreDocument } from './archive-document.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { moveDocument } from './move-document.ts';
import { replaceMainFile } from './replace-main-file.ts';
import { documentEditsSchema, documentWriteResultSchema, versionedBodySchema, versionedFormSchema } from './schemas.ts';
import type { DocumentWriteResult } from './schemas.ts';
import { submitDocument } from './submit-document.ts';
import { updateDocument } from './update-document.ts';
import { withdrawDocument } from './withdraw-document.ts';

type StatusOperation = (user: User, input: VersionedInput, transaction: Transaction) => Promise<DocumentWriteResult>;

function defineStatusRoute(action: string, changeStatus: StatusOperation, summary: string) {
  return defineRoute({
    operationId: `${action}Document`,
    summary,
    method: 'post',
    path: `/documents/:id/${action}`,
    access: 'user',
    params: idParamsSchema,
    body: versionedBodySchema,
    response: documentWriteResultSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        changeStatus(user, { ...body, documentId: params.id }, transaction),
      ),
  });
}

export const documentWriteRoutes = [
  defineRoute({
    operationId: 'updateDocument',
    summary: "Changes the title, fields or a draft's type",
    method: 'patch',
    path: '/documents/:id',
    access: 'user',
    params: idParamsSchema,
    body: versionedBodySchema.extend({ ...documentEditsSchema.shape, type: textSchema.min(1).max(100).optional() }),
    response: documentWriteResultSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        updateDocument(user, { ...body, documentId: params.id }, transaction),
      ),
  }),

  defineRoute({
    operationId: 'moveDocument',
    summary: 'Moves a document to another folder',
    method: 'post',
    path: '/documents/:id/move',
    access: 'user',
    params: idParamsSchema,
    body: versionedBodySchema.extend({ folderId: z.uuid() }),
    response: documentWriteResultSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        moveDocument(user, { ...body, documentId: params.id }, transaction),
      ),
  }),

  defineRoute({
    operationId: 'replaceDocumentFile',
    summary: 'Replaces the main file',
    method: 'post',
    path: '/documents/:id/file',
    access: 'user',
    params: idParamsSchema,
    multipart: UPLOAD_MULTIPART_OPTIONS,
    body: versionedFormSchema.extend({ fileName: fileNameSchema }),
    response: documentWriteResultSchema,
    handle: ({ user, params, body: { version, fileName }, filePaths, idempotencyKey, context: { storage } }) =>
      storeFileOnce(
        { user, idempotencyKey, storage },
        () => inspectUploadedFile(getUploadedFilePath(filePaths), fileName),
        (file, transaction) => replaceMainFile(user, { documentId: params.id, version, file }, transaction),
      ),
  }),

  defineStatusRoute('withdraw', withdrawDocument, 'Stops the workflow and makes the document a draft'),
  defineStatusRoute('submit', submitDocument, 'Starts the workflow of a draft or rejected document'),
  defineStatusRoute('archive', archiveDocument, 'Archives a draft, approved or rejected document'),
  defineStatusRoute('restore', restoreDocument, 'Returns an archived document to its earlier status'),
];

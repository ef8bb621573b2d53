import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';
import { Op } from 'sequelize';
import { z } from 'zod';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { ApiError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { buildPage, createPageSchema, decodeCursor, pageQuerySchema, type PageQuery } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { FilePage } from '../../models/file-page.ts';
import type { User } from '../../models/user.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { findFileFormat } from '../files/file-formats.ts';
import { getDownloadContent, getFilePreview, getPageThumbnail, type StoredContent } from '../files/file-previews.ts';
import { getReadableDocument } from './get-readable-document.ts';

const BINARY_MIME_TYPE = 'application/octet-stream';

const fileParamsSchema = idParamsSchema.extend({ fileId: z.uuid() });
const filePageSchema = z.object({ pageNumber: z.int(), text: z.string() }).meta({ id: 'FilePage' });

/** Returns the file with `fileId`, or the current main file. */
async function getReadableFile(user: User, documentId: string, fileId: string | undefined) {
  const { displayId } = await getReadableDocument(user, documentId);
  const selection = fileId ? { id: fileId } : { kind: 'main', replacedAt: null };
  const file = await DocumentFile.findOne({ where: { documentId, ...selection } });
  if (!file) {
    throw new ApiError('not_found', `document ${documentId} has no file ${fileId ?? 'of kind main'}`);
  }
  return { file, displayId };
}

/** The app downloads a preview once, to show it or to keep it offline, and then opens its copy without a request. */
function recordFileDownload(
  user: User,
  action: 'downloaded' | 'preview_downloaded',
  displayId: string,
  file: DocumentFile,
) {
  return recordAuditEvent(user, {
    category: 'download',
    action,
    documentDisplayId: displayId,
    details: { fileId: file.id },
  });
}

/** Only the supported formats keep their type. None of them is HTML or SVG, so a browser never runs an upload. */
async function sendStoredContent(
  response: Response,
  storage: FileStorage,
  { storageKey, byteCount, mimeType }: StoredContent,
  fileName?: string,
): Promise<void> {
  const content = await storage.openReadStream(storageKey);
  response.attachment(fileName);
  response.setHeader('Content-Length', byteCount);
  response.setHeader('Content-Type', findFileFormat(mimeType) ? mimeType : BINARY_MIME_TYPE);
  response.setHeader('Content-Security-Policy', "sandbox; default-src 'none'");
  await pipeline(content, response);
}

async function listFilePages(file: DocumentFile, { cursor, limit }: PageQuery) {
  const pages = await FilePage.findAll({
    attributes: ['pageNumber', 'text'],
    where: { fileId: file.id, pageNumber: { [Op.gt]: cursor ? decodeCursor(cursor, z.int32()) : 0 } },
    order: ['pageNumber'],
    limit: limit + 1,
  });
  return buildPage(pages, limit, ({ pageNumber }) => pageNumber);
}

export const documentFileRoutes = [
  defineRoute({
    operationId: 'downloadDocumentFile',
    summary: 'Downloads the main file, or the file with fileId',
    method: 'get',
    path: '/documents/:id/file',
    access: 'user',
    params: idParamsSchema,
    query: z.object({
      fileId: z.uuid().optional(),
      original: z
        .enum(['true', 'false'])
        .optional()
        .meta({ description: 'true returns a scan without its text layer: the content that sha256 describes' }),
    }),
    rawContentType: BINARY_MIME_TYPE,
    async handle({ user, params, query, context, response }) {
      const { file, displayId } = await getReadableFile(user, params.id, query.fileId);
      const content = query.original === 'true' ? file : getDownloadContent(file);
      await recordFileDownload(user, 'downloaded', displayId, file);
      await sendStoredContent(response, context.storage, content, file.fileName);
    },
  }),

  defineRoute({
    operationId: 'getFilePreview',
    summary: 'Returns a PDF when previewKind is pdf, and a JPEG when it is image',
    method: 'get',
    path: '/documents/:id/files/:fileId/preview',
    access: 'user',
    params: fileParamsSchema,
    rawContentType: BINARY_MIME_TYPE,
    async handle({ user, params, context, response }) {
      const { file, displayId } = await getReadableFile(user, params.id, params.fileId);
      const preview = await getFilePreview(context.storage, file);
      await recordFileDownload(user, 'preview_downloaded', displayId, file);
      await sendStoredContent(response, context.storage, preview);
    },
  }),

  defineRoute({
    operationId: 'getPageThumbnail',
    summary: 'Returns a small image of one page',
    method: 'get',
    path: '/documents/:id/files/:fileId/pages/:pageNumber/thumbnail',
    access: 'user',
    params: fileParamsSchema.extend({ pageNumber: z.coerce.number().int().min(1) }),
    rawContentType: 'image/jpeg',
    async handle({ user, params, context, response }) {
      const { file } = await getReadableFile(user, params.id, params.fileId);
      const thumbnail = await getPageThumbnail(context.storage, file, params.pageNumber);
      response.type('image/jpeg').send(thumbnail);
    },
  }),

  defineRoute({
    operationId: 'listFilePages',
    summary: 'Lists the extracted text of a file, page by page',
    method: 'get',
    path: '/documents/:id/files/:fileId/pages',
    access: 'user',
    params: fileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(filePageSchema),
    async handle({ user, params, query }) {
      const { file, displayId } = await getReadableFile(user, params.id, params.fileId);
      const page = await listFilePages(file, query);
      await recordFileDownload(user, 'preview_downloaded', displayId, file);
      return page;
    },
  }),
];

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getDocumentDetail } from './get-document-detail.ts';
import { documentListQuerySchema, listDocuments } from './list-documents.ts';
import { documentDetailSchema, documentSchema } from './schemas.ts';
import { documentWriteRoutes } from './write-routes.ts';

export const documentRoutes = [
  defineRoute({
    operationId: 'listDocuments',
    summary: 'Lists readable documents',
    method: 'get',
    path: '/documents',
    access: 'user',
    query: documentListQuerySchema,
    response: createPageSchema(documentSchema),
    handle: ({ user, query }) => listDocuments(user, query),
  }),

  defineRoute({
    operationId: 'getDocument',
    summary: 'Returns a document with its files, timeline and allowed actions',
    method: 'get',
    path: '/documents/:id',
    access: 'user',
    params: idParamsSchema,
    response: documentDetailSchema,
    async handle({ user, params }) {
      const document = await getDocumentDetail(user, params.id);
      await recordAuditEvent(user, { category: 'view', action: 'viewed', documentDisplayId: document.displayId });
      return document;
    },
  }),

  ...documentWriteRoutes,
];

import { z } from 'zod';

import { MAX_PAGE_SIZE } from '../../contract/limits.ts';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getDocumentDetail } from '../documents/get-document-detail.ts';
import { documentDetailSchema } from '../documents/schemas.ts';
import { listDocumentRevisions } from './list-document-revisions.ts';

const documentRevisionSchema = z
  .object({ id: z.uuid(), version: z.int(), commentCount: z.int() })
  .meta({ id: 'DocumentRevision' });

export const offlineRoutes = [
  defineRoute({
    operationId: 'prefetchDocument',
    summary: 'Returns a document for storage on a phone. The audit log records a prefetch instead of a view',
    method: 'get',
    path: '/offline/documents/:id',
    access: 'user',
    params: idParamsSchema,
    response: documentDetailSchema,
    async handle({ user, params }) {
      const document = await getDocumentDetail(user, params.id);
      const documentDisplayId = document.displayId;
      await recordAuditEvent(user, { category: 'download', action: 'prefetched', documentDisplayId });
      return document;
    },
  }),

  defineRoute({
    operationId: 'revalidateDocuments',
    summary: 'Returns the version and comment count of those documents that the user can still read',
    method: 'post',
    path: '/offline/revalidate',
    access: 'user',
    body: z.object({ documentIds: z.array(z.uuid()).max(MAX_PAGE_SIZE) }),
    response: z.object({ items: z.array(documentRevisionSchema) }),
    handle: async ({ user, body }) => ({ items: await listDocumentRevisions(user, body.documentIds) }),
  }),
];

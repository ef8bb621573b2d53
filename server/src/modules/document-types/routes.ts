import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { DocumentType } from '../../models/document-type.ts';
import { documentTypeSchema } from './schemas.ts';

export const documentTypeRoutes = [
  defineRoute({
    operationId: 'listDocumentTypes',
    summary: 'Lists all document types with their fields, in one page',
    method: 'get',
    path: '/document-types',
    access: 'user',
    response: createPageSchema(documentTypeSchema),
    async handle({ user }) {
      const rows = await DocumentType.findAll({ where: { environmentId: user.environmentId }, order: ['name'] });
      return { items: rows.map(({ key, name, fields }) => ({ key, name, fields })), nextCursor: null };
    },
  }),
];

import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { Department } from '../../models/department.ts';
import { searchQuerySchema, searchResultSchema } from './schemas.ts';
import { searchDocuments } from './search-documents.ts';

export const searchRoutes = [
  defineRoute({
    operationId: 'searchDocuments',
    summary: 'Searches readable documents: exact identifiers, then field matches, then text matches, each newest first',
    method: 'get',
    path: '/search',
    access: 'user',
    query: searchQuerySchema,
    response: createPageSchema(searchResultSchema),
    handle: ({ user, query }) => searchDocuments(user, query),
  }),

  defineRoute({
    operationId: 'listDepartmentOptions',
    summary: 'Lists the departments that a search can select, in one page',
    method: 'get',
    path: '/departments',
    access: 'user',
    response: createPageSchema(z.object({ id: z.uuid(), name: z.string() }).meta({ id: 'DepartmentOption' })),
    async handle({ user }) {
      const rows = await Department.findAll({ where: { environmentId: user.environmentId }, order: ['name'] });
      return { items: rows.map(({ id, name }) => ({ id, name })), nextCursor: null };
    },
  }),
];

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { listFolders } from './list-folders.ts';
import { folderSchema } from './schemas.ts';

export const folderRoutes = [
  defineRoute({
    operationId: 'listFolders',
    summary: 'Lists the whole readable folder tree with document counts, in one page',
    method: 'get',
    path: '/folders',
    access: 'user',
    response: createPageSchema(folderSchema),
    handle: async ({ user }) => ({ items: await listFolders(user), nextCursor: null }),
  }),
];

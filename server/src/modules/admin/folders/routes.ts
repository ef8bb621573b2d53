import { z } from 'zod';

import { defineRoute } from '../../../http/define-route.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { Folder } from '../../../models/folder.ts';
import { versionShape } from '../schemas.ts';
import { defineCreateRoute, defineDeleteRoute, defineUpdateRoute } from '../write-routes.ts';
import { deleteFolder } from './delete-folder.ts';
import { accessChangeSchema, accessPreviewInputSchema, previewFolderAccess } from './preview-folder-access.ts';
import { createFolder, updateFolder } from './save-folder.ts';
import { adminFolderSchema, folderInputSchema } from './schemas.ts';

export const folderRoutes = [
  defineRoute({
    operationId: 'listAdminFolders',
    summary: 'Lists all folders with their access lists, in one page',
    method: 'get',
    path: '/admin/folders',
    access: 'administrator',
    response: createPageSchema(adminFolderSchema),
    async handle({ user: { environmentId } }) {
      const attributes = Object.keys(adminFolderSchema.shape);
      const items = await Folder.findAll({ attributes, where: { environmentId }, order: ['name'], raw: true });
      return { items, nextCursor: null };
    },
  }),

  defineRoute({
    operationId: 'previewFolderAccess',
    summary: 'Lists who would gain or lose access to a folder. It changes nothing.',
    method: 'post',
    path: '/admin/folders/access-preview',
    access: 'administrator',
    body: accessPreviewInputSchema,
    response: z.object({ changes: z.array(accessChangeSchema) }),
    handle: async ({ user, body }) => ({ changes: await previewFolderAccess(user, body) }),
  }),

  defineCreateRoute({
    operationId: 'createFolder',
    summary: 'Creates a folder',
    path: '/admin/folders',
    body: folderInputSchema,
    operation: createFolder,
  }),

  defineUpdateRoute({
    operationId: 'updateFolder',
    summary: "Sets a folder's name, parent and access lists",
    path: '/admin/folders/:id',
    body: folderInputSchema.extend(versionShape),
    operation: updateFolder,
  }),

  defineDeleteRoute({
    operationId: 'deleteFolder',
    summary: 'Deletes an empty folder that nothing uses',
    path: '/admin/folders/:id',
    operation: deleteFolder,
  }),
];

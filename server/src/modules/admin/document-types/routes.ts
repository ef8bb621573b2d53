import { z } from 'zod';

import { defineRoute } from '../../../http/define-route.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { keySchema, versionShape } from '../schemas.ts';
import { defineCreateRoute, defineDeleteRoute, defineUpdateRoute } from '../write-routes.ts';
import { deleteDocumentType } from './delete-document-type.ts';
import { listDocumentTypes } from './list-document-types.ts';
import { createDocumentType, updateDocumentType } from './save-document-type.ts';
import { saveFolderRules } from './save-folder-rules.ts';
import { saveWorkflow } from './save-workflow.ts';
import { adminDocumentTypeSchema, documentTypeInputSchema, rulesSchema, stagesSchema } from './schemas.ts';
import { ruleTestInputSchema, ruleTestResultSchema, testFolderRules } from './test-folder-rules.ts';

export const documentTypeRoutes = [
  defineRoute({
    operationId: 'listAdminDocumentTypes',
    summary: 'Lists all document types with their fields, folder rules and current workflow, in one page',
    method: 'get',
    path: '/admin/document-types',
    access: 'administrator',
    response: createPageSchema(adminDocumentTypeSchema),
    handle: async ({ user }) => ({ items: await listDocumentTypes(user.environmentId), nextCursor: null }),
  }),

  defineCreateRoute({
    operationId: 'createDocumentType',
    summary: 'Creates a document type. Its key never changes.',
    path: '/admin/document-types',
    body: documentTypeInputSchema.extend({ key: keySchema }),
    operation: createDocumentType,
  }),

  defineUpdateRoute({
    operationId: 'updateDocumentType',
    summary: "Sets a document type's name, default folder and fields",
    path: '/admin/document-types/:id',
    body: documentTypeInputSchema.extend(versionShape),
    operation: updateDocumentType,
  }),

  defineDeleteRoute({
    operationId: 'deleteDocumentType',
    summary: 'Deletes a document type that has no documents, with its folder rules and workflow',
    path: '/admin/document-types/:id',
    operation: deleteDocumentType,
  }),

  defineUpdateRoute({
    operationId: 'saveFolderRules',
    summary: "Replaces a document type's folder rules",
    path: '/admin/document-types/:id/rules',
    body: z.object({ rules: rulesSchema, ...versionShape }),
    operation: saveFolderRules,
  }),

  defineRoute({
    operationId: 'testFolderRules',
    summary: 'Explains which of the given rules matches sample values. It changes nothing.',
    method: 'post',
    path: '/admin/document-types/:id/rules/test',
    access: 'administrator',
    params: idParamsSchema,
    body: ruleTestInputSchema,
    response: ruleTestResultSchema,
    handle: ({ user, params, body }) => testFolderRules(user, params.id, body),
  }),

  defineUpdateRoute({
    operationId: 'saveWorkflow',
    summary: "Saves a new revision of a document type's workflow",
    path: '/admin/document-types/:id/workflow',
    body: z.object({ stages: stagesSchema, ...versionShape }),
    operation: saveWorkflow,
  }),
];

import { z } from 'zod';

import { defineRoute } from '../../../http/define-route.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { AiAction } from '../../../models/ai-action.ts';
import { versionShape } from '../schemas.ts';
import { deleteRecord, getRecordAtVersion } from '../versioned-records.ts';
import { defineCreateRoute, defineDeleteRoute, defineUpdateRoute } from '../write-routes.ts';
import { aiActionInputSchema, createAiAction, updateAiAction } from './save-ai-action.ts';

const adminAiActionSchema = aiActionInputSchema.extend({ id: z.uuid(), ...versionShape }).meta({ id: 'AdminAiAction' });

export const aiActionRoutes = [
  defineRoute({
    operationId: 'listAdminAiActions',
    summary: 'Lists all AI actions, in one page',
    method: 'get',
    path: '/admin/ai-actions',
    access: 'administrator',
    response: createPageSchema(adminAiActionSchema),
    async handle({ user: { environmentId } }) {
      const attributes = Object.keys(adminAiActionSchema.shape);
      const items = await AiAction.findAll({ attributes, where: { environmentId }, order: ['name'], raw: true });
      return { items, nextCursor: null };
    },
  }),

  defineCreateRoute({
    operationId: 'createAiAction',
    summary: 'Creates an AI action',
    path: '/admin/ai-actions',
    body: aiActionInputSchema,
    operation: createAiAction,
  }),

  defineUpdateRoute({
    operationId: 'updateAiAction',
    summary: 'Changes an AI action',
    path: '/admin/ai-actions/:id',
    body: aiActionInputSchema.extend(versionShape),
    operation: updateAiAction,
  }),

  defineDeleteRoute({
    operationId: 'deleteAiAction',
    summary: 'Deletes an AI action',
    path: '/admin/ai-actions/:id',
    async operation(administrator, reference, transaction) {
      const aiAction = await getRecordAtVersion(AiAction, administrator, reference, transaction);
      await deleteRecord(administrator, aiAction, 'ai_action_deleted', transaction);
    },
  }),
];

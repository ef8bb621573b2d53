import type { Transaction } from 'sequelize';

import { AiAction } from '../../src/models/ai-action.ts';

const DEMO_AI_ACTIONS = [
  { name: 'Extract fields', engine: 'field_extraction', outputMode: 'metadata' },
  { name: 'Clean up text', engine: 'text_cleanup', outputMode: 'text' },
  { name: 'Clean copy', engine: 'text_cleanup', outputMode: 'new_document' },
  // The app lists this action only when a model is configured.
  {
    name: 'List obligations',
    engine: 'language_model',
    outputMode: 'text',
    promptTemplate: 'List the obligations and deadlines of each party to {{title}}. Write in {{language}}.',
  },
] as const;

export async function seedAiActions(environmentId: string, transaction: Transaction): Promise<void> {
  const allowedRoles = ['member', 'legal', 'finance', 'director'];
  const actions = DEMO_AI_ACTIONS.map((action) => ({ ...action, environmentId, allowedRoles }));
  await AiAction.bulkCreate(actions, { transaction });
}

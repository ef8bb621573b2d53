import type { Transaction } from 'sequelize';
import { z } from 'zod';

import {
  AI_ENGINES,
  AI_OUTPUT_MODES,
  MAX_PROMPT_TEMPLATE_LENGTH,
  OUTPUT_MODES_BY_ENGINE,
} from '../../../contract/ai-action-options.ts';
import { ApiError } from '../../../errors.ts';
import { textSchema } from '../../../http/schemas.ts';
import { AiAction } from '../../../models/ai-action.ts';
import type { User } from '../../../models/user.ts';
import { assertReferencesExist, assertUnique } from '../input-checks.ts';
import { nameSchema, roleKeysSchema, type RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';

export const aiActionInputSchema = z.object({
  name: nameSchema,
  allowedRoles: roleKeysSchema,
  engine: z.enum(AI_ENGINES),
  promptTemplate: textSchema.max(MAX_PROMPT_TEMPLATE_LENGTH),
  outputMode: z.enum(AI_OUTPUT_MODES),
});

type AiActionInput = z.infer<typeof aiActionInputSchema>;

function assertEngineSettingsValid({ engine, outputMode, promptTemplate }: AiAction): void {
  const outputModes = OUTPUT_MODES_BY_ENGINE[engine];
  if (!outputModes.includes(outputMode)) {
    const message = `outputMode of engine ${engine} must be one of ${outputModes.join(', ')}, received ${outputMode}`;
    throw new ApiError('validation_failed', message);
  }
  if (engine === 'language_model' && !promptTemplate) {
    throw new ApiError('validation_failed', 'promptTemplate must not be empty for engine language_model');
  }
}

async function saveAiAction(administrator: User, aiAction: AiAction, transaction: Transaction) {
  const { environmentId, name, allowedRoles: roles } = aiAction;
  assertEngineSettingsValid(aiAction);
  assertUnique(aiAction, 'name', await AiAction.findAll({ where: { environmentId }, transaction }));
  await assertReferencesExist(environmentId, { roles }, transaction);
  if (aiAction.engine !== 'language_model') {
    aiAction.promptTemplate = '';
  }

  const action = aiAction.isNewRecord ? 'ai_action_created' : 'ai_action_updated';
  return saveRecord(administrator, aiAction, { action, details: { name, roles } }, transaction);
}

export function createAiAction(administrator: User, input: AiActionInput, transaction: Transaction) {
  const aiAction = AiAction.build({ ...input, environmentId: administrator.environmentId });
  return saveAiAction(administrator, aiAction, transaction);
}

export async function updateAiAction(
  administrator: User,
  { id, version, ...attributes }: AiActionInput & RecordReference,
  transaction: Transaction,
) {
  const aiAction = await getRecordAtVersion(AiAction, administrator, { id, version }, transaction);
  return saveAiAction(administrator, aiAction.set(attributes), transaction);
}

import { Op, type Transaction } from 'sequelize';

import { canWriteFolder } from '../../access/folder-access.ts';
import { getAllowedActions } from '../../access/get-allowed-actions.ts';
import type { LanguageModel } from '../../adapters/language-model.ts';
import type { FieldDefinition } from '../../contract/field-values.ts';
import { ApiError } from '../../errors.ts';
import { AiAction } from '../../models/ai-action.ts';
import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { findActionableTask } from '../workflows/open-tasks.ts';
import { findExtractor } from './fields/extract-fields.ts';

export interface RunScope {
  user: User;
  /** A document that `user` reads, with `folder` loaded. */
  document: Document;
  languageModel: LanguageModel | undefined;
}

async function findEditableFields({ user, document }: RunScope, transaction: Transaction): Promise<FieldDefinition[]> {
  const task = await findActionableTask(user, document, transaction);
  const allowedActions = getAllowedActions({ user, document, isAssignee: task !== undefined });
  const { fields } = await getDocumentType(user.environmentId, document.type, transaction);
  return fields.filter((field) => allowedActions.includes(field.editableAfterApproval ? 'edit' : 'edit_content'));
}

function canRunAction({ engine, outputMode }: AiAction, scope: RunScope, editableFields: FieldDefinition[]): boolean {
  if (engine === 'language_model' && !scope.languageModel) {
    return false;
  }
  if (outputMode === 'metadata') {
    return editableFields.some((field) => engine === 'language_model' || findExtractor(field));
  }
  return outputMode === 'text' || canWriteFolder(scope.user, scope.document.folder);
}

/** Returns the actions of the user's roles whose engine is available and whose output the user may save. */
export async function findRunnableActions(scope: RunScope, transaction: Transaction): Promise<AiAction[]> {
  const { environmentId, roles } = scope.user;
  const where = { environmentId, allowedRoles: { [Op.overlap]: roles } };
  const actions = await AiAction.findAll({ where, order: ['name'], transaction });
  const editableFields = await findEditableFields(scope, transaction);
  return actions.filter((action) => canRunAction(action, scope, editableFields));
}

export async function getRunnableAction(
  scope: RunScope,
  actionId: string | null,
  transaction: Transaction,
): Promise<AiAction> {
  const action = (await findRunnableActions(scope, transaction)).find(({ id }) => id === actionId);
  if (!action) {
    const message = `user ${scope.user.id} cannot run action ${actionId} on document ${scope.document.id}`;
    throw new ApiError('ai_action_unavailable', message);
  }
  return action;
}

import type { Transaction } from 'sequelize';

import { assertActionAllowed, type ActionContext, type DocumentAction } from '../../access/get-allowed-actions.ts';
import type { User } from '../../models/user.ts';
import { findActionableTask } from '../workflows/open-tasks.ts';
import { lockDocument, type VersionedInput } from './get-readable-document.ts';

/** Locks the document, then checks `action` with the rules that produce `allowedActions`. */
export async function lockDocumentForAction(
  user: User,
  input: VersionedInput,
  action: DocumentAction,
  transaction: Transaction,
): Promise<ActionContext> {
  const document = await lockDocument(user, input, transaction);
  const task = await findActionableTask(user, document, transaction);
  const context = { user, document, isAssignee: task !== undefined };
  assertActionAllowed(context, action);
  return context;
}

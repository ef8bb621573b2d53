import type { Transaction } from 'sequelize';

import type { User } from '../../models/user.ts';
import { saveDocumentVersion } from '../documents/save-document-version.ts';
import type { DocumentWriteResult } from '../documents/schemas.ts';
import { endWorkflow } from '../workflows/stage-transitions.ts';
import { lockOpenTask, type TaskActionInput } from './lock-open-task.ts';

export async function rejectTask(
  user: User,
  input: TaskActionInput & { reason: string },
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document, task } = await lockOpenTask(user, input, transaction);
  await task.update({ state: 'rejected', completedAt: new Date(), reason: input.reason }, { transaction });
  await endWorkflow(document, 'rejected', transaction);

  const { stageId, onBehalfOfId, reason } = task;
  return saveDocumentVersion(user, document, { action: 'rejected', stageId, onBehalfOfId, note: reason }, transaction);
}

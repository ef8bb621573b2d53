import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { Stage } from '../../models/stage.ts';
import type { User } from '../../models/user.ts';
import { saveDocumentVersion } from '../documents/save-document-version.ts';
import type { DocumentWriteResult } from '../documents/schemas.ts';
import { findEligibleRoleHolders } from '../workflows/get-expected-assignees.ts';
import { enterStage } from '../workflows/stage-transitions.ts';
import { lockOpenTask, type TaskActionInput } from './lock-open-task.ts';

/** Passes the document to one eligible user at one of the next stages. This is not an approval. */
export async function forwardTask(
  user: User,
  input: TaskActionInput & { stageId: string; assigneeId: string; note?: string },
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document, task } = await lockOpenTask(user, input, transaction);
  const { stageId: targetStageId, assigneeId: targetUserId } = input;
  if (!task.stage.nextStageIds.includes(targetStageId)) {
    throw new ApiError('forward_stage_invalid', `stageId must be in nextStageIds, received ${targetStageId}`);
  }
  const stage = await Stage.findByPk(targetStageId, { rejectOnEmpty: true, transaction });
  const holders = await findEligibleRoleHolders([document], stage, transaction);
  if (!holders.some(({ id }) => id === targetUserId)) {
    throw new ApiError('assignee_not_eligible', `assigneeId ${targetUserId} is not eligible for stage ${stage.id}`);
  }

  await task.update({ state: 'forwarded', completedAt: new Date() }, { transaction });
  await enterStage(document, { stage, selectedAssigneeId: targetUserId }, transaction);

  const { stageId, onBehalfOfId } = task;
  const event = { stageId, onBehalfOfId, targetStageId, targetUserId, note: input.note || null };
  return saveDocumentVersion(user, document, { action: 'forwarded', ...event }, transaction);
}

import { Op, type Transaction } from 'sequelize';

import { getReaderCondition } from '../../access/folder-access.ts';
import { ApiError } from '../../errors.ts';
import type { Document } from '../../models/document.ts';
import { User } from '../../models/user.ts';
import { reconcileOpenTasks } from '../workflows/reconcile-open-tasks.ts';
import { recordMovementEvent } from '../workflows/record-movement-event.ts';
import { getCurrentStageId } from '../workflows/stage-transitions.ts';

/**
 * Assigns the current stage to any active reader but the owner, keeping `dueAt` and `version`.
 * The caller holds the lock of `document` and has authorized `actor`, who need not be a reader.
 */
export async function reassignStage(
  actor: User,
  document: Document,
  assigneeId: string,
  transaction: Transaction,
): Promise<void> {
  const stageId = getCurrentStageId(document);
  const where = { [Op.and]: [getReaderCondition(document.folder), { id: assigneeId }] };
  const assignee = await User.findOne({ where, transaction });
  if (!assignee || assignee.id === document.ownerId) {
    const message = `assigneeId must be an active reader other than the owner, received ${assigneeId}`;
    throw new ApiError('assignee_not_eligible', message);
  }

  await document.update({ selectedAssigneeId: assignee.id }, { transaction });
  await reconcileOpenTasks(document, transaction);
  await recordMovementEvent(actor, document, { action: 'reassigned', stageId, targetUserId: assignee.id }, transaction);
}

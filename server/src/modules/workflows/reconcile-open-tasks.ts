import type { Transaction } from 'sequelize';

import type { Document } from '../../models/document.ts';
import { Stage } from '../../models/stage.ts';
import { Task } from '../../models/task.ts';
import { getExpectedAssignees, type ExpectedAssignee } from './get-expected-assignees.ts';
import { cancelOpenTasks, createStageTasks } from './open-tasks.ts';

export function compareTasksWithAssignees(openTasks: Task[], assignees: ExpectedAssignee[]) {
  const actualIds = new Set(openTasks.map(({ assigneeId }) => assigneeId));
  const expectedIds = new Set(assignees.map(({ assigneeId }) => assigneeId));
  return {
    obsoleteTasks: openTasks.filter(({ assigneeId }) => !expectedIds.has(assigneeId)),
    missingAssignees: assignees.filter(({ assigneeId }) => !actualIds.has(assigneeId)),
  };
}

/**
 * Brings the open tasks in line with `getExpectedAssignees`, keeping `dueAt` and `version`.
 * The caller holds the lock of `document`, whose `folder` is loaded.
 */
export async function reconcileOpenTasks(document: Document, transaction: Transaction): Promise<void> {
  if (!document.currentStageId) {
    return;
  }
  const stage = await Stage.findByPk(document.currentStageId, { rejectOnEmpty: true, transaction });
  const assignees = await getExpectedAssignees(document, stage, transaction);
  const openTasks = await Task.findAll({ where: { documentId: document.id, state: 'open' }, transaction });
  const { obsoleteTasks, missingAssignees } = compareTasksWithAssignees(openTasks, assignees);

  await cancelOpenTasks({ id: obsoleteTasks.map(({ id }) => id) }, transaction);
  await createStageTasks(document, missingAssignees, transaction);
}

import type { Transaction, WhereOptions } from 'sequelize';

import type { Document } from '../../models/document.ts';
import { Task } from '../../models/task.ts';
import type { User } from '../../models/user.ts';
import { getExpectedAssignees, type ExpectedAssignee } from './get-expected-assignees.ts';

/** Opens a task at the document's current stage for each assignee. Every task is created here. */
export async function createStageTasks(
  document: Document,
  assignees: ExpectedAssignee[],
  transaction: Transaction,
): Promise<void> {
  const { id: documentId, currentStageId: stageId, dueAt } = document;
  if (!stageId || !dueAt) {
    throw new Error(`document ${documentId} has no current stage`);
  }
  const tasks = assignees.map((assignee) => ({ ...assignee, documentId, stageId, dueAt }));
  await Task.bulkCreate(tasks, { transaction });
}

export async function cancelOpenTasks(where: WhereOptions<Task>, transaction: Transaction): Promise<void> {
  await Task.update(
    { state: 'cancelled', completedAt: new Date() },
    { where: { ...where, state: 'open' }, transaction },
  );
}

/** Returns the user's open task with `stage` loaded, unless the user has lost eligibility since it opened. */
export async function findActionableTask(
  user: User,
  document: Document,
  transaction: Transaction,
): Promise<Task | undefined> {
  const where = { documentId: document.id, assigneeId: user.id, state: 'open' };
  const task = await Task.findOne({ where, include: 'stage', transaction });
  if (!task) {
    return undefined;
  }
  const assignees = await getExpectedAssignees(document, task.stage, transaction);
  const assignee = assignees.find(({ assigneeId }) => assigneeId === user.id);
  return assignee && task.set({ onBehalfOfId: assignee.onBehalfOfId });
}

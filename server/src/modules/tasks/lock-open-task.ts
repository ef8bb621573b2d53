import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import type { Document } from '../../models/document.ts';
import { Task } from '../../models/task.ts';
import type { User } from '../../models/user.ts';
import { lockDocument, type VersionedInput } from '../documents/get-readable-document.ts';
import { getExpectedAssignees } from '../workflows/get-expected-assignees.ts';

export interface TaskActionInput extends VersionedInput {
  taskId: string;
}

/** Locks the document and returns the user's open task with `stage` loaded. Eligibility is checked under the lock. */
export async function lockOpenTask(
  user: User,
  input: TaskActionInput,
  transaction: Transaction,
): Promise<{ document: Document; task: Task }> {
  const document = await lockDocument(user, input, transaction);
  const where = { id: input.taskId, documentId: document.id };
  const task = await Task.findOne({ where, include: 'stage', transaction });
  if (!task) {
    throw new ApiError('not_found', `document ${document.id} has no task ${input.taskId}`);
  }
  if (task.assigneeId !== user.id) {
    throw new ApiError('task_not_assigned', `task ${task.id} is not assigned to user ${user.id}`);
  }
  if (task.state !== 'open') {
    throw new ApiError('task_not_open', `task ${task.id} has state ${task.state}`);
  }

  const assignees = await getExpectedAssignees(document, task.stage, transaction);
  if (!assignees.some(({ assigneeId }) => assigneeId === user.id)) {
    throw new ApiError('task_not_assigned', `user ${user.id} is no longer eligible for stage ${task.stageId}`);
  }
  return { document, task };
}

import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import type { Document } from '../../models/document.ts';
import { Task } from '../../models/task.ts';
import type { User } from '../../models/user.ts';
import { lockDocument, type VersionedInput } from '../documents/get-readable-document.ts';
import { findActionableTask } from '../workflows/open-tasks.ts';

export interface TaskActionInput extends VersionedInput {
  /** A bulk item names no task: a user has at most one open task on a document. */
  taskId?: string;
}

async function assertTaskOpenForUser(user: User, document: Document, taskId: string, transaction: Transaction) {
  const task = await Task.findOne({ where: { id: taskId, documentId: document.id }, transaction });
  if (!task) {
    throw new ApiError('not_found', `document ${document.id} has no task ${taskId}`);
  }
  if (task.assigneeId !== user.id) {
    throw new ApiError('task_not_assigned', `task ${task.id} is not assigned to user ${user.id}`);
  }
  if (task.state !== 'open') {
    throw new ApiError('task_not_open', `task ${task.id} has state ${task.state}`);
  }
}

/** Locks the document and returns the user's open task with `stage` loaded. Eligibility is checked under the lock. */
export async function lockOpenTask(
  user: User,
  input: TaskActionInput,
  transaction: Transaction,
): Promise<{ document: Document; task: Task }> {
  const document = await lockDocument(user, input, transaction);
  if (input.taskId) {
    await assertTaskOpenForUser(user, document, input.taskId, transaction);
  }
  const task = await findActionableTask(user, document, transaction);
  if (!task) {
    throw new ApiError('task_not_assigned', `user ${user.id} is not an eligible assignee of document ${document.id}`);
  }
  return { document, task };
}

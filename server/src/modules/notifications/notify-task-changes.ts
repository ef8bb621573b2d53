import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import type { Document } from '../../models/document.ts';
import { Task, type TaskState } from '../../models/task.ts';
import { publishMessages, type RealtimeMessage } from '../../realtime/publish.ts';
import { createNotifications, type RecipientGroup } from './create-notifications.ts';
import { markNotificationsRead } from './mark-notifications-read.ts';

export async function findAssigneeIds(document: Document, transaction: Transaction): Promise<string[]> {
  const where = { documentId: document.id, state: 'open' };
  const tasks = await Task.findAll({ attributes: ['assigneeId'], where, raw: true, transaction });
  return tasks.map((task) => task.assigneeId);
}

/** Returns the assignees of the tasks that were opened, and of those that were closed, since the previous call. */
async function claimTaskChanges(document: Document, transaction: Transaction) {
  const tasks = await queryRows<{ assigneeId: string; state: TaskState }>(
    `UPDATE tasks SET notified_state = state WHERE document_id = $documentId AND notified_state IS DISTINCT FROM state
     RETURNING assignee_id AS "assigneeId", state`,
    { documentId: document.id },
    transaction,
  );
  return {
    newAssigneeIds: tasks.filter(({ state }) => state === 'open').map((task) => task.assigneeId),
    formerAssigneeIds: tasks.filter(({ state }) => state !== 'open').map((task) => task.assigneeId),
  };
}

/** Updates open clients after a change to the document or its tasks, and returns the group of new assignees. */
export async function publishTaskChanges(document: Document, transaction: Transaction): Promise<RecipientGroup> {
  const documentId = document.id;
  const { newAssigneeIds, formerAssigneeIds } = await claimTaskChanges(document, transaction);
  if (formerAssigneeIds.length > 0) {
    // A closed task needs no more attention, so it leaves the unread count and is not emailed.
    await markNotificationsRead({ userId: formerAssigneeIds, documentId, kind: 'task' }, transaction);
  }

  const inboxUserIds = [...formerAssigneeIds, ...(await findAssigneeIds(document, transaction))];
  const inboxMessages = inboxUserIds.map((userId): RealtimeMessage => ({ type: 'inbox_changed', userId }));
  await publishMessages([{ type: 'document_changed', documentId }, ...inboxMessages], transaction);
  return { userIds: newAssigneeIds, kind: 'task', event: 'assigned', stageId: document.currentStageId };
}

/** Notifies of tasks that were opened or cancelled without a movement event. */
export async function notifyTaskChanges(document: Document, transaction: Transaction): Promise<void> {
  const newAssignees = await publishTaskChanges(document, transaction);
  await createNotifications(document, { actorId: null, groups: [newAssignees] }, transaction);
}

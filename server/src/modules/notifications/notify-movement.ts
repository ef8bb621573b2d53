import type { Transaction } from 'sequelize';

import { canReadFolder } from '../../access/folder-access.ts';
import type { Document } from '../../models/document.ts';
import { MovementEvent } from '../../models/movement-event.ts';
import type { NotificationEvent } from '../../models/notification.ts';
import type { User } from '../../models/user.ts';
import { publishMessages } from '../../realtime/publish.ts';
import { createNotifications, type RecipientGroup } from './create-notifications.ts';
import { hasHiddenFiling, recordHiddenFiling } from './hidden-filings.ts';
import { publishTaskChanges } from './notify-task-changes.ts';

/** Returns the users who approved a stage since the last submission. */
async function findApproverIds(document: Document, transaction: Transaction): Promise<string[]> {
  const events = await MovementEvent.findAll({
    attributes: ['action', 'actorId'],
    where: { documentId: document.id, action: ['approved', 'submitted'] },
    order: ['id'],
    transaction,
  });
  const submissionIndex = events.findLastIndex(({ action }) => action === 'submitted');
  return events.slice(submissionIndex + 1).map((event) => event.actorId);
}

/** Returns undefined for an action that concerns new assignees only. */
function getNotificationEvent(document: Document, movement: MovementEvent): NotificationEvent | undefined {
  switch (movement.action) {
    case 'approved':
      return document.status === 'approved' ? 'approved' : 'stage_approved';
    case 'rejected':
    case 'submitted':
    case 'withdrawn':
    case 'archived':
    case 'restored':
      return movement.action;
    default: {
      const hasApproval = document.status === 'in_process' && document.hasStageApproval;
      return hasApproval && movement.isContentChange ? 'changed_after_approval' : undefined;
    }
  }
}

async function findOwnerAndApproverGroups(
  document: Document,
  movement: MovementEvent,
  transaction: Transaction,
): Promise<RecipientGroup[]> {
  const event = getNotificationEvent(document, movement);
  if (!event) {
    return [];
  }
  const owner = { userIds: [document.ownerId], event, stageId: movement.stageId };
  if (event === 'stage_approved') {
    return [{ ...owner, kind: 'approval' }];
  }

  const approvers: RecipientGroup = { ...owner, userIds: await findApproverIds(document, transaction), kind: 'status' };
  if (event !== 'approved' && event !== 'rejected') {
    return [{ ...owner, kind: 'status' }, approvers];
  }

  // A final decision is both an approval and a status change, so either preference lets the owner get it.
  const requiresReadAccess = !(await hasHiddenFiling(document, transaction));
  return [
    { ...owner, kind: 'approval', requiresReadAccess },
    { ...owner, kind: 'status', requiresReadAccess },
    approvers,
  ];
}

/** Sends the notifications and live updates of one document write. The document and its tasks must be final. */
export async function notifyMovement(
  actor: User,
  document: Document,
  movement: MovementEvent,
  transaction: Transaction,
): Promise<void> {
  // A new document outside a workflow concerns nobody yet. An archive import therefore runs no query here.
  if (movement.action === 'created' && document.status !== 'in_process') {
    return;
  }
  const isFiledByOwner = ['created', 'submitted'].includes(movement.action) && actor.id === document.ownerId;
  if (isFiledByOwner && !canReadFolder(actor, document.folder)) {
    await recordHiddenFiling(document, transaction);
  }
  const { sourceFolderId, targetFolderId } = movement;
  if (sourceFolderId && targetFolderId) {
    await publishMessages([{ type: 'document_moved', sourceFolderId, targetFolderId }], transaction);
  }

  const newAssignees = await publishTaskChanges(document, transaction);
  const groups = [newAssignees, ...(await findOwnerAndApproverGroups(document, movement, transaction))];
  await createNotifications(document, { actorId: actor.id, groups }, transaction);
}

import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import { canReadFolder } from '../../access/folder-access.ts';
import { Folder } from '../../models/folder.ts';
import { MovementEvent } from '../../models/movement-event.ts';
import type { User } from '../../models/user.ts';
import { serializeUserReference } from '../users/serialize-user.ts';
import type { movementEventSchema } from './schemas.ts';

export function findMovementEvents(documentId: string, transaction: Transaction): Promise<MovementEvent[]> {
  const stageIncludes = ['stage', 'targetStage'].map((association) => ({ association, attributes: ['name'] }));
  const userIncludes = ['actor', 'onBehalfOf', 'targetUser'].map((association) => ({
    association,
    attributes: ['id', 'displayName'],
  }));
  const include = [...stageIncludes, ...userIncludes];
  return MovementEvent.findAll({ where: { documentId }, include, order: ['id'], transaction });
}

/** Returns the ids of the approvals that a content change followed. `events` is a document's timeline, in order. */
export function getChangedApprovalIds(events: MovementEvent[]): Set<string> {
  const lastChangeIndex = events.findLastIndex(({ isContentChange }) => isContentChange);
  const approvals = events.filter(({ action }, index) => action === 'approved' && index < lastChangeIndex);
  return new Set(approvals.map(({ id }) => id));
}

async function findReadableFolderNames(viewer: User, events: MovementEvent[], transaction: Transaction) {
  const folderIds = events.flatMap((event) => [event.sourceFolderId, event.targetFolderId]).filter((id) => id !== null);
  const folders = folderIds.length > 0 ? await Folder.findAll({ where: { id: folderIds }, transaction }) : [];
  const readableFolders = folders.filter((folder) => canReadFolder(viewer, folder));
  return new Map<string | null, string>(readableFolders.map(({ id, name }) => [id, name]));
}

/** Returns a document's events, oldest first. A folder that `viewer` cannot read is never named. */
export async function getTimeline(
  viewer: User,
  documentId: string,
  transaction: Transaction,
): Promise<z.infer<typeof movementEventSchema>[]> {
  const events = await findMovementEvents(documentId, transaction);
  const folderNamesById = await findReadableFolderNames(viewer, events, transaction);
  const changedApprovalIds = getChangedApprovalIds(events);

  return events.map((event) => ({
    id: event.id,
    documentId,
    stageId: event.stageId,
    stageName: event.stage?.name ?? null,
    actorId: event.actorId,
    actorName: event.actor.displayName,
    onBehalfOf: event.onBehalfOf && serializeUserReference(event.onBehalfOf),
    action: event.action,
    at: event.at.toISOString(),
    note: event.note,
    changes: event.changes,
    isChangedAfterApproval: changedApprovalIds.has(event.id),
    targetStageName: event.targetStage?.name ?? null,
    targetUserName: event.targetUser?.displayName ?? null,
    sourceFolderName: folderNamesById.get(event.sourceFolderId) ?? null,
    targetFolderName: folderNamesById.get(event.targetFolderId) ?? null,
  }));
}

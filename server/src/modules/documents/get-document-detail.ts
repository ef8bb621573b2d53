import type { z } from 'zod';

import { getAllowedActions } from '../../access/get-allowed-actions.ts';
import { DocumentFile } from '../../models/document-file.ts';
import type { Document } from '../../models/document.ts';
import { MovementEvent } from '../../models/movement-event.ts';
import type { Stage } from '../../models/stage.ts';
import { Task } from '../../models/task.ts';
import { User } from '../../models/user.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { serializeFile } from '../files/serialize-file.ts';
import { serializeUserReference } from '../users/serialize-user.ts';
import { serializeMovementEvent, serializeStage, serializeTask } from '../workflows/serializers.ts';
import { findStages, getNextStage } from '../workflows/stage-transitions.ts';
import type { documentDetailSchema } from './schemas.ts';
import { serializeDocument } from './serialize-document.ts';

function getUpcomingStageIds(stage: Stage | undefined, stages: Stage[]): string[] {
  const nextStage = stage && getNextStage(stage, stages);
  return nextStage ? [nextStage.id, ...getUpcomingStageIds(nextStage, stages)] : [];
}

/** Loads everything that the detail screen shows, with a constant number of queries. */
export async function getDocumentDetail(user: User, document: Document): Promise<z.infer<typeof documentDetailSchema>> {
  const documentId = document.id;
  const [documentType, owner, files, events, stages, openTasks] = await Promise.all([
    getDocumentType(document.environmentId, document.type),
    User.findByPk(document.ownerId, { rejectOnEmpty: true }),
    DocumentFile.findAll({ where: { documentId, replacedAt: null }, order: ['createdAt', 'id'] }),
    MovementEvent.findAll({ where: { documentId }, include: ['stage', 'actor', 'onBehalfOf'], order: ['id'] }),
    findStages(document.workflowId),
    Task.findAll({
      where: { documentId, state: 'open' },
      include: 'assignee',
      order: [['assignee', 'displayName', 'ASC']],
    }),
  ]);
  const currentStage = stages.find(({ id }) => id === document.currentStageId);
  const currentUserTask = openTasks.find(({ assigneeId }) => assigneeId === user.id);

  return {
    ...serializeDocument(document, documentType),
    folderName: document.folder.name,
    ownerName: owner.displayName,
    fields: documentType.fields,
    fileKeys: files.map(({ id }) => id),
    files: files.map(serializeFile),
    textExtractionStatus: files.find(({ kind }) => kind === 'main')?.textExtractionStatus ?? 'unavailable',
    movementEvents: events.map(serializeMovementEvent),
    stages: stages.map(serializeStage),
    upcomingStageIds: getUpcomingStageIds(currentStage, stages),
    currentAssignees: openTasks.map(({ assignee }) => serializeUserReference(assignee)),
    currentUserTask: currentUserTask ? serializeTask(currentUserTask) : null,
    allowedActions: getAllowedActions(document, currentUserTask),
  };
}

import type { z } from 'zod';

import type { MovementEvent } from '../../models/movement-event.ts';
import type { Stage } from '../../models/stage.ts';
import type { Task } from '../../models/task.ts';
import { serializeUserReference } from '../users/serialize-user.ts';
import type { movementEventSchema, stageSchema, taskSchema } from './schemas.ts';

export function serializeStage(stage: Stage): z.infer<typeof stageSchema> {
  const { id, name, order, assigneeRole, dueHours, nextStageIds } = stage;
  return { id, name, order, assigneeRole, dueHours, nextStageIds };
}

export function serializeTask(task: Task): z.infer<typeof taskSchema> {
  return {
    id: task.id,
    documentId: task.documentId,
    stageId: task.stageId,
    assigneeId: task.assigneeId,
    state: task.state,
    dueAt: task.dueAt.toISOString(),
    completedAt: task.completedAt?.toISOString() ?? null,
    reason: task.reason,
  };
}

/** `event` must have `stage`, `actor` and `onBehalfOf` loaded. */
export function serializeMovementEvent(event: MovementEvent): z.infer<typeof movementEventSchema> {
  return {
    id: event.id,
    documentId: event.documentId,
    stageId: event.stageId,
    stageName: event.stage?.name ?? null,
    actorId: event.actorId,
    actorName: event.actor.displayName,
    onBehalfOf: event.onBehalfOf && serializeUserReference(event.onBehalfOf),
    action: event.action,
    at: event.at.toISOString(),
    note: event.note,
  };
}

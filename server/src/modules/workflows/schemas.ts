import { z } from 'zod';

import { MOVEMENT_ACTIONS } from '../../models/movement-event.ts';
import { TASK_STATES } from '../../models/task.ts';
import { userReferenceSchema } from '../users/schemas.ts';

export const stageSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    order: z.int(),
    assigneeRole: z.string(),
    dueHours: z.int(),
    nextStageIds: z.array(z.uuid()),
  })
  .meta({ id: 'Stage' });

export const taskSchema = z
  .object({
    id: z.uuid(),
    documentId: z.uuid(),
    stageId: z.uuid(),
    assigneeId: z.uuid(),
    state: z.enum(TASK_STATES),
    dueAt: z.iso.datetime(),
    completedAt: z.iso.datetime().nullable(),
    reason: z.string().nullable(),
  })
  .meta({ id: 'Task' });

export const movementEventSchema = z
  .object({
    id: z.string(),
    documentId: z.uuid(),
    stageId: z.uuid().nullable(),
    stageName: z.string().nullable(),
    actorId: z.uuid(),
    actorName: z.string(),
    onBehalfOf: userReferenceSchema.nullable(),
    action: z.enum(MOVEMENT_ACTIONS),
    at: z.iso.datetime(),
    note: z.string().nullable(),
  })
  .meta({ id: 'MovementEvent' });

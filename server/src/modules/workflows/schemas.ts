import { z } from 'zod';

import { CHANGE_SUBJECTS, MOVEMENT_ACTIONS } from '../../models/movement-event.ts';
import { TASK_STATES } from '../../models/task.ts';
import { fieldDefinitionSchema, fieldValueSchema } from '../document-types/schemas.ts';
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

export const forwardTargetSchema = z
  .object({ stageId: z.uuid(), stageName: z.string(), assignees: z.array(userReferenceSchema) })
  .meta({ id: 'ForwardTarget' });

export type ForwardTarget = z.infer<typeof forwardTargetSchema>;

const documentChangeSchema = z
  .object({
    subject: z.enum(CHANGE_SUBJECTS),
    field: fieldDefinitionSchema.pick({ key: true, label: true, dataType: true }).nullable(),
    oldValue: fieldValueSchema.nullable(),
    newValue: fieldValueSchema.nullable(),
  })
  .meta({ id: 'DocumentChange' });

const folderNameSchema = z.string().nullable().meta({ description: 'Null also when the user cannot read the folder' });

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
    changes: z.array(documentChangeSchema),
    isChangedAfterApproval: z.boolean().meta({ description: 'True for an approval whose content changed afterwards' }),
    targetStageName: z.string().nullable(),
    targetUserName: z.string().nullable(),
    sourceFolderName: folderNameSchema,
    targetFolderName: folderNameSchema,
  })
  .meta({ id: 'MovementEvent' });

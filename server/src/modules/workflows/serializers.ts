import type { z } from 'zod';

import type { Stage } from '../../models/stage.ts';
import type { Task } from '../../models/task.ts';
import type { stageSchema, taskSchema } from './schemas.ts';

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

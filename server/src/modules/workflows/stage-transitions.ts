import { addHours } from 'date-fns/addHours';
import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import type { Document, DocumentStatus } from '../../models/document.ts';
import { Stage } from '../../models/stage.ts';
import { Workflow } from '../../models/workflow.ts';
import { getExpectedAssignees } from './get-expected-assignees.ts';
import { cancelOpenTasks, createStageTasks } from './open-tasks.ts';

// The transitions set attributes on a locked document whose `folder` is loaded. The caller saves the document.

export async function findStages(workflowId: string | null, transaction?: Transaction): Promise<Stage[]> {
  return workflowId ? Stage.findAll({ where: { workflowId }, order: ['order'], transaction }) : [];
}

/** Returns the stage that Approve leads to, or undefined for the final stage. `stages` is sorted by `order`. */
export function getNextStage(stage: Stage, stages: Stage[]): Stage | undefined {
  const isFinalStage = stage.id === stages.at(-1)?.id;
  return isFinalStage ? undefined : stages.find(({ id }) => id === stage.nextStageIds[0]);
}

export function getCurrentStageId({ id, status, currentStageId }: Document): string {
  if (!currentStageId) {
    throw new ApiError('status_conflict', `document ${id} must have status in_process, has ${status}`);
  }
  return currentStageId;
}

/** Cancels the remaining open tasks and opens the tasks of `stage`. A stage without assignees waits. */
export async function enterStage(
  document: Document,
  { stage, selectedAssigneeId = null }: { stage: Stage; selectedAssigneeId?: string | null },
  transaction: Transaction,
): Promise<void> {
  await cancelOpenTasks({ documentId: document.id }, transaction);
  const dueAt = addHours(new Date(), stage.dueHours);
  document.set({ status: 'in_process', currentStageId: stage.id, dueAt, selectedAssigneeId });

  const assignees = await getExpectedAssignees(document, stage, transaction);
  await createStageTasks(document, assignees, transaction);
}

/** Enters the first stage of the type's current workflow revision. A type without a workflow is archived. */
export async function startWorkflow(document: Document, transaction: Transaction): Promise<void> {
  const workflow = await Workflow.findOne({
    where: { environmentId: document.environmentId, documentType: document.type, isCurrent: true },
    transaction,
  });
  document.set({ workflowId: workflow?.id ?? null, hasStageApproval: false });

  const [firstStage] = await findStages(document.workflowId, transaction);
  if (firstStage) {
    await enterStage(document, { stage: firstStage }, transaction);
  } else {
    document.set({ status: 'archived' });
  }
}

export async function endWorkflow(document: Document, status: DocumentStatus, transaction: Transaction): Promise<void> {
  await cancelOpenTasks({ documentId: document.id }, transaction);
  document.set({ status, currentStageId: null, dueAt: null, selectedAssigneeId: null });
}

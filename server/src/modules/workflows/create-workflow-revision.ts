import { randomUUID } from 'node:crypto';

import type { Transaction } from 'sequelize';

import type { DocumentType } from '../../models/document-type.ts';
import { Stage } from '../../models/stage.ts';
import { Workflow } from '../../models/workflow.ts';

export interface StageDefinition {
  name: string;
  assigneeRole: string;
  dueHours: number;
  /** Indexes into the list of stage definitions. */
  nextStageIndexes: number[];
  allowOwnerApproval?: boolean;
}

/** Makes `stageDefinitions`, in their order, the type's current workflow. */
export async function createWorkflowRevision(
  documentType: DocumentType,
  stageDefinitions: StageDefinition[],
  transaction: Transaction,
): Promise<Workflow> {
  const where = { environmentId: documentType.environmentId, documentType: documentType.key };
  const [revisionCount] = await Workflow.update({ isCurrent: false }, { where, transaction });
  const workflow = await Workflow.create({ ...where, revision: revisionCount + 1, isCurrent: true }, { transaction });

  const stageIds = stageDefinitions.map(() => randomUUID());
  const stages = stageDefinitions.map(({ nextStageIndexes, ...definition }, index) => ({
    ...definition,
    id: stageIds[index],
    workflowId: workflow.id,
    order: index + 1,
    nextStageIds: nextStageIndexes.flatMap((nextIndex) => stageIds[nextIndex] ?? []),
  }));
  await Stage.bulkCreate(stages, { transaction });
  return workflow;
}

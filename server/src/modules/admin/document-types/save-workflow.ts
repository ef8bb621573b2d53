import type { Transaction } from 'sequelize';

import { findStageProblem } from '../../../contract/workflow-graph.ts';
import { ApiError } from '../../../errors.ts';
import { DocumentType } from '../../../models/document-type.ts';
import type { User } from '../../../models/user.ts';
import { Workflow } from '../../../models/workflow.ts';
import { createWorkflowRevision, type StageDefinition } from '../../workflows/create-workflow-revision.ts';
import { assertReferencesExist } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';

function assertWorkflowCanFinish(stages: StageDefinition[]): void {
  for (const stageIndex of stages.keys()) {
    const problem = findStageProblem(stages, stageIndex);
    if (problem) {
      throw new ApiError('workflow_invalid', `stages.${stageIndex}: ${problem}`, { stageIndex, problem });
    }
  }
}

/** Saves `stages` as a new revision. With no stages, the type has no workflow. Running documents keep theirs. */
export async function saveWorkflow(
  administrator: User,
  { stages, ...reference }: RecordReference & { stages: StageDefinition[] },
  transaction: Transaction,
): Promise<RecordReference> {
  const documentType = await getRecordAtVersion(DocumentType, administrator, reference, transaction);
  const { environmentId, key, name } = documentType;
  if (stages.length === 0) {
    await Workflow.update({ isCurrent: false }, { where: { environmentId, documentType: key }, transaction });
    return saveRecord(administrator, documentType, { action: 'workflow_removed', details: { name } }, transaction);
  }

  assertWorkflowCanFinish(stages);
  const roles = stages.map(({ assigneeRole }) => assigneeRole);
  await assertReferencesExist(environmentId, { roles }, transaction);

  const { revision } = await createWorkflowRevision(documentType, stages, transaction);
  const details = { name, revision, roles };
  return saveRecord(administrator, documentType, { action: 'workflow_saved', details }, transaction);
}

import type { Transaction } from 'sequelize';

import type { Document } from '../../models/document.ts';
import { Stage } from '../../models/stage.ts';
import { serializeUserReference } from '../users/serialize-user.ts';
import { findEligibleRoleHolders } from './get-expected-assignees.ts';
import type { ForwardTarget } from './schemas.ts';

/** Returns the stages in `currentStage.nextStageIds` with the users who are eligible for any of `documents`. */
export async function getForwardTargets(
  documents: Document[],
  currentStage: Stage,
  transaction: Transaction,
): Promise<ForwardTarget[]> {
  const stages = await Stage.findAll({ where: { id: currentStage.nextStageIds }, order: ['order'], transaction });
  const targets: ForwardTarget[] = [];
  for (const stage of stages) {
    const holders = await findEligibleRoleHolders(documents, stage, transaction);
    targets.push({ stageId: stage.id, stageName: stage.name, assignees: holders.map(serializeUserReference) });
  }
  return targets.filter(({ assignees }) => assignees.length > 0);
}

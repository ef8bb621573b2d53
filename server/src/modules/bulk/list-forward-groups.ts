import { Op, type Transaction } from 'sequelize';

import { getDocumentAccessCondition } from '../../access/folder-access.ts';
import { Task } from '../../models/task.ts';
import type { User } from '../../models/user.ts';
import { getForwardTargets } from '../workflows/get-forward-targets.ts';
import type { ForwardGroup } from './schemas.ts';

/** Groups by current stage those of `documentIds` on which the user has an open task. */
export async function listForwardGroups(
  user: User,
  documentIds: string[],
  transaction: Transaction,
): Promise<ForwardGroup[]> {
  const accessCondition = getDocumentAccessCondition(user, 'Task');
  const tasks = await Task.findAll({
    where: { documentId: documentIds, assigneeId: user.id, state: 'open', [Op.and]: [accessCondition] },
    include: ['stage', { association: 'document', include: ['folder'] }],
    order: ['dueAt', 'id'],
    transaction,
  });

  const stagesById = new Map(tasks.map(({ stage }) => [stage.id, stage]));
  const groups: ForwardGroup[] = [];
  for (const [stageId, stage] of stagesById) {
    const documents = tasks.filter((task) => task.stageId === stageId).map(({ document }) => document);
    const targets = await getForwardTargets(documents, stage, transaction);
    groups.push({ stageId, stageName: stage.name, documentIds: documents.map(({ id }) => id), targets });
  }
  return groups;
}

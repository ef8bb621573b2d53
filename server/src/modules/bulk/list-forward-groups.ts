import type { Transaction } from 'sequelize';

import { findReadableFolderIds } from '../../access/folder-access.ts';
import { Task } from '../../models/task.ts';
import type { User } from '../../models/user.ts';
import { getForwardTargets } from '../workflows/get-forward-targets.ts';
import type { ForwardTarget } from '../workflows/schemas.ts';
import type { ForwardGroup } from './schemas.ts';

/** Eligibility depends on each document's folder and owner, so a group offers the union of its documents' targets. */
function addTarget(group: ForwardGroup, target: ForwardTarget): void {
  const assignees = group.targets.find(({ stageId }) => stageId === target.stageId)?.assignees;
  if (assignees) {
    const knownIds = new Set(assignees.map(({ id }) => id));
    assignees.push(...target.assignees.filter(({ id }) => !knownIds.has(id)));
  } else {
    group.targets.push(target);
  }
}

/** Groups by current stage those of `documentIds` on which the user has an open task. */
export async function listForwardGroups(
  user: User,
  documentIds: string[],
  transaction: Transaction,
): Promise<ForwardGroup[]> {
  const folderIds = await findReadableFolderIds(user, transaction);
  const tasks = await Task.findAll({
    where: { documentId: documentIds, assigneeId: user.id, state: 'open' },
    include: ['stage', { association: 'document', where: { folderId: folderIds }, include: ['folder'] }],
    order: ['dueAt', 'id'],
    transaction,
  });

  const groupsByStageId = new Map<string, ForwardGroup>();
  for (const { document, stage, stageId } of tasks) {
    const group = groupsByStageId.get(stageId) ?? { stageId, stageName: stage.name, documentIds: [], targets: [] };
    groupsByStageId.set(stageId, group);
    group.documentIds.push(document.id);
    for (const target of await getForwardTargets(document, stage, transaction)) {
      addTarget(group, target);
    }
  }
  return [...groupsByStageId.values()];
}

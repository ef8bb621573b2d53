import { Op, type Transaction, type WhereOptions } from 'sequelize';

import { getReaderCondition } from '../../access/folder-access.ts';
import type { Document } from '../../models/document.ts';
import { Environment } from '../../models/environment.ts';
import type { Stage } from '../../models/stage.ts';
import { Substitution } from '../../models/substitution.ts';
import { User } from '../../models/user.ts';
import { getCalendarDate } from '../../text-processing/calendar-dates.ts';

export interface ExpectedAssignee {
  assigneeId: string;
  onBehalfOfId: string | null;
}

/** An eligible user is active, reads the folder, and is not the owner unless the stage allows that. */
function getEligibilityCondition(document: Document, stage: Stage): WhereOptions<User> {
  const excludedUserIds = stage.allowOwnerApproval ? [] : [document.ownerId];
  return { [Op.and]: [getReaderCondition(document.folder), { id: { [Op.notIn]: excludedUserIds } }] };
}

/** Returns the holders of the stage's role who are eligible for at least one of `documents`. */
export function findEligibleRoleHolders(documents: Document[], stage: Stage, transaction?: Transaction) {
  const eligibilityConditions = documents.map((document) => getEligibilityCondition(document, stage));
  return User.findAll({
    attributes: ['id', 'displayName'],
    where: { roles: { [Op.contains]: [stage.assigneeRole] }, [Op.or]: eligibilityConditions },
    order: ['displayName', 'id'],
    transaction,
  });
}

/** Returns who must hold an open task: the selected assignee, else the role's holders, plus current substitutes. */
export async function getExpectedAssignees(
  document: Document,
  stage: Stage,
  transaction?: Transaction,
): Promise<ExpectedAssignee[]> {
  const eligibilityCondition = getEligibilityCondition(document, stage);
  const { selectedAssigneeId } = document;
  const holders = selectedAssigneeId
    ? await User.findAll({ where: { [Op.and]: [eligibilityCondition, { id: selectedAssigneeId }] }, transaction })
    : await findEligibleRoleHolders([document], stage, transaction);

  const { timeZone } = await Environment.findByPk(document.environmentId, { rejectOnEmpty: true, transaction });
  const today = getCalendarDate(new Date(), timeZone);
  const substitutions = await Substitution.findAll({
    where: { userId: holders.map(({ id }) => id), startsOn: { [Op.lte]: today }, endsOn: { [Op.gte]: today } },
    include: { association: 'substitute', attributes: [], where: eligibilityCondition },
    order: ['id'],
    transaction,
  });

  const assignees: ExpectedAssignee[] = holders.map(({ id }) => ({ assigneeId: id, onBehalfOfId: null }));
  for (const { substituteId, userId } of substitutions) {
    if (!assignees.some(({ assigneeId }) => assigneeId === substituteId)) {
      assignees.push({ assigneeId: substituteId, onBehalfOfId: userId });
    }
  }
  return assignees;
}

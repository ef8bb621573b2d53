import { describe, expect, it } from 'vitest';

import { createContract, createOrganisation } from '../../../test/factories.ts';
import { Task } from '../../models/task.ts';

function countTasks(document) {
  return Task.count({ where: { documentId: document.id } });
}

describe('stage assignees', () => {
  it.each([
    [false, 0],
    [true, 1],
  ])('with allowOwnerApproval %s gives the owner %i tasks', async (allowOwnerApproval, expectedCount) => {
    const stage = { name: 'Review', assigneeRole: 'member', dueHours: 1, nextStageIndexes: [], allowOwnerApproval };
    const document = await createContract(await createOrganisation({ stageDefinitions: [stage] }));

    expect(await countTasks(document)).toBe(expectedCount);
  });

  it('excludes a role holder who cannot read the folder', async () => {
    const organisation = await createOrganisation();
    await organisation.folder.update({ allowedRoles: ['member'] });

    expect(await countTasks(await createContract(organisation))).toBe(0);
  });

  it('does not skip a stage that has no assignee', async () => {
    const organisation = await createOrganisation();
    await organisation.legal.update({ active: false });

    expect((await createContract(organisation)).currentStageId).toBe(organisation.stages[0].id);
  });
});

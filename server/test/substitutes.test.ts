import { expect, it, vi } from 'vitest';

import { runTransaction } from '../src/database/connection.ts';
import { runDueJobs } from '../src/jobs/job-runner.ts';
import { Substitution } from '../src/models/substitution.ts';
import { Task } from '../src/models/task.ts';
import { enqueueTaskReconciliation, reconciliationJobs } from '../src/modules/tasks/reconciliation-jobs.ts';
import { createClient, postTaskAction } from './client.ts';
import { getLastEvent } from './document-requests.ts';
import { createContract, createContractInProcess, createOrganisation, createUser } from './factories.ts';
import { listNotificationEvents } from './notifications.ts';
import { testServer } from './server.ts';

async function createSubstitute({ environment, legal }, dateRange = { startsOn: '2000-01-01', endsOn: '2100-01-01' }) {
  const substitute = await createUser(environment, { displayName: 'deputy', roles: ['member'] });
  await Substitution.create({ userId: legal.id, substituteId: substitute.id, ...dateRange });
  return substitute;
}

it.each([
  ['2030-03-09T23:59+02:00', 0],
  ['2030-03-10T00:00+02:00', 1],
  ['2030-03-11T23:59+02:00', 1],
  ['2030-03-12T00:00+02:00', 0],
])('at %s opens %i tasks for a substitute of 10 to 11 March in Kyiv', async (time, expectedCount) => {
  const organisation = await createOrganisation();
  const substitute = await createSubstitute(organisation, { startsOn: '2030-03-10', endsOn: '2030-03-11' });
  vi.setSystemTime(time);

  await createContract(organisation);

  expect(await Task.count({ where: { assigneeId: substitute.id } })).toBe(expectedCount);
});

it('notifies a new substitute of a task that was already open', async () => {
  const organisation = await createContractInProcess();
  const substitute = await createSubstitute(organisation);

  await runTransaction((transaction) => enqueueTaskReconciliation(organisation.environment.id, transaction));
  await runDueJobs(reconciliationJobs, testServer.context);

  expect(await listNotificationEvents(substitute)).toEqual(['task/assigned']);
});

it('shows in the timeline on whose behalf a substitute acted', async () => {
  const organisation = await createOrganisation();
  const substitute = await createSubstitute(organisation);
  const document = await createContract(organisation);

  await postTaskAction(substitute, document, 'approve');

  const event = await getLastEvent(organisation.member, document);
  expect(event).toMatchObject({ actorName: 'deputy', onBehalfOf: { displayName: 'legal' } });
});

it.each(['legal', 'substitute'])('lists only the substitution that has not ended for %s', async (userName) => {
  const organisation = await createOrganisation();
  await createSubstitute(organisation, { startsOn: '2000-01-01', endsOn: '2000-01-02' });
  const users = { ...organisation, substitute: await createSubstitute(organisation) };

  const response = await (await createClient(users[userName])).get('/me/substitutions');

  expect(response.body.items).toMatchObject([
    { user: { id: users.legal.id }, substitute: { id: users.substitute.id } },
  ]);
});

import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createClient, postTaskAction } from '../../../test/client.ts';
import { createContract, createContractInProcess, createOrganisation, createUser } from '../../../test/factories.ts';
import { listNotificationEvents } from '../../../test/notifications.ts';
import { testServer } from '../../../test/server.ts';
import { executeScript, runTransaction } from '../../database/connection.ts';
import { runDueJobs } from '../../jobs/job-runner.ts';
import { Notification } from '../../models/notification.ts';
import { notificationJobs } from './jobs.ts';
import { notifyDeadlinesJob } from './notify-deadlines-job.ts';
import { queueTaskEmailsJob } from './task-email-jobs.ts';
import { queueUnassignedStageEmailsJob } from './unassigned-stage-jobs.ts';

async function runJobAfter(job, minuteCount) {
  vi.setSystemTime(addMinutes(new Date(), minuteCount));
  await job.run({}, testServer.context);
  vi.useRealTimers();
}

async function sendQueuedEmails(user) {
  await runDueJobs(notificationJobs, testServer.context);
  return testServer.context.mailer.getMessages(user.email);
}

describe('deadlines of a 24-hour stage', () => {
  it.each([
    [17, []],
    [19, ['task/due_soon']],
    [25, ['task/overdue']],
  ])('after %i hours sends the assignee %o once', async (hourCount, expectedEvents) => {
    const { legal } = await createContractInProcess();

    await runJobAfter(notifyDeadlinesJob, hourCount * 60);
    await runJobAfter(notifyDeadlinesJob, hourCount * 60 + 1);

    expect(await listNotificationEvents(legal)).toEqual(['task/assigned', ...expectedEvents]);
  });

  it('sends the owner only the overdue notice', async () => {
    const { member } = await createContractInProcess();

    await runJobAfter(notifyDeadlinesJob, 19 * 60);
    await runJobAfter(notifyDeadlinesJob, 25 * 60);

    expect(await listNotificationEvents(member)).toEqual(['status/overdue']);
  });

  it('sends a notice for the next stage too', async () => {
    const { legal, director, document } = await createContractInProcess();
    await runJobAfter(notifyDeadlinesJob, 25 * 60);
    await postTaskAction(legal, document, 'approve');

    await runJobAfter(notifyDeadlinesJob, 49 * 60);

    expect(await listNotificationEvents(director)).toEqual(['task/assigned', 'task/overdue']);
  });

  it('leaves an overdue document at its stage', async () => {
    const { document, stages } = await createContractInProcess();

    await runJobAfter(notifyDeadlinesJob, 25 * 60);

    expect(await document.reload()).toMatchObject({ status: 'in_process', currentStageId: stages[0].id, version: 1 });
  });
});

describe('task emails', () => {
  beforeEach(async () => {
    await Notification.truncate();
  });

  it.each([
    [9, 0],
    [11, 1],
  ])('after %i minutes has sent %i', async (minuteCount, expectedCount) => {
    const { legal } = await createContractInProcess();

    await runJobAfter(queueTaskEmailsJob, minuteCount);
    await runJobAfter(queueTaskEmailsJob, minuteCount);

    expect(await sendQueuedEmails(legal)).toHaveLength(expectedCount);
  });

  it('lists several tasks in one email, by displayId and stage only', async () => {
    const organisation = await createOrganisation();
    const documents = [await createContract(organisation), await createContract(organisation)];

    await runJobAfter(queueTaskEmailsJob, 11);

    const items = documents.map(
      ({ id, displayId }) => `New task: ${displayId} · Legal review\nparaph://documents/${id}`,
    );
    expect(await sendQueuedEmails(organisation.legal)).toMatchObject([
      {
        subject: 'Tasks waiting for you in Paraph (2)',
        text: ['Open Paraph on your phone to review:', ...items].join('\n\n'),
      },
    ]);
  });

  it("uses the user's language", async () => {
    const { legal } = await createContractInProcess();
    await legal.update({ language: 'uk' });

    await runJobAfter(queueTaskEmailsJob, 11);

    expect(await sendQueuedEmails(legal)).toMatchObject([{ subject: 'На вас чекають завдання в Paraph (1)' }]);
  });

  it.each([
    ['read the notification', async ({ legal }) => (await createClient(legal)).post('/notifications/read-all')],
    ['decided the task', ({ legal, document }) => postTaskAction(legal, document, 'approve')],
    ['lost access', ({ legal }) => legal.update({ roles: [] })],
    ['was disabled', ({ legal }) => legal.update({ active: false })],
  ])('drops a queued email when the user %s', async (_description, changeState) => {
    const organisation = await createContractInProcess();
    await runJobAfter(queueTaskEmailsJob, 11);

    await changeState(organisation);

    expect(await sendQueuedEmails(organisation.legal)).toEqual([]);
  });

  it('leaves a notification that another transaction has locked to the next run', async () => {
    const { legal } = await createContractInProcess();
    await runTransaction(async (transaction) => {
      await Notification.findAll({ lock: true, transaction });
      await runJobAfter(queueTaskEmailsJob, 11);
    });

    await runJobAfter(queueTaskEmailsJob, 12);

    expect(await sendQueuedEmails(legal)).toHaveLength(1);
  });

  it('sends the email after the mail server recovers', async () => {
    const { legal } = await createContractInProcess();
    await runJobAfter(queueTaskEmailsJob, 11);
    vi.spyOn(testServer.context.logger, 'error').mockReturnValue();
    vi.spyOn(testServer.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    expect(await sendQueuedEmails(legal)).toHaveLength(0);

    await executeScript('SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), now())');

    expect(await sendQueuedEmails(legal)).toHaveLength(1);
  });
});

describe('emails about a stage without an assignee', () => {
  it('emails an administrator once', async () => {
    const organisation = await createOrganisation();
    const administrator = await createUser(organisation.environment, { isAdministrator: true });
    await organisation.legal.update({ active: false });
    const document = await createContract(organisation);

    await runJobAfter(queueUnassignedStageEmailsJob, 1);
    await runJobAfter(queueUnassignedStageEmailsJob, 2);

    const text = expect.stringContaining(`${document.displayId} · Legal review`);
    expect(await sendQueuedEmails(administrator)).toMatchObject([{ text }]);
  });

  it('emails no administrator of another environment', async () => {
    const { environment } = await createContractInProcess();
    const administrator = await createUser(environment, { isAdministrator: true });
    const otherOrganisation = await createOrganisation();
    await otherOrganisation.legal.update({ active: false });
    await createContract(otherOrganisation);

    await runJobAfter(queueUnassignedStageEmailsJob, 1);

    expect(await sendQueuedEmails(administrator)).toEqual([]);
  });
});

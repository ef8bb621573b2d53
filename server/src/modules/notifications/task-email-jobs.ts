import { subMinutes } from 'date-fns/subMinutes';
import { Op } from 'sequelize';

import { buildDocumentLink } from '../../contract/app-links.ts';
import { queryRows, runTransaction } from '../../database/connection.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { Notification } from '../../models/notification.ts';
import { findEmailRecipient, NOTIFICATION_EMAIL_QUEUE, sendListEmail, type ListEmailTemplates } from './list-email.ts';
import { getVisibilityCondition } from './list-notifications.ts';
import { NOTIFICATION_ASSOCIATIONS, serializeNotification } from './serialize-notification.ts';

const EMAIL_DELAY_MINUTES = 10;
const AWAITS_EMAIL_SQL = `kind = 'task' AND NOT read AND email_queued_at IS NULL`;

/** A task decision locks the same rows in another order, so waiting for a lock here could deadlock with it. */
const CLAIM_NOTIFICATIONS_SQL = `
  WITH claimed AS (
    UPDATE notifications SET email_queued_at = $now
    WHERE id IN (
      SELECT id FROM notifications
      WHERE ${AWAITS_EMAIL_SQL}
        AND user_id IN (SELECT user_id FROM notifications WHERE ${AWAITS_EMAIL_SQL} AND created_at <= $threshold)
      FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING id, user_id)
  SELECT user_id AS "userId", json_agg(id) AS "notificationIds" FROM claimed GROUP BY user_id`;

const TEMPLATES: ListEmailTemplates = {
  en: { subject: 'Tasks waiting for you in Paraph', instruction: 'Open Paraph on your phone to review:' },
  uk: { subject: 'На вас чекають завдання в Paraph', instruction: 'Відкрийте Paraph на телефоні, щоб розглянути:' },
};

/** Reads the notifications again, because the user can read one, or lose access to it, while the job waits. */
export const sendTaskEmailJob: Job<{ userId: string; notificationIds: string[] }> = {
  name: 'send-task-email',
  async run({ userId, notificationIds }, { mailer }) {
    const user = await findEmailRecipient(userId);
    if (!user?.notifyPrefs.task) {
      return;
    }
    const notifications = await Notification.findAll({
      where: { [Op.and]: [getVisibilityCondition(user), { id: notificationIds, read: false }] },
      include: NOTIFICATION_ASSOCIATIONS,
      order: ['createdAt'],
    });

    const latestByDocumentId = new Map(notifications.map((notification) => [notification.documentId, notification]));
    const items = [...latestByDocumentId].map(
      ([documentId, notification]) =>
        `${serializeNotification(notification, user).text}\n${buildDocumentLink(documentId)}`,
    );
    await sendListEmail(mailer, user, TEMPLATES, items);
  },
};

/** Once a task notification has been unread for EMAIL_DELAY_MINUTES, queues one email with all of its user's. */
export const queueTaskEmailsJob: Job = {
  name: 'queue-task-emails',
  schedule: '* * * * *',
  run: () =>
    runTransaction(async (transaction) => {
      const now = new Date();
      const payloads = await queryRows<{ userId: string; notificationIds: string[] }>(
        CLAIM_NOTIFICATIONS_SQL,
        { now, threshold: subMinutes(now, EMAIL_DELAY_MINUTES) },
        transaction,
      );
      for (const payload of payloads) {
        await enqueueJob(sendTaskEmailJob, { payload, queueName: NOTIFICATION_EMAIL_QUEUE }, transaction);
      }
    }),
};

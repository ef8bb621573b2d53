import { queryRows, runTransaction } from '../../database/connection.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { Document } from '../../models/document.ts';
import { findEmailRecipient, NOTIFICATION_EMAIL_QUEUE, sendListEmail, type ListEmailTemplates } from './list-email.ts';
import { renderDocumentReference } from './render-notification-text.ts';

const TEMPLATES: ListEmailTemplates = {
  en: {
    subject: 'Documents without an assignee in Paraph',
    instruction: 'Nobody can act on these stages. Reassign them or withdraw the documents in the Paraph console:',
  },
  uk: {
    subject: 'Документи без виконавця в Paraph',
    instruction: 'На цих етапах немає виконавця. Призначте його або відкличте документи в консолі Paraph:',
  },
};

/** A stage that got an assignee is reported again if it loses that assignee too. */
const RESET_NOTICES_SQL = `
  DELETE FROM stage_notices WHERE notice = 'unassigned'
    AND EXISTS (SELECT FROM tasks WHERE tasks.document_id = stage_notices.document_id AND state = 'open')`;

/** Records a notice for each stage that newly has no assignee, and returns the documents by administrator. */
const CLAIM_NOTICES_SQL = `
  WITH claimed AS (
    INSERT INTO stage_notices
    SELECT id, due_at, 'unassigned' FROM documents
    WHERE status = 'in_process' AND due_at IS NOT NULL
      AND NOT EXISTS (SELECT FROM tasks WHERE document_id = documents.id AND state = 'open')
    ON CONFLICT DO NOTHING RETURNING document_id)
  SELECT users.id AS "userId", json_agg(documents.id) AS "documentIds"
  FROM claimed
  JOIN documents ON documents.id = claimed.document_id
  JOIN users ON users.environment_id = documents.environment_id AND users.is_administrator AND users.active
  GROUP BY users.id`;

interface UnassignedStagePayload {
  userId: string;
  documentIds: string[];
}

export const sendUnassignedStageEmailJob: Job<UnassignedStagePayload> = {
  name: 'send-unassigned-stage-email',
  async run({ userId, documentIds }, { mailer }) {
    const user = await findEmailRecipient(userId);
    if (!user?.isAdministrator) {
      return;
    }
    const documents = await Document.findAll({
      attributes: ['id', 'displayId'],
      where: { id: documentIds, status: 'in_process' },
      include: 'currentStage',
      order: ['displayId'],
    });
    const items = documents.map(({ displayId, currentStage }) =>
      renderDocumentReference(displayId, currentStage?.name),
    );
    await sendListEmail(mailer, user, TEMPLATES, items);
  },
};

export const queueUnassignedStageEmailsJob: Job = {
  name: 'queue-unassigned-stage-emails',
  schedule: '* * * * *',
  run: () =>
    runTransaction(async (transaction) => {
      await queryRows(RESET_NOTICES_SQL, {}, transaction);
      for (const payload of await queryRows<UnassignedStagePayload>(CLAIM_NOTICES_SQL, {}, transaction)) {
        await enqueueJob(sendUnassignedStageEmailJob, { payload, queueName: NOTIFICATION_EMAIL_QUEUE }, transaction);
      }
    }),
};

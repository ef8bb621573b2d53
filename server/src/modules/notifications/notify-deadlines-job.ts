import type { Transaction } from 'sequelize';

import { queryRows, runTransaction } from '../../database/connection.ts';
import type { Job } from '../../jobs/job.ts';
import { Document } from '../../models/document.ts';
import { Folder } from '../../models/folder.ts';
import { createNotifications, type RecipientGroup } from './create-notifications.ts';
import { findAssigneeIds } from './notify-task-changes.ts';

interface DeadlineNotice {
  documentId: string;
  dueAt: Date;
  notice: 'due_soon' | 'overdue';
}

/** The reminder is due when a quarter of the stage's time is left, and at most 24 hours before the deadline. */
const FIND_DUE_NOTICES_SQL = `
  SELECT documents.id AS "documentId", due_at AS "dueAt",
         CASE WHEN due_at < $now THEN 'overdue' ELSE 'due_soon' END AS notice
  FROM documents JOIN stages ON stages.id = documents.current_stage_id
  WHERE status = 'in_process' AND due_at - least(due_hours / 4.0, 24) * interval '1 hour' <= $now
  EXCEPT SELECT document_id, due_at, notice FROM stage_notices`;

async function sendDeadlineNotice({ documentId, dueAt, notice }: DeadlineNotice, transaction: Transaction) {
  // A decision made since the search has changed `dueAt`.
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const document = await Document.findOne({ where: { id: documentId, dueAt }, lock, transaction });
  if (!document) {
    return;
  }
  const insertedRows = await queryRows(
    'INSERT INTO stage_notices VALUES ($documentId, $dueAt, $notice) ON CONFLICT DO NOTHING RETURNING notice',
    { documentId, dueAt, notice },
    transaction,
  );
  if (insertedRows.length === 0) {
    return;
  }

  document.folder = await Folder.findByPk(document.folderId, { rejectOnEmpty: true, transaction });
  const content = { event: notice, stageId: document.currentStageId };
  const groups: RecipientGroup[] = [
    { ...content, kind: 'task', userIds: await findAssigneeIds(document, transaction) },
  ];
  if (notice === 'overdue') {
    groups.push({ ...content, kind: 'status', userIds: [document.ownerId] });
  }
  await createNotifications(document, { actorId: null, groups }, transaction);
}

/** Sends one reminder before each stage's due time and one notice after it. It never changes a task. */
export const notifyDeadlinesJob: Job = {
  name: 'notify-deadlines',
  schedule: '* * * * *',
  async run() {
    for (const notice of await queryRows<DeadlineNotice>(FIND_DUE_NOTICES_SQL, { now: new Date() })) {
      await runTransaction((transaction) => sendDeadlineNotice(notice, transaction));
    }
  },
};

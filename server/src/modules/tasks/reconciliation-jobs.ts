import { Op, type Transaction } from 'sequelize';

import { runTransaction } from '../../database/connection.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { Document } from '../../models/document.ts';
import { Environment } from '../../models/environment.ts';
import { Task } from '../../models/task.ts';
import { lockEnvironmentDocument } from '../documents/get-readable-document.ts';
import { notifyTaskChanges } from '../notifications/notify-task-changes.ts';
import { getExpectedAssignees, type ExpectedAssignee } from '../workflows/get-expected-assignees.ts';
import { compareTasksWithAssignees, reconcileOpenTasks } from '../workflows/reconcile-open-tasks.ts';

const BATCH_SIZE = 200;

function findDocumentsInProcess(environmentId: string, afterId: string | undefined): Promise<Document[]> {
  return Document.findAll({
    where: { environmentId, status: 'in_process', ...(afterId && { id: { [Op.gt]: afterId } }) },
    include: ['folder', 'currentStage'],
    order: ['id'],
    limit: BATCH_SIZE,
  });
}

/** Compares without a lock. Documents with the same stage, folder, owner and selected user share one lookup. */
async function findOutdatedDocumentIds(documents: Document[]): Promise<string[]> {
  const openTasks = await Task.findAll({ where: { documentId: documents.map(({ id }) => id), state: 'open' } });
  const assigneesByKey = new Map<string, ExpectedAssignee[]>();
  const outdatedIds: string[] = [];

  for (const document of documents) {
    const { id, currentStage, folderId, ownerId, selectedAssigneeId } = document;
    if (!currentStage) {
      continue;
    }
    const key = [currentStage.id, folderId, ownerId, selectedAssigneeId].join();
    const assignees = assigneesByKey.get(key) ?? (await getExpectedAssignees(document, currentStage));
    assigneesByKey.set(key, assignees);

    const documentTasks = openTasks.filter(({ documentId }) => documentId === id);
    const { obsoleteTasks, missingAssignees } = compareTasksWithAssignees(documentTasks, assignees);
    if (obsoleteTasks.length > 0 || missingAssignees.length > 0) {
      outdatedIds.push(id);
    }
  }
  return outdatedIds;
}

const reconcileEnvironmentTasksJob: Job<{ environmentId: string }> = {
  name: 'reconcile-environment-tasks',
  async run({ environmentId }) {
    let documents: Document[] = [];
    do {
      documents = await findDocumentsInProcess(environmentId, documents.at(-1)?.id);
      for (const documentId of await findOutdatedDocumentIds(documents)) {
        await runTransaction(async (transaction) => {
          const document = await lockEnvironmentDocument(environmentId, documentId, transaction);
          await reconcileOpenTasks(document, transaction);
          await notifyTaskChanges(document, transaction);
        });
      }
    } while (documents.length === BATCH_SIZE);
  },
};

/** Call this in the transaction of each change to users, folder access or substitutions. */
export function enqueueTaskReconciliation(environmentId: string, transaction: Transaction): Promise<void> {
  const jobKey = `${reconcileEnvironmentTasksJob.name}:${environmentId}`;
  return enqueueJob(reconcileEnvironmentTasksJob, { payload: { environmentId }, jobKey }, transaction);
}

/** A substitution starts and ends at midnight in its environment's time zone, with no write that could trigger a job. */
const reconcileAllTasksJob: Job = {
  name: 'reconcile-all-tasks',
  schedule: '*/15 * * * *',
  async run() {
    for (const { id } of await Environment.findAll({ where: { active: true } })) {
      await runTransaction((transaction) => enqueueTaskReconciliation(id, transaction));
    }
  },
};

export const reconciliationJobs = [reconcileEnvironmentTasksJob, reconcileAllTasksJob];

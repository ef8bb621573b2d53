import type { Transaction } from 'sequelize';

import { queryRows } from '../../src/database/connection.ts';
import type { Document } from '../../src/models/document.ts';
import { Task } from '../../src/models/task.ts';
import { User } from '../../src/models/user.ts';
import { getDocumentType } from '../../src/modules/document-types/get-document-type.ts';
import { renderTextPdf } from '../../src/modules/files/render-text-pdf.ts';
import { sanitizeFileName } from '../../src/modules/files/sanitize-file-name.ts';
import { writeFileContent, type StoredFile } from '../../src/modules/files/store-file.ts';
import { createDocument } from '../../src/modules/ingestion/create-document.ts';
import { indexDocument } from '../../src/modules/search-index/index-document.ts';
import { approveTask } from '../../src/modules/tasks/approve-task.ts';
import { rejectTask } from '../../src/modules/tasks/reject-task.ts';
import type { ServerContext } from '../../src/services.ts';
import { buildDemoDocuments, type DemoDocument } from './demo-documents.ts';
import { DEMO_HOST } from './demo-organisation.ts';
import { getFolderId } from './seed-organisation.ts';

const REJECT_REASON = 'Сума не збігається зі специфікацією в додатку 1.';

export function getDemoUser(login: string, transaction: Transaction): Promise<User> {
  const where = { email: `${login}@${DEMO_HOST}` };
  return User.findOne({ where, include: 'environment', rejectOnEmpty: true, transaction });
}

async function applyDecisions(document: Document, { decisions = [] }: DemoDocument, transaction: Transaction) {
  let { version } = document;
  for (const decision of decisions) {
    const where = { documentId: document.id, state: 'open' };
    const task = await Task.findOne({ where, include: 'assignee', rejectOnEmpty: true, transaction });
    const input = { documentId: document.id, taskId: task.id, version, reason: REJECT_REASON };
    const decideTask = decision === 'approve' ? approveTask : rejectTask;
    ({ version } = await decideTask(task.assignee, input, transaction));
  }
}

/** The operations use the current time, so the seed moves their timestamps into the past afterwards. */
async function backdateDocument(documentId: string, ageHours: number, transaction: Transaction): Promise<void> {
  await queryRows(
    `WITH events AS (UPDATE movement_events SET at = at - $age::interval WHERE document_id = $documentId),
       tasks AS (UPDATE tasks SET due_at = due_at - $age::interval WHERE document_id = $documentId)
     UPDATE documents SET created_at = created_at - $age::interval, updated_at = updated_at - $age::interval,
       due_at = due_at - $age::interval
     WHERE id = $documentId`,
    { documentId, age: `${ageHours} hours` },
    transaction,
  );
}

async function seedDocument(definition: DemoDocument, file: StoredFile, transaction: Transaction): Promise<void> {
  const { title, metadata, status, folder } = definition;
  const owner = await getDemoUser(definition.owner ?? 'member', transaction);
  const documentType = await getDocumentType(owner.environmentId, definition.type, transaction);
  const folderId = folder && (await getFolderId(owner.environmentId, folder, transaction));

  const document = await createDocument(owner, { documentType, title, metadata, file, folderId, status }, transaction);
  await applyDecisions(document, definition, transaction);
  await backdateDocument(document.id, definition.ageHours, transaction);
  await indexDocument(await document.reload({ transaction }), transaction);
}

export async function seedDocuments({ storage }: ServerContext, transaction: Transaction): Promise<void> {
  for (const definition of buildDemoDocuments()) {
    const pdf = await renderTextPdf(definition.title, definition.pages);
    const fileName = sanitizeFileName(`${definition.title}.pdf`);
    const file = await writeFileContent(storage, {
      ...pdf,
      source: 'generated',
      fileName,
      mimeType: 'application/pdf',
    });
    await seedDocument(definition, file, transaction);
  }
}

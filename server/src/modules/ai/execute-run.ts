import type { InferAttributes, Transaction } from 'sequelize';

import { MAX_TITLE_LENGTH } from '../../contract/limits.ts';
import { runTransaction } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';
import { AiRun, UNFINISHED_STATES } from '../../models/ai-run.ts';
import type { DocumentFile } from '../../models/document-file.ts';
import { User } from '../../models/user.ts';
import { publishDocumentChange, publishDocumentChangeToUsers } from '../../realtime/publish.ts';
import type { ServerContext } from '../../services.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { getReadableDocument } from '../documents/get-readable-document.ts';
import { runFileTask } from '../files/run-file-task.ts';
import { sanitizeFileName } from '../files/sanitize-file-name.ts';
import { storeFile } from '../files/store-file.ts';
import { createDocument } from '../ingestion/create-document.ts';
import { computeResult } from './compute-result.ts';
import { getRunnableAction } from './runnable-actions.ts';
import { loadPageTexts } from './source-text.ts';

/** Locks the document and repeats the checks of the request with the current account, folder and action. */
async function authorizeRun(run: AiRun, { languageModel }: ServerContext, transaction: Transaction) {
  const user = await User.findByPk(run.userId, { include: 'environment', rejectOnEmpty: true, transaction });
  if (!user.active || !user.environment.active) {
    throw new ApiError('document_read_forbidden', `user ${user.id} or their environment is inactive`);
  }
  const document = await getReadableDocument(user, run.documentId, { transaction, lock: transaction.LOCK.SHARE });
  const scope = { user, document, languageModel };
  const action = run.kind === 'action' ? await getRunnableAction(scope, run.actionId, transaction) : undefined;
  if (action && (action.engine !== run.method || action.outputMode !== run.outputMode)) {
    throw new ApiError(
      'ai_action_unavailable',
      `engine or outputMode of action ${action.id} changed after the request`,
    );
  }
  return { ...scope, action };
}

/** Stores the outcome. Returns false when another execution of the job has already finished the run. */
export async function finishRun(
  run: AiRun,
  outcome: Partial<InferAttributes<AiRun>>,
  transaction: Transaction,
): Promise<boolean> {
  const where = { id: run.id, state: UNFINISHED_STATES };
  const [rowCount] = await AiRun.update({ ...outcome, finishedAt: new Date() }, { where, transaction });
  if (run.kind === 'summary') {
    await publishDocumentChange(run.documentId, transaction);
  } else {
    await publishDocumentChangeToUsers(run.documentId, [run.userId], transaction);
  }
  return rowCount > 0;
}

async function finishWithDraft(run: AiRun, sourceTitle: string, text: string, context: ServerContext): Promise<void> {
  const title = `${sourceTitle} (${run.actionName})`.slice(0, MAX_TITLE_LENGTH).toWellFormed();
  const pdf = await runFileTask('renderTextDocument', { title, text });
  const description = {
    source: 'generated',
    fileName: sanitizeFileName(`${title}.pdf`),
    mimeType: 'application/pdf',
  } as const;

  await storeFile(context.storage, { ...pdf, ...description }, (file) =>
    runTransaction(async (transaction) => {
      const { user, document } = await authorizeRun(run, context, transaction);
      if (await finishRun(run, { state: 'done' }, transaction)) {
        const { environmentId, type, metadata, folderId } = document;
        const documentType = await getDocumentType(environmentId, type, transaction);
        const draft = await createDocument(
          user,
          { documentType, title, metadata, file, folderId, status: 'draft' },
          transaction,
        );
        await run.update({ createdDocumentId: draft.id }, { transaction });
      }
    }),
  );
}

/** Computes the result outside any transaction, then stores it. */
export async function executeRun(
  run: AiRun,
  file: DocumentFile,
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const scope = await runTransaction((transaction) => authorizeRun(run, context, transaction));
  await AiRun.update({ state: 'running' }, { where: { id: run.id, state: 'queued' } });

  const result = await computeResult(run.method, { ...scope, pageTexts: await loadPageTexts(file), signal });
  if (result.output?.trim() === '') {
    throw new ApiError('document_has_no_text', `method ${run.method} produced no text from file ${file.id}`);
  }
  if (result.output && run.outputMode === 'new_document') {
    await finishWithDraft(run, scope.document.title, result.output, context);
  } else {
    await runTransaction((transaction) => finishRun(run, { ...result, state: 'done' }, transaction));
  }
}

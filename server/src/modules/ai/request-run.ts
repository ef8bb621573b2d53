import type { CreationAttributes, Transaction } from 'sequelize';

import { AiRun, UNFINISHED_STATES } from '../../models/ai-run.ts';
import type { Document } from '../../models/document.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { enqueueRun } from './ai-run-job.ts';
import { getRunnableAction, type RunScope } from './runnable-actions.ts';
import { assertFileProcessable, getMainFile } from './source-text.ts';

type RunDefinition = Pick<CreationAttributes<AiRun>, 'kind' | 'method' | 'actionId' | 'actionName' | 'outputMode'>;

async function createRun(
  { user, document }: RunScope,
  definition: RunDefinition,
  transaction: Transaction,
): Promise<AiRun> {
  const file = await getMainFile(document.id, transaction);
  assertFileProcessable(file);
  const run = await AiRun.create(
    { ...definition, documentId: document.id, documentVersion: document.version, fileId: file.id, userId: user.id },
    { transaction },
  );
  await enqueueRun(run, undefined, transaction);
  await recordAuditEvent(
    user,
    {
      category: 'ai_run',
      action: run.kind === 'summary' ? 'summary_requested' : 'ai_action_requested',
      documentDisplayId: document.displayId,
      details: { ...(run.actionName && { name: run.actionName }), engine: run.method, version: document.version },
    },
    transaction,
  );
  return run;
}

export function findSummary({ id, version }: Document, transaction?: Transaction): Promise<AiRun | null> {
  return AiRun.findOne({ where: { kind: 'summary', documentId: id, documentVersion: version }, transaction });
}

/** Returns the summary of the document's version, and starts it if it is missing or failed. The caller holds the lock. */
export async function requestSummary(scope: RunScope, transaction: Transaction): Promise<AiRun> {
  const summary = await findSummary(scope.document, transaction);
  if (summary && summary.state !== 'failed') {
    // An earlier requester may have lost access, so the job checks the latest one.
    return summary.update({ userId: scope.user.id }, { transaction });
  }
  await summary?.destroy({ transaction });
  const method = scope.languageModel ? 'language_model' : 'key_sentences';
  return createRun(scope, { kind: 'summary', method }, transaction);
}

/** Returns the user's unfinished run of the action, or starts one that replaces a failed one. The caller holds the lock. */
export async function requestActionRun(scope: RunScope, actionId: string, transaction: Transaction): Promise<AiRun> {
  const { name: actionName, engine: method, outputMode } = await getRunnableAction(scope, actionId, transaction);
  const file = await getMainFile(scope.document.id, transaction);
  const where = { fileId: file.id, userId: scope.user.id, actionId };

  await AiRun.destroy({ where: { ...where, state: 'failed' }, transaction });
  const unfinishedRun = await AiRun.findOne({ where: { ...where, state: UNFINISHED_STATES }, transaction });
  return unfinishedRun ?? createRun(scope, { kind: 'action', actionId, actionName, method, outputMode }, transaction);
}

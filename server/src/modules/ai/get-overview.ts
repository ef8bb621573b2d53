import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import { AiRun } from '../../models/ai-run.ts';
import { findSummary } from './request-run.ts';
import { findRunnableActions, type RunScope } from './runnable-actions.ts';
import type { overviewSchema } from './schemas.ts';
import { serializeRunStatus, serializeSummary } from './serializers.ts';
import { getMainFile } from './source-text.ts';

const MAX_LISTED_RUN_COUNT = 10;

/** Runs on a replaced file are omitted, because their results no longer describe the document. */
export async function getOverview(scope: RunScope, transaction: Transaction): Promise<z.infer<typeof overviewSchema>> {
  const summary = await findSummary(scope.document, transaction);
  const actions = await findRunnableActions(scope, transaction);
  const file = await getMainFile(scope.document.id, transaction);
  const runs = await AiRun.findAll({
    attributes: { exclude: ['output', 'proposals'] },
    where: { kind: 'action', fileId: file.id, userId: scope.user.id },
    order: [['createdAt', 'DESC']],
    limit: MAX_LISTED_RUN_COUNT,
    transaction,
  });

  return {
    summary: summary && serializeSummary(summary),
    actions: actions.map(({ id, name, engine, outputMode }) => ({ id, name, engine, outputMode })),
    runs: runs.map(serializeRunStatus),
  };
}

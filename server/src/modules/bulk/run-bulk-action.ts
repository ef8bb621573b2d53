import type { Logger } from 'pino';
import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import type { User } from '../../models/user.ts';
import type { VersionedInput } from '../documents/get-readable-document.ts';
import { moveDocument } from '../documents/move-document.ts';
import { updateDocument } from '../documents/update-document.ts';
import { forwardTask } from '../tasks/forward-task.ts';
import type { BulkItemResult, BulkRequest } from './schemas.ts';

function runItemOperation(user: User, request: BulkRequest, item: VersionedInput, transaction: Transaction) {
  switch (request.action) {
    case 'move':
      return moveDocument(user, { ...item, folderId: request.folderId }, transaction);
    case 'update':
      return updateDocument(user, { ...item, metadata: request.metadata }, transaction);
    case 'forward':
      return forwardTask(user, { ...item, stageId: request.stageId, assigneeId: request.assigneeId }, transaction);
  }
}

function describeFailure(error: unknown, documentId: string, logger: Logger): BulkItemResult['error'] {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, details: error.details };
  }
  logger.error({ error, documentId }, 'bulk item failed');
  return { code: 'internal_error', message: `the operation on document ${documentId} failed` };
}

/** Runs the single-document operation for each item in its own transaction, so one failure affects no other item. */
export async function runBulkAction(
  user: User,
  request: BulkRequest,
  { idempotencyKey, logger }: { idempotencyKey: string | undefined; logger: Logger },
): Promise<BulkItemResult[]> {
  const results: BulkItemResult[] = [];
  for (const item of request.items) {
    const { documentId } = item;
    const itemKey = idempotencyKey && `${idempotencyKey}:${documentId}`;
    try {
      const { version } = await runIdempotentTransaction(user, itemKey, (transaction) =>
        runItemOperation(user, request, item, transaction),
      );
      results.push({ documentId, ok: true, version });
    } catch (error) {
      results.push({ documentId, ok: false, error: describeFailure(error, documentId, logger) });
    }
  }
  return results;
}

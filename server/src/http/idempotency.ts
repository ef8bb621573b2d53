import type { Transaction } from 'sequelize';

import { queryRows, runTransaction } from '../database/connection.ts';
import type { User } from '../models/user.ts';

/** Returns the stored result of a completed request, so that a replay can skip the work before its transaction. */
export async function findIdempotentResponse<Result>(
  user: User,
  idempotencyKey: string,
): Promise<{ result: Result } | undefined> {
  const [record] = await queryRows<{ response: { result: Result } }>(
    'SELECT response FROM idempotency_records WHERE user_id = $userId AND key = $key',
    { userId: user.id, key: idempotencyKey },
  );
  return record?.response;
}

/**
 * Runs `operation` at most once per user and key, and returns its JSON-serializable result.
 * A concurrent duplicate blocks on the primary key until the first request ends, then reads the stored result.
 * A failure rolls the record back, so only successes are stored.
 */
export function runIdempotentTransaction<Result>(
  user: User,
  idempotencyKey: string | undefined,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!idempotencyKey) {
    return runTransaction(operation);
  }
  const recordKey = { userId: user.id, key: idempotencyKey };

  return runTransaction(async (transaction) => {
    const [record] = await queryRows<{ response: { result: Result } | null }>(
      `INSERT INTO idempotency_records (user_id, key) VALUES ($userId, $key)
       ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key RETURNING response`,
      recordKey,
      transaction,
    );
    if (record?.response) {
      return record.response.result;
    }

    const result = await operation(transaction);
    await queryRows(
      'UPDATE idempotency_records SET response = $response WHERE user_id = $userId AND key = $key',
      { ...recordKey, response: JSON.stringify({ result }) },
      transaction,
    );
    return result;
  });
}

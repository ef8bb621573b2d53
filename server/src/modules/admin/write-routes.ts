import type { Transaction } from 'sequelize';
import type { z } from 'zod';

import { defineRoute, type Route } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { Environment } from '../../models/environment.ts';
import type { User } from '../../models/user.ts';
import { recordReferenceSchema, versionQuerySchema, type RecordReference } from './schemas.ts';

interface WriteRoute<Input, Result> {
  operationId: string;
  summary: string;
  path: string;
  operation(administrator: User, input: Input, transaction: Transaction): Promise<Result>;
}

/** Configuration writes of one environment run one at a time, so that checks across several records hold. */
export async function lockConfiguration(environmentId: string, transaction: Transaction): Promise<void> {
  await Environment.findByPk(environmentId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
}

export function runConfigurationTransaction<Result>(
  administrator: User,
  idempotencyKey: string | undefined,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runIdempotentTransaction(administrator, idempotencyKey, async (transaction) => {
    await lockConfiguration(administrator.environmentId, transaction);
    return operation(transaction);
  });
}

export function defineCreateRoute<Body>({
  operation,
  ...contract
}: WriteRoute<NoInfer<Body>, RecordReference> & { body: z.ZodType<Body> }): Route {
  return defineRoute({
    ...contract,
    method: 'post',
    access: 'administrator',
    status: 201,
    response: recordReferenceSchema,
    handle: ({ user, body, idempotencyKey }) =>
      runConfigurationTransaction(user, idempotencyKey, (transaction) => operation(user, body, transaction)),
  });
}

export function defineUpdateRoute<Body extends { version: number }>({
  operation,
  ...contract
}: WriteRoute<NoInfer<Body> & RecordReference, RecordReference> & { body: z.ZodType<Body> }): Route {
  return defineRoute({
    ...contract,
    method: 'put',
    access: 'administrator',
    params: idParamsSchema,
    response: recordReferenceSchema,
    handle: ({ user, params, body, idempotencyKey }) =>
      runConfigurationTransaction(user, idempotencyKey, (transaction) =>
        operation(user, { ...body, ...params }, transaction),
      ),
  });
}

export function defineDeleteRoute({ operation, ...contract }: WriteRoute<RecordReference, void>): Route {
  return defineRoute({
    ...contract,
    method: 'delete',
    access: 'administrator',
    params: idParamsSchema,
    query: versionQuerySchema,
    handle: ({ user, params, query, idempotencyKey }) =>
      runConfigurationTransaction(user, idempotencyKey, (transaction) =>
        operation(user, { ...query, ...params }, transaction),
      ),
  });
}

import { defineRoute } from '../../../http/define-route.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { User } from '../../../models/user.ts';
import { versionShape } from '../schemas.ts';
import { getRecord } from '../versioned-records.ts';
import { defineCreateRoute, defineUpdateRoute, runConfigurationTransaction } from '../write-routes.ts';
import { listUsers, userQuerySchema } from './list-users.ts';
import { revokeSessions } from './revoke-sessions.ts';
import { createUser, updateUser } from './save-user.ts';
import { adminUserSchema, newUserSchema, userInputSchema } from './schemas.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'listUsers',
    summary: 'Lists users by name',
    method: 'get',
    path: '/admin/users',
    access: 'administrator',
    query: userQuerySchema,
    response: createPageSchema(adminUserSchema),
    handle: ({ user, query }) => listUsers(user, query),
  }),

  defineCreateRoute({
    operationId: 'createUser',
    summary: 'Issues an account',
    path: '/admin/users',
    body: newUserSchema,
    operation: createUser,
  }),

  defineUpdateRoute({
    operationId: 'updateUser',
    summary: 'Changes or disables an account. Accounts are never deleted, because history refers to them.',
    path: '/admin/users/:id',
    body: userInputSchema.extend(versionShape),
    operation: updateUser,
  }),

  defineRoute({
    operationId: 'revokeSessions',
    summary: 'Signs a user out on every device',
    method: 'delete',
    path: '/admin/users/:id/sessions',
    access: 'administrator',
    params: idParamsSchema,
    handle: ({ user, params, idempotencyKey }) =>
      runConfigurationTransaction(user, idempotencyKey, async (transaction) =>
        revokeSessions(user, await getRecord(User, user, params.id, transaction), transaction),
      ),
  }),
];

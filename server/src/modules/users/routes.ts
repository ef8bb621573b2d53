import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { userSchema } from './schemas.ts';
import { serializeUser } from './serialize-user.ts';
import { profileChangesSchema, updateProfile } from './update-profile.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Returns the signed-in user',
    method: 'get',
    path: '/me',
    access: 'user',
    response: userSchema,
    handle: ({ user }) => serializeUser(user),
  }),

  defineRoute({
    operationId: 'updateCurrentUser',
    summary: "Changes the signed-in user's phone, language or notification preferences",
    method: 'patch',
    path: '/me',
    access: 'user',
    body: profileChangesSchema,
    response: userSchema,
    async handle({ user, body, idempotencyKey }) {
      await runIdempotentTransaction(user, idempotencyKey, (transaction) => updateProfile(user, body, transaction));
      return serializeUser(user);
    },
  }),
];

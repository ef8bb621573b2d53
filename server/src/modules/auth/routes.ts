import { z } from 'zod';

import { normalizeEmail, normalizeHost } from '../../contract/sign-in-input.ts';
import { runTransaction } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { textSchema } from '../../http/schemas.ts';
import { userSchema } from '../users/schemas.ts';
import { serializeUser } from '../users/serialize-user.ts';
import { findActiveAccount, getActiveEnvironment } from './find-account.ts';
import { createInvalidCodeError, redeemSignInCode } from './redeem-sign-in-code.ts';
import { requestSignInCode } from './request-sign-in-code.ts';
import { endSession, refreshSession } from './sessions.ts';

const accountSchema = z.object({
  host: textSchema.max(300).overwrite(normalizeHost).min(1),
  email: textSchema.max(320).overwrite(normalizeEmail).min(1),
});

const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const authRoutes = [
  defineRoute({
    operationId: 'startSignIn',
    summary: 'Emails a one-time code. An unknown email gets the same response and no mail.',
    method: 'post',
    path: '/auth/start',
    access: 'public',
    body: accountSchema,
    response: z.object({ method: z.literal('code') }),
    async handle({ body }) {
      const user = await findActiveAccount(await getActiveEnvironment(body.host), body.email);
      if (user) {
        await runTransaction((transaction) => requestSignInCode(user, transaction));
      }
      return { method: 'code' as const };
    },
  }),

  defineRoute({
    operationId: 'verifySignIn',
    summary: 'Exchanges a one-time code for a session',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: accountSchema.extend({ code: textSchema.max(20) }),
    response: sessionSchema,
    async handle({ body, context }) {
      const user = await findActiveAccount(await getActiveEnvironment(body.host), body.email);
      if (!user) {
        throw createInvalidCodeError();
      }
      const result = await runTransaction((transaction) =>
        redeemSignInCode(user, body.code, context.config.SECRET_KEY, transaction),
      );
      if (result instanceof ApiError) {
        throw result;
      }
      return { ...result, user: await serializeUser(user) };
    },
  }),

  defineRoute({
    operationId: 'refreshSession',
    summary: 'Rotates the tokens of a session',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: sessionSchema,
    async handle({ body }) {
      const { user, tokens } = await runTransaction((transaction) => refreshSession(body.refreshToken, transaction));
      return { ...tokens, user: await serializeUser(user) };
    },
  }),

  defineRoute({
    operationId: 'signOut',
    summary: 'Revokes the current session',
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    handle: ({ session }) => runTransaction((transaction) => endSession(session, transaction)),
  }),
];

import { z } from 'zod';

import { normalizeEmail, normalizeHost } from '../../contract/sign-in-input.ts';
import { SSO_CLIENTS } from '../../contract/sso-clients.ts';
import { runTransaction } from '../../database/connection.ts';
import { defineRoute } from '../../http/define-route.ts';
import { textSchema } from '../../http/schemas.ts';
import { SsoConfiguration } from '../../models/sso-configuration.ts';
import { userSchema } from '../users/schemas.ts';
import { serializeUser } from '../users/serialize-user.ts';
import { findActiveAccount, getActiveEnvironment } from './find-account.ts';
import { requestSignInCode } from './request-sign-in-code.ts';
import { endSession, refreshSession, type UserSession } from './sessions.ts';
import { completeSso } from './sso/complete-sso.ts';
import { SSO_CALLBACK_PATH } from './sso/configure-sso.ts';
import { redeemExchangeCode } from './sso/exchange-codes.ts';
import { startSso } from './sso/start-sso.ts';
import { verifyEmailCode } from './verify-email-code.ts';

const accountSchema = z.object({
  host: textSchema.max(300).overwrite(normalizeHost).min(1),
  email: textSchema.max(320).overwrite(normalizeEmail).min(1),
});

const startSchema = accountSchema.extend({
  codeChallenge: z.base64url().length(43).optional().describe('The S256 challenge of RFC 7636, for single sign-on'),
  client: z.enum(SSO_CLIENTS).default('app'),
});

const signInMethodSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('code') }),
  z.object({ method: z.literal('sso'), url: z.url() }),
]);

const signInProofSchema = z
  .union([
    accountSchema.extend({ code: textSchema.max(20) }),
    z.object({ host: accountSchema.shape.host, exchangeCode: z.string().max(200), codeVerifier: z.string().max(128) }),
  ])
  .meta({ id: 'SignInProof' });

const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

async function serializeSession({ user, tokens }: UserSession): Promise<z.infer<typeof sessionSchema>> {
  return { ...tokens, user: await serializeUser(user) };
}

export const authRoutes = [
  defineRoute({
    operationId: 'startSignIn',
    summary: 'Starts single sign-on or emails a one-time code. An unknown email gets the same response and no mail.',
    method: 'post',
    path: '/auth/start',
    access: 'public',
    body: startSchema,
    response: signInMethodSchema,
    async handle({ body, context }) {
      const environment = await getActiveEnvironment(body.host);
      const user = await findActiveAccount(environment, body.email);
      const ssoConfiguration = await SsoConfiguration.findByPk(environment.id);
      if (ssoConfiguration) {
        return { method: 'sso' as const, url: await startSso(ssoConfiguration, body, context) };
      }
      if (user) {
        await runTransaction((transaction) => requestSignInCode(user, transaction));
      }
      return { method: 'code' as const };
    },
  }),

  defineRoute({
    operationId: 'completeSso',
    summary: "Receives the identity provider's response and redirects to the client with `exchangeCode` or `error`",
    method: 'get',
    path: SSO_CALLBACK_PATH,
    access: 'public',
    status: 302,
    rawContentType: 'text/plain',
    async handle({ request, response, context }) {
      response.redirect(await completeSso(new URLSearchParams(request.url.replace(/^[^?]*/, '')), context));
    },
  }),

  defineRoute({
    operationId: 'verifySignIn',
    summary: 'Exchanges an emailed code, or the exchange code of a single sign-on, for a session',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: signInProofSchema,
    response: sessionSchema,
    async handle({ body, context }) {
      const environment = await getActiveEnvironment(body.host);
      if ('code' in body) {
        return serializeSession(await verifyEmailCode(environment, body, context.config.SECRET_KEY));
      }
      return serializeSession(
        await runTransaction((transaction) => redeemExchangeCode(environment, body, transaction)),
      );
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
      return serializeSession(await runTransaction((transaction) => refreshSession(body.refreshToken, transaction)));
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

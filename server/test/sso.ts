import { createHash } from 'node:crypto';

import { startFakeIdentityProvider } from '../dev/sso/fake-identity-provider.ts';
import { runTransaction } from '../src/database/connection.ts';
import { generateToken } from '../src/modules/auth/generate-token.ts';
import { configureSso } from '../src/modules/auth/sso/configure-sso.ts';
import { createAnonymousClient } from './client.ts';
import { createEnvironment, createUser } from './factories.ts';
import { testServer } from './server.ts';

export const CODE_VERIFIER = generateToken();
const CODE_CHALLENGE = createHash('sha256').update(CODE_VERIFIER).digest('base64url');

/** The identity provider of the current test file: `{ ssoInput, stop }`. */
export const provider = {};

export async function startProvider() {
  Object.assign(provider, await startFakeIdentityProvider(testServer.url));
  return provider.stop;
}

export function enableSso(environment, overrides = {}) {
  const input = { ...provider.ssoInput, ...overrides };
  return runTransaction((transaction) =>
    configureSso(environment, input, testServer.context.config.SECRET_KEY, transaction),
  );
}

export async function createSsoUser(userOverrides = {}, ssoOverrides = {}) {
  const user = await createUser(await createEnvironment(), userOverrides);
  await enableSso(user.environment, ssoOverrides);
  return user;
}

export function postStart({ environment, email }, body = {}) {
  return createAnonymousClient()
    .post('/auth/start')
    .send({ host: environment.host, email, codeChallenge: CODE_CHALLENGE, ...body });
}

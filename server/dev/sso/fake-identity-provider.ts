import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';
import Provider, { type ClientMetadata, type Configuration } from 'oidc-provider';

import { SSO_CALLBACK_PATH } from '../../src/modules/auth/sso/configure-sso.ts';
import { renderLoginPage } from './login-page.ts';

const TTL_SECONDS = 3600;

/** Any email signs in. The local part `unverified` gets a false claim, and `unclaimed` gets none. */
function getClaims(email: string) {
  const isVerified = email.startsWith('unclaimed@') ? undefined : !email.startsWith('unverified@');
  return { sub: email, email, email_verified: isVerified };
}

function buildConfiguration(client: ClientMetadata): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [client],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()], short: { signed: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, TTL_SECONDS]),
    ),
    findAccount: (_context, email) => ({ accountId: email, claims: () => getClaims(email) }),
    // The library's own login and error pages load a font from another host.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    renderError(context, error) {
      context.body = error;
    },
  };
}

/** A browser withholds cookies from the preview's cross-site frame, so they are rebuilt from the id in the path. */
const replaceCookies: RequestHandler = (request, _response, next) => {
  const interactionId = request.path.match(/^\/(?:interaction|auth)\/([\w-]+)$/)?.[1];
  request.headers.cookie = interactionId && `_interaction=${interactionId}; _interaction_resume=${interactionId}`;
  next();
};

function createProviderApp(provider: Provider, clientId: string) {
  async function grantAccess(accountId: string) {
    const grant = new provider.Grant({ accountId, clientId });
    grant.addOIDCScope('openid email');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  }

  return express()
    .use(replaceCookies)
    .get('/interaction/:id', async (request, response) => {
      const { params } = await provider.interactionDetails(request, response);
      response.send(renderLoginPage(String(params.login_hint ?? '')));
    })
    .post('/interaction/:id', express.urlencoded(), async (request, response) => {
      const result = request.body.cancel ? { error: 'access_denied' } : await grantAccess(request.body.email);
      await provider.interactionFinished(request, response, result);
    })
    .use(provider.callback());
}

/**
 * Starts oidc-provider on a free port of the host in `serverUrl`, with that server as its one client.
 * `ssoInput` is the input of `configureSso`.
 */
export async function startFakeIdentityProvider(serverUrl: string, overrides: Configuration = {}) {
  const { hostname } = new URL(serverUrl);
  const server = createServer();
  await once(server.listen(0, hostname), 'listening');

  const issuer = `http://${hostname}:${(server.address() as AddressInfo).port}`;
  const [clientId, clientSecret] = ['paraph', randomUUID()];
  const client = { client_id: clientId, client_secret: clientSecret, redirect_uris: [serverUrl + SSO_CALLBACK_PATH] };
  const provider = new Provider(issuer, { ...buildConfiguration(client), ...overrides });
  server.on('request', createProviderApp(provider, clientId));

  return {
    ssoInput: { issuer, clientId, clientSecret, serverUrl },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

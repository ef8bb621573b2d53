import * as oidc from 'openid-client';

const REQUEST_TIMEOUT_SECONDS = 8;

export interface ProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

/** The values that bind the provider's response to one authorization request. */
interface AuthorizationChecks {
  state: string;
  nonce: string;
  pkceCodeVerifier: string;
}

export interface Identity {
  email: string | undefined;
  /** Undefined when the provider sends no `email_verified` claim. */
  isEmailVerified: boolean | undefined;
}

/** `message` holds no secret. `oauthError` is the provider's error code, such as `access_denied`. */
export class IdentityProviderError extends Error {
  constructor(
    message: string,
    readonly oauthError?: string,
  ) {
    super(message);
  }
}

function getOauthError(error: Error): string | undefined {
  if (error instanceof oidc.WWWAuthenticateChallengeError) {
    return error.cause[0]?.parameters.error ?? 'invalid_client';
  }
  const hasCode = error instanceof oidc.AuthorizationResponseError || error instanceof oidc.ResponseBodyError;
  return hasCode ? error.error : undefined;
}

function createClientAuthentication(clientSecret: string): oidc.ClientAuth {
  return (server, ...request) => {
    const supportsPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    const authenticateClient = supportsPost
      ? oidc.ClientSecretPost(clientSecret)
      : oidc.ClientSecretBasic(clientSecret);
    return authenticateClient(server, ...request);
  };
}

/** Reads the discovery document and runs `operation`. Every failure becomes an `IdentityProviderError`. */
function callProvider<Result>(
  { issuer, clientId, clientSecret }: ProviderSettings,
  operation: (client: oidc.Configuration) => Promise<Result>,
): Promise<Result> {
  const issuerUrl = new URL(issuer);
  const options = {
    timeout: REQUEST_TIMEOUT_SECONDS,
    execute: issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  };
  return oidc
    .discovery(issuerUrl, clientId, undefined, createClientAuthentication(clientSecret), options)
    .then(operation)
    .catch((error: Error) => {
      const oauthError = getOauthError(error);
      const reason = oauthError ?? (error.cause instanceof Error ? error.cause : error).message;
      throw new IdentityProviderError(
        `a request to issuer ${issuer} as client ${clientId} failed: ${reason}`,
        oauthError,
      );
    });
}

export function buildAuthorizationUrl(
  settings: ProviderSettings,
  { state, nonce, pkceCodeVerifier }: AuthorizationChecks,
  email: string,
): Promise<string> {
  return callProvider(settings, async (client) => {
    const url = oidc.buildAuthorizationUrl(client, {
      redirect_uri: settings.redirectUri,
      scope: 'openid email',
      login_hint: email,
      state,
      nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(pkceCodeVerifier),
      code_challenge_method: 'S256',
    });
    return url.href;
  });
}

/** Redeems the authorization code in `callbackQuery`, which is the query string of the provider's redirect. */
export function fetchIdentity(
  settings: ProviderSettings,
  { state, nonce, pkceCodeVerifier }: AuthorizationChecks,
  callbackQuery: URLSearchParams,
): Promise<Identity> {
  return callProvider(settings, async (client) => {
    const callbackUrl = new URL(`?${callbackQuery}`, settings.redirectUri);
    const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier };
    const tokens = await oidc.authorizationCodeGrant(client, callbackUrl, checks);
    // With expectedNonce, the library refuses a response that has no ID token.
    const idToken = tokens.claims() as oidc.IDToken;

    // A provider can send the email claims in the ID token or only from its userinfo endpoint.
    const isComplete = idToken.email !== undefined && idToken.email_verified !== undefined;
    const needsUserInfo = !isComplete && client.serverMetadata().userinfo_endpoint;
    const userInfo = needsUserInfo ? await oidc.fetchUserInfo(client, tokens.access_token, idToken.sub) : undefined;
    const { email, email_verified: verifiedClaim } = userInfo?.email ? userInfo : idToken;
    return {
      email: typeof email === 'string' ? email : undefined,
      // Some providers send this claim as a string.
      isEmailVerified: verifiedClaim === undefined ? undefined : String(verifiedClaim) === 'true',
    };
  });
}

/**
 * Throws unless the provider is reachable and accepts the client's credentials.
 * It redeems an invalid code: a provider authenticates the client before it refuses the code.
 */
export async function checkProviderConnection(settings: ProviderSettings): Promise<void> {
  const grant = { code: 'invalid', redirect_uri: settings.redirectUri, code_verifier: oidc.randomPKCECodeVerifier() };
  await callProvider(settings, (client) =>
    oidc.genericGrantRequest(client, 'authorization_code', grant).catch((error: Error) => {
      if (getOauthError(error) !== 'invalid_grant') {
        throw error;
      }
    }),
  );
}

import { fetchIdentity, IdentityProviderError, type Identity } from '../../../adapters/identity-provider.ts';
import { normalizeEmail } from '../../../contract/sign-in-input.ts';
import { SSO_RETURN_URLS } from '../../../contract/sso-clients.ts';
import { ApiError, type ErrorCode } from '../../../errors.ts';
import type { Environment } from '../../../models/environment.ts';
import { SsoConfiguration } from '../../../models/sso-configuration.ts';
import type { User } from '../../../models/user.ts';
import type { ServerContext } from '../../../services.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { findActiveAccount, getActiveEnvironment } from '../find-account.ts';
import { decryptProviderSettings } from './configure-sso.ts';
import { createExchangeCode } from './exchange-codes.ts';
import { decodeState, type SsoAttempt } from './sso-attempt.ts';

/** Single sign-on never creates an account. */
async function getIdentityAccount(environment: Environment, { email, isEmailVerified }: Identity): Promise<User> {
  const user = email && isEmailVerified && (await findActiveAccount(environment, normalizeEmail(email)));
  if (user) {
    return user;
  }
  const code = email && isEmailVerified ? 'sso_account_not_found' : 'sso_email_unverified';
  await recordAuditEvent(
    { id: null, environmentId: environment.id },
    { category: 'sign_in', action: code, details: { email: email ?? '' } },
  );
  throw new ApiError(code, 'the identity must have the verified email of an account');
}

async function authenticateUser(
  attempt: SsoAttempt & { state: string },
  query: URLSearchParams,
  secretKey: string,
): Promise<User> {
  const environment = await getActiveEnvironment(attempt.host);
  const configuration = await SsoConfiguration.findByPk(environment.id);
  if (!configuration || attempt.expiresAtMs <= Date.now()) {
    throw new ApiError('sso_failed', 'state has expired');
  }
  const identity = await fetchIdentity(decryptProviderSettings(configuration, secretKey), attempt, query);
  const isEmailVerified = identity.isEmailVerified ?? configuration.assumeEmailVerified;
  return getIdentityAccount(environment, { ...identity, isEmailVerified });
}

function getExpectedErrorCode(error: unknown): ErrorCode | undefined {
  if (error instanceof IdentityProviderError && error.oauthError === 'access_denied') {
    return 'sso_denied';
  }
  return error instanceof ApiError ? error.code : undefined;
}

/** Handles the provider's redirect. Returns the client's URL with an exchange code or an error code. */
export async function completeSso(query: URLSearchParams, { config, logger }: ServerContext): Promise<string> {
  const state = query.get('state') ?? '';
  const attempt = decodeState(state, config.SECRET_KEY);
  if (!attempt) {
    // Only a valid state names the client, and most sign-ins come from the app.
    return `${SSO_RETURN_URLS.app}?error=sso_failed`;
  }

  try {
    const user = await authenticateUser({ ...attempt, state }, query, config.SECRET_KEY);
    return `${SSO_RETURN_URLS[attempt.client]}?exchangeCode=${await createExchangeCode(user, attempt.codeChallenge)}`;
  } catch (error) {
    const code = getExpectedErrorCode(error);
    if (!code) {
      logger.error({ error, host: attempt.host }, 'completing single sign-on failed');
    }
    return `${SSO_RETURN_URLS[attempt.client]}?error=${code ?? 'sso_failed'}`;
  }
}

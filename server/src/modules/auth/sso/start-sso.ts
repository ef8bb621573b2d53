import { addMinutes } from 'date-fns/addMinutes';

import { buildAuthorizationUrl } from '../../../adapters/identity-provider.ts';
import type { SsoClient } from '../../../contract/sso-clients.ts';
import { ApiError } from '../../../errors.ts';
import type { SsoConfiguration } from '../../../models/sso-configuration.ts';
import type { ServerContext } from '../../../services.ts';
import { generateToken } from '../generate-token.ts';
import { decryptProviderSettings } from './configure-sso.ts';
import { encodeState } from './sso-attempt.ts';

const ATTEMPT_LIFETIME_MINUTES = 15;

/** Returns the URL of the provider's login page. */
export async function startSso(
  configuration: SsoConfiguration,
  { host, email, client, codeChallenge }: { host: string; email: string; client: SsoClient; codeChallenge?: string },
  { config, logger }: ServerContext,
): Promise<string> {
  if (!codeChallenge) {
    const problem = `is required, because environment ${host} uses single sign-on`;
    throw new ApiError('validation_failed', `codeChallenge ${problem}`, { codeChallenge: problem });
  }
  const checks = { nonce: generateToken(), pkceCodeVerifier: generateToken() };
  const expiresAtMs = addMinutes(new Date(), ATTEMPT_LIFETIME_MINUTES).getTime();
  const state = encodeState({ ...checks, host, client, codeChallenge, expiresAtMs }, config.SECRET_KEY);

  try {
    const settings = decryptProviderSettings(configuration, config.SECRET_KEY);
    return await buildAuthorizationUrl(settings, { ...checks, state }, email);
  } catch (error) {
    logger.error({ error, host }, 'starting single sign-on failed');
    throw new ApiError(
      'sso_provider_unavailable',
      'the identity provider is unavailable; the server log has the cause',
    );
  }
}

import { runTransaction } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';
import type { Environment } from '../../models/environment.ts';
import { SsoConfiguration } from '../../models/sso-configuration.ts';
import { findActiveAccount } from './find-account.ts';
import { createInvalidCodeError, redeemSignInCode } from './redeem-sign-in-code.ts';
import type { UserSession } from './sessions.ts';

/** Opens its own transaction, which commits a failed attempt before the error is thrown. */
export async function verifyEmailCode(
  environment: Environment,
  { email, code }: { email: string; code: string },
  secretKey: string,
): Promise<UserSession> {
  if (await SsoConfiguration.findByPk(environment.id)) {
    throw new ApiError(
      'sso_required',
      `environment ${environment.host} uses single sign-on and accepts no emailed code`,
    );
  }
  const user = await findActiveAccount(environment, email);
  if (!user) {
    throw createInvalidCodeError();
  }
  const result = await runTransaction((transaction) => redeemSignInCode(user, code, secretKey, transaction));
  if (result instanceof ApiError) {
    throw result;
  }
  return { user, tokens: result };
}

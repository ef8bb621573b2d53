import { createHash } from 'node:crypto';

import { ApiError } from '../errors.ts';
import type { Environment } from '../models/environment.ts';
import { Session } from '../models/session.ts';
import type { User } from '../models/user.ts';

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function assertEnvironmentActive(environment: Environment): void {
  if (!environment.active) {
    throw new ApiError('environment_inactive', `environment ${environment.host} is inactive`);
  }
}

export function assertAccountActive(user: User): void {
  assertEnvironmentActive(user.environment);
  if (!user.active) {
    throw new ApiError('account_disabled', 'the account is disabled');
  }
}

/** Returns the session with `user.environment` loaded. Nothing is cached, so account changes apply at once. */
export async function authenticateToken(accessToken: string | undefined): Promise<Session> {
  if (!accessToken) {
    throw new ApiError('unauthenticated', 'the Authorization header must hold a bearer token');
  }
  const accessTokenHash = hashToken(accessToken);
  const session = await Session.findOne({
    where: { accessTokenHash },
    include: { association: 'user', include: ['environment'] },
  });
  if (!session || session.accessExpiresAt <= new Date()) {
    throw new ApiError('unauthenticated', 'accessToken is unknown or expired');
  }
  assertAccountActive(session.user);

  if (session.previousRefreshTokenHash) {
    await Session.update({ previousRefreshTokenHash: null }, { where: { accessTokenHash } });
  }
  return session;
}

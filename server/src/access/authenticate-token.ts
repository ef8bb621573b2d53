import { createHash } from 'node:crypto';

import type { InferAttributes } from 'sequelize';

import { buildColumnList } from '../database/build-column-list.ts';
import { queryPreparedRows } from '../database/read-pool.ts';
import { ApiError } from '../errors.ts';
import { Environment } from '../models/environment.ts';
import { Session } from '../models/session.ts';
import { User } from '../models/user.ts';

type SessionRow = InferAttributes<Session> & { user: InferAttributes<User>; environment: InferAttributes<Environment> };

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

/** Every request runs this. `Session.findOne` with the two associations takes several times as long. */
async function findSession(accessTokenHash: string): Promise<Session | undefined> {
  const [row] = await queryPreparedRows<SessionRow>(
    `SELECT session.*, to_json(account) AS "user", to_json(environment) AS environment
     FROM (SELECT ${buildColumnList(Session)} FROM sessions WHERE access_token_hash = $1) AS session
     JOIN (SELECT ${buildColumnList(User)} FROM users) AS account ON account.id = session."userId"
     JOIN (SELECT ${buildColumnList(Environment)} FROM environments) AS environment
       ON environment.id = account."environmentId"`,
    [accessTokenHash],
  );
  if (!row) {
    return undefined;
  }
  const { user, environment, ...sessionAttributes } = row;
  const storedRowOptions = { raw: true, isNewRecord: false };
  const session = Session.build(sessionAttributes, storedRowOptions);
  session.user = User.build(user, storedRowOptions);
  session.user.environment = Environment.build(environment, storedRowOptions);
  return session;
}

/** Returns the session with `user.environment` loaded. Nothing is cached, so account changes apply at once. */
export async function authenticateToken(accessToken: string | undefined): Promise<Session> {
  if (!accessToken) {
    throw new ApiError('unauthenticated', 'the Authorization header must hold a bearer token');
  }
  const accessTokenHash = hashToken(accessToken);
  const session = await findSession(accessTokenHash);
  if (!session || session.accessExpiresAt <= new Date()) {
    throw new ApiError('unauthenticated', 'accessToken is unknown or expired');
  }
  assertAccountActive(session.user);

  if (session.previousRefreshTokenHash) {
    await Session.update({ previousRefreshTokenHash: null }, { where: { accessTokenHash } });
  }
  return session;
}

import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { Op, type Transaction } from 'sequelize';

import { assertAccountActive, hashToken } from '../../access/authenticate-token.ts';
import { ApiError } from '../../errors.ts';
import { Session } from '../../models/session.ts';
import { User } from '../../models/user.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { generateToken } from './generate-token.ts';

const ACCESS_TOKEN_LIFETIME_HOURS = 12;
const REFRESH_TOKEN_LIFETIME_DAYS = 30;

export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface UserSession {
  user: User;
  tokens: SessionTokens;
}

function generateTokens(): SessionTokens {
  return { accessToken: generateToken(), refreshToken: generateToken() };
}

function getTokenColumns(tokens: SessionTokens) {
  return {
    accessTokenHash: hashToken(tokens.accessToken),
    accessExpiresAt: addHours(new Date(), ACCESS_TOKEN_LIFETIME_HOURS),
    refreshTokenHash: hashToken(tokens.refreshToken),
    refreshExpiresAt: addDays(new Date(), REFRESH_TOKEN_LIFETIME_DAYS),
  };
}

export async function createSession(user: User, transaction: Transaction): Promise<SessionTokens> {
  const tokens = generateTokens();
  await Session.create({ userId: user.id, ...getTokenColumns(tokens) }, { transaction });
  await recordAuditEvent(user, { category: 'sign_in', action: 'signed_in' }, transaction);
  return tokens;
}

/** Rotates both tokens. `refreshToken` stays valid until one of the new tokens is used. */
export async function refreshSession(refreshToken: string, transaction: Transaction): Promise<UserSession> {
  const tokenHash = hashToken(refreshToken);
  const session = await Session.findOne({
    where: { [Op.or]: [{ refreshTokenHash: tokenHash }, { previousRefreshTokenHash: tokenHash }] },
    lock: true,
    transaction,
  });
  if (!session || session.refreshExpiresAt <= new Date()) {
    throw new ApiError('refresh_token_invalid', 'refreshToken is unknown, expired or revoked');
  }
  const user = await User.findByPk(session.userId, { include: 'environment', rejectOnEmpty: true, transaction });
  assertAccountActive(user);

  const tokens = generateTokens();
  await session.update({ ...getTokenColumns(tokens), previousRefreshTokenHash: tokenHash }, { transaction });
  return { user, tokens };
}

export async function endSession(session: Session, transaction: Transaction): Promise<void> {
  await session.destroy({ transaction });
  await recordAuditEvent(session.user, { category: 'sign_in', action: 'signed_out' }, transaction);
}

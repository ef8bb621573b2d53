import { createHash } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { Op, type Transaction } from 'sequelize';

import { assertAccountActive, hashToken } from '../../../access/authenticate-token.ts';
import { ApiError } from '../../../errors.ts';
import type { Environment } from '../../../models/environment.ts';
import { ExchangeCode } from '../../../models/exchange-code.ts';
import { User } from '../../../models/user.ts';
import { generateToken } from '../generate-token.ts';
import { createSession, type UserSession } from '../sessions.ts';

const EXCHANGE_CODE_LIFETIME_MINUTES = 2;

export async function createExchangeCode(user: User, codeChallenge: string): Promise<string> {
  const exchangeCode = generateToken();
  const expiresAt = addMinutes(new Date(), EXCHANGE_CODE_LIFETIME_MINUTES);
  await ExchangeCode.create({ codeHash: hashToken(exchangeCode), userId: user.id, codeChallenge, expiresAt });
  return exchangeCode;
}

export async function redeemExchangeCode(
  environment: Environment,
  { exchangeCode, codeVerifier }: { exchangeCode: string; codeVerifier: string },
  transaction: Transaction,
): Promise<UserSession> {
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const row = await ExchangeCode.findOne({
    where: { codeHash: hashToken(exchangeCode), codeChallenge, expiresAt: { [Op.gt]: new Date() } },
    lock: true,
    transaction,
  });
  const user = row && (await User.findByPk(row.userId, { include: 'environment', transaction }));
  if (!row || user?.environmentId !== environment.id) {
    throw new ApiError(
      'sso_failed',
      'exchangeCode is unknown, expired or used, or does not match codeVerifier and host',
    );
  }
  assertAccountActive(user);

  await row.destroy({ transaction });
  return { user, tokens: await createSession(user, transaction) };
}

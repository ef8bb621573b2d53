import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { SignInCode } from '../../models/sign-in-code.ts';
import type { User } from '../../models/user.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { createSession, type SessionTokens } from './sessions.ts';
import {
  CODE_LIFETIME_MINUTES,
  getCreatedWithinCondition,
  hashSignInCode,
  MAX_FAILED_ATTEMPT_COUNT,
} from './sign-in-code-policy.ts';

export function createInvalidCodeError(): ApiError {
  return new ApiError('sign_in_code_invalid', 'code is incorrect, expired or already used');
}

/** Returns the error instead of throwing it, so that the transaction commits the failed attempt. */
export async function redeemSignInCode(
  user: User,
  code: string,
  secretKey: string,
  transaction: Transaction,
): Promise<SessionTokens | ApiError> {
  const unexpiredCodes = await SignInCode.findAll({
    where: { userId: user.id, ...getCreatedWithinCondition(CODE_LIFETIME_MINUTES) },
    order: ['id'],
    lock: true,
    transaction,
  });
  const usableCodes = unexpiredCodes.filter((row) => row.failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT);
  if (unexpiredCodes.length === 0) {
    return createInvalidCodeError();
  }
  if (usableCodes.length === 0) {
    return new ApiError('too_many_code_attempts', `a code allows at most ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`);
  }

  const codeHash = hashSignInCode(code, user.id, secretKey);
  if (!usableCodes.some((row) => row.codeHash === codeHash)) {
    await SignInCode.increment('failedAttemptCount', { where: { id: usableCodes.map((row) => row.id) }, transaction });
    await recordAuditEvent(user, { category: 'sign_in', action: 'sign_in_failed' }, transaction);
    return createInvalidCodeError();
  }

  await SignInCode.destroy({ where: { userId: user.id }, transaction });
  return createSession(user, transaction);
}

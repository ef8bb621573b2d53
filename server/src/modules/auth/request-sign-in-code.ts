import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { SignInCode } from '../../models/sign-in-code.ts';
import { User } from '../../models/user.ts';
import { sendSignInCodeJob } from './send-sign-in-code-job.ts';
import { getCreatedWithinCondition, MAX_UNUSED_CODE_COUNT, UNUSED_CODE_WINDOW_MINUTES } from './sign-in-code-policy.ts';

/** A user is waiting for this mail, so it runs before other queued jobs. */
const SIGN_IN_MAIL_PRIORITY = -10;

export async function requestSignInCode(user: User, transaction: Transaction): Promise<void> {
  // The row lock makes the count and the insert atomic under concurrent requests.
  await User.findByPk(user.id, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
  const unusedCodeCount = await SignInCode.count({
    where: { userId: user.id, ...getCreatedWithinCondition(UNUSED_CODE_WINDOW_MINUTES) },
    transaction,
  });
  if (unusedCodeCount >= MAX_UNUSED_CODE_COUNT) {
    const message = `an account can have at most ${MAX_UNUSED_CODE_COUNT} unused codes`;
    throw new ApiError('too_many_sign_in_codes', `${message} in ${UNUSED_CODE_WINDOW_MINUTES} minutes`);
  }

  const { id: signInCodeId } = await SignInCode.create({ userId: user.id }, { transaction });
  await enqueueJob(sendSignInCodeJob, { payload: { signInCodeId }, priority: SIGN_IN_MAIL_PRIORITY }, transaction);
}

import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '../../contract/limits.ts';
import type { Job } from '../../jobs/job.ts';
import { SignInCode } from '../../models/sign-in-code.ts';
import { User, type Language } from '../../models/user.ts';
import { CODE_LIFETIME_MINUTES, getCreatedWithinCondition, hashSignInCode } from './sign-in-code-policy.ts';

const MAIL_TEMPLATES: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your Paraph sign-in code',
    text:
      `Your sign-in code is ${code}. It is valid for ${CODE_LIFETIME_MINUTES} minutes.\n` +
      'If you did not ask for it, ignore this message.',
  }),
  uk: (code) => ({
    subject: 'Ваш код для входу в Paraph',
    text:
      `Ваш код для входу: ${code}. Він дійсний ${CODE_LIFETIME_MINUTES} хвилин.\n` +
      'Якщо ви його не запитували, не зважайте на цей лист.',
  }),
};

/** Generates the code here, so that its plain text is never in the job table. */
export const sendSignInCodeJob: Job<{ signInCodeId: string }> = {
  name: 'send-sign-in-code',
  async run({ signInCodeId }, { config, mailer }) {
    const signInCode = await SignInCode.findOne({
      where: { id: signInCodeId, sentAt: null, ...getCreatedWithinCondition(CODE_LIFETIME_MINUTES) },
    });
    if (!signInCode) {
      return;
    }
    const user = await User.findByPk(signInCode.userId, { rejectOnEmpty: true });
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

    await signInCode.update({ codeHash: hashSignInCode(code, user.id, config.SECRET_KEY) });
    await mailer.sendMail({ to: user.email, ...MAIL_TEMPLATES[user.language](code) });
    await signInCode.update({ sentAt: new Date() });
  },
};

import type { Transaction } from 'sequelize';

import { ExchangeCode } from '../../../models/exchange-code.ts';
import { Session } from '../../../models/session.ts';
import { SignInCode } from '../../../models/sign-in-code.ts';
import type { User } from '../../../models/user.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';

/** Signs the user out on every device and invalidates their unused sign-in and exchange codes. */
export async function revokeSessions(administrator: User, user: User, transaction: Transaction): Promise<void> {
  // Codes first: this waits for a sign-in that holds them, so its new session is deleted too.
  await SignInCode.destroy({ where: { userId: user.id }, transaction });
  await ExchangeCode.destroy({ where: { userId: user.id }, transaction });
  const sessionCount = await Session.destroy({ where: { userId: user.id }, transaction });

  const details = { email: user.email, sessionCount };
  await recordAuditEvent(
    administrator,
    { category: 'configuration', action: 'sessions_revoked', details },
    transaction,
  );
}

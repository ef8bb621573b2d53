import type { Transaction } from 'sequelize';

import type { Environment } from '../../../models/environment.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';

/** An inactive environment answers 503 and keeps its data and sessions. */
export async function setEnvironmentStatus(environment: Environment, active: boolean, transaction: Transaction) {
  if (environment.active === active) {
    return;
  }
  await environment.update({ active }, { transaction });
  await recordAuditEvent(
    { id: null, environmentId: environment.id },
    { category: 'configuration', action: 'environment_updated', details: { active } },
    transaction,
  );
}

import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { assertVersionCurrent } from '../../../http/assert-version-current.ts';
import { Environment } from '../../../models/environment.ts';
import type { User } from '../../../models/user.ts';
import { enqueueTaskReconciliation } from '../../tasks/reconciliation-jobs.ts';
import { nameSchema, timeZoneSchema, versionShape, type RecordReference } from '../schemas.ts';
import { saveRecord } from '../versioned-records.ts';

export const environmentSettingsSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  requireAppLock: z.boolean(),
  blockScreenCapture: z.boolean(),
  ...versionShape,
});

export async function updateEnvironment(
  administrator: User,
  { version, ...settings }: z.infer<typeof environmentSettingsSchema>,
  transaction: Transaction,
): Promise<RecordReference> {
  const environment = await Environment.findByPk(administrator.environmentId, { rejectOnEmpty: true, transaction });
  assertVersionCurrent(environment, version);
  environment.set(settings);

  // The time zone decides which substitutions are current.
  if (environment.changed('timeZone')) {
    await enqueueTaskReconciliation(environment.id, transaction);
  }
  return saveRecord(administrator, environment, { action: 'environment_updated', details: settings }, transaction);
}

import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { isValidHost, normalizeHost } from '../../../contract/sign-in-input.ts';
import { ApiError } from '../../../errors.ts';
import { textSchema } from '../../../http/schemas.ts';
import { Environment } from '../../../models/environment.ts';
import { LANGUAGES, User } from '../../../models/user.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { emailSchema, nameSchema, timeZoneSchema } from '../schemas.ts';

export const newEnvironmentSchema = z.object({
  host: textSchema.overwrite(normalizeHost).refine(isValidHost, 'must be a host name, such as docs.example.com'),
  name: nameSchema,
  timeZone: timeZoneSchema,
  adminEmail: emailSchema,
  adminName: nameSchema,
  language: z.enum(LANGUAGES),
});

/** Creates an environment with its first administrator, who has no role and therefore reads no document. */
export async function createEnvironment(
  input: z.infer<typeof newEnvironmentSchema>,
  transaction: Transaction,
): Promise<Environment> {
  const { host, name, timeZone, adminEmail: email, adminName: displayName, language } = input;
  if (await Environment.findOne({ where: { host }, transaction })) {
    throw new ApiError('duplicate_value', `an environment with host ${host} already exists`, { attribute: 'host' });
  }

  const environment = await Environment.create({ host, name, timeZone }, { transaction });
  const environmentId = environment.id;
  await User.create({ environmentId, email, displayName, language, isAdministrator: true }, { transaction });
  await recordAuditEvent(
    { id: null, environmentId },
    { category: 'configuration', action: 'environment_created', details: { name, email } },
    transaction,
  );
  return environment;
}

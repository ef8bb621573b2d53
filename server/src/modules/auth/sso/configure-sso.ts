import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { IdentityProviderError, type ProviderSettings } from '../../../adapters/identity-provider.ts';
import { queryRows } from '../../../database/connection.ts';
import { textSchema } from '../../../http/schemas.ts';
import type { Environment } from '../../../models/environment.ts';
import { SsoConfiguration } from '../../../models/sso-configuration.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { decryptText, encryptText } from './encryption.ts';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';

const secureUrlSchema = z
  .url()
  .regex(/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/, 'must use https, except on loopback');

export const ssoInputSchema = z.object({
  issuer: secureUrlSchema,
  clientId: textSchema.min(1),
  clientSecret: z.string().min(1),
  /** The origin at which browsers reach this server. The default is `https://<environment host>`. */
  serverUrl: secureUrlSchema.optional(),
  assumeEmailVerified: z.boolean().optional(),
});

type SsoInput = z.infer<typeof ssoInputSchema>;

export function buildProviderSettings(environment: Environment, input: SsoInput): ProviderSettings {
  const { issuer, clientId, clientSecret, serverUrl = `https://${environment.host}` } = input;
  return { issuer, clientId, clientSecret, redirectUri: new URL(SSO_CALLBACK_PATH, serverUrl).href };
}

export function decryptProviderSettings(configuration: SsoConfiguration, secretKey: string): ProviderSettings {
  const { issuer, clientId, redirectUri, encryptedClientSecret } = configuration;
  const clientSecret = decryptText(encryptedClientSecret, secretKey, 'sso-client-secret');
  if (!clientSecret) {
    throw new IdentityProviderError(`the secret of client ${clientId} was encrypted with another SECRET_KEY`);
  }
  return { issuer, clientId, clientSecret, redirectUri };
}

/** Creates or replaces the configuration. Creating it revokes the sessions that emailed codes opened. */
export async function configureSso(
  environment: Environment,
  input: SsoInput,
  secretKey: string,
  transaction: Transaction,
): Promise<void> {
  const environmentId = environment.id;
  if (!(await SsoConfiguration.findByPk(environmentId, { transaction }))) {
    const sql = 'DELETE FROM sessions USING users WHERE users.id = user_id AND environment_id = $environmentId';
    await queryRows(sql, { environmentId }, transaction);
  }

  const { clientSecret, ...settings } = buildProviderSettings(environment, input);
  const details = { ...settings, assumeEmailVerified: input.assumeEmailVerified ?? false };
  const encryptedClientSecret = encryptText(clientSecret, secretKey, 'sso-client-secret');
  await SsoConfiguration.upsert({ ...details, environmentId, encryptedClientSecret }, { transaction });
  await recordAuditEvent(
    { id: null, environmentId },
    { category: 'configuration', action: 'sso_configured', details },
    transaction,
  );
}

/** Returns the environment to emailed codes. The result is false when it had no configuration. */
export async function removeSso({ id: environmentId }: Environment, transaction: Transaction): Promise<boolean> {
  const wasConfigured = (await SsoConfiguration.destroy({ where: { environmentId }, transaction })) > 0;
  if (wasConfigured) {
    await recordAuditEvent(
      { id: null, environmentId },
      { category: 'configuration', action: 'sso_removed' },
      transaction,
    );
  }
  return wasConfigured;
}

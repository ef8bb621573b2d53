import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createClient } from '../../../../test/client.ts';
import { createEnvironment, createUser } from '../../../../test/factories.ts';
import { createSsoUser, enableSso, postStart, provider, startProvider } from '../../../../test/sso.ts';
import { checkProviderConnection } from '../../../adapters/identity-provider.ts';
import { runTransaction } from '../../../database/connection.ts';
import { AuditEvent } from '../../../models/audit-event.ts';
import { SsoConfiguration } from '../../../models/sso-configuration.ts';
import { buildProviderSettings, decryptProviderSettings, removeSso, ssoInputSchema } from './configure-sso.ts';

beforeAll(startProvider);

describe('configureSso', () => {
  it('stores no plain client secret', async () => {
    const { environmentId } = await createSsoUser();

    const rows = [
      await SsoConfiguration.findByPk(environmentId),
      await AuditEvent.findAll({ where: { environmentId } }),
    ];

    expect(JSON.stringify(rows)).not.toContain(provider.ssoInput.clientSecret);
  });

  it('names SECRET_KEY when the secret cannot be decrypted', async () => {
    const configuration = await SsoConfiguration.findByPk((await createSsoUser()).environmentId);

    expect(() => decryptProviderSettings(configuration, randomUUID())).toThrow('SECRET_KEY');
  });

  it('revokes the earlier sessions of that environment only', async () => {
    const users = [await createUser(await createEnvironment()), await createUser(await createEnvironment())];
    const clients = await Promise.all(users.map(createClient));

    await enableSso(users[0].environment);

    expect(await Promise.all(clients.map((client) => client.get('/me')))).toMatchObject([
      { status: 401 },
      { status: 200 },
    ]);
  });

  it('keeps sessions when the secret is replaced', async () => {
    const user = await createSsoUser();
    const client = await createClient(user);

    await enableSso(user.environment, { clientSecret: 'replaced' });

    expect((await client.get('/me')).status).toBe(200);
  });

  it.each(['http://login.example.test', 'http://localhost.example.test'])('refuses the issuer %s', (issuer) => {
    expect(ssoInputSchema.safeParse({ ...provider.ssoInput, issuer }).success).toBe(false);
  });
});

describe('removeSso', () => {
  it('returns the environment to emailed codes', async () => {
    const user = await createSsoUser();

    await runTransaction((transaction) => removeSso(user.environment, transaction));

    expect((await postStart(user)).body).toEqual({ method: 'code' });
  });
});

describe('checkProviderConnection', () => {
  const checkConnection = (overrides) =>
    checkProviderConnection(buildProviderSettings({}, { ...provider.ssoInput, ...overrides }));

  it('accepts valid settings', async () => {
    await expect(checkConnection()).resolves.toBeUndefined();
  });

  it.each(['clientId', 'clientSecret'])('refuses a wrong %s', async (name) => {
    await expect(checkConnection({ [name]: 'wrong' })).rejects.toThrow('invalid_client');
  });
});

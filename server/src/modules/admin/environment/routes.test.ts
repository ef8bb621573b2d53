import { expect, it } from 'vitest';

import { createAdministeredOrganisation } from '../../../../test/admin.ts';
import { createClient } from '../../../../test/client.ts';

const SETTINGS = { name: 'Acme', timeZone: 'Europe/Warsaw', requireAppLock: true, blockScreenCapture: true };

it('sends the saved time zone and device policy to members', async () => {
  const { client, member } = await createAdministeredOrganisation();

  await client.put('/admin/environment').send({ ...SETTINGS, version: 1 });

  const response = await (await createClient(member)).get('/me');
  expect(response.body.environment).toMatchObject(SETTINGS);
});

it.each([
  [{ version: 1, timeZone: 'Europe/Nowhere' }, 'validation_failed'],
  [{ version: 0 }, 'version_conflict'],
])('refuses %o', async (overrides, expectedCode) => {
  const { client } = await createAdministeredOrganisation();

  const response = await client.put('/admin/environment').send({ ...SETTINGS, ...overrides });

  expect(response.body.code).toBe(expectedCode);
});

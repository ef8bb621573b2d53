import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createEnvironment, createUser } from '../../../test/factories.ts';

async function createUserClient(overrides = {}) {
  return createClient(await createUser(await createEnvironment(), overrides));
}

describe('PATCH /me', () => {
  it.each([{ language: 'uk' }, { phone: '+380 (44) 123-45-67' }])('stores %j', async (changes) => {
    const client = await createUserClient();

    await client.patch('/me').send(changes);

    expect((await client.get('/me')).body).toMatchObject(changes);
  });

  it.each([null, ' '])('deletes the phone number for %j', async (phone) => {
    const client = await createUserClient({ phone: '123' });

    expect((await client.patch('/me').send({ phone })).body.phone).toBeNull();
  });

  it.each([{ phone: 'call me' }, { phone: '1'.repeat(16) }, { language: 'de' }])('refuses %j', async (changes) => {
    const client = await createUserClient();

    expect((await client.patch('/me').send(changes)).status).toBe(422);
  });

  it('keeps simultaneous changes of different notification preferences', async () => {
    const client = await createUserClient();

    await Promise.all(['task', 'status'].map((kind) => client.patch('/me').send({ notifyPrefs: { [kind]: false } })));

    const { notifyPrefs } = (await client.get('/me')).body;
    expect(notifyPrefs).toEqual({ task: false, approval: true, comment: true, status: false });
  });

  it('does not apply a replayed request over a later change', async () => {
    const client = await createUserClient();
    const sendFirstChange = () => client.patch('/me').set('Idempotency-Key', 'first').send({ phone: '111' });
    await sendFirstChange();
    await client.patch('/me').send({ phone: '222' });

    expect((await sendFirstChange()).body.phone).toBe('222');
  });

  it('ignores the fields that only an administrator sets', async () => {
    const client = await createUserClient();

    const response = await client.patch('/me').send({ roles: ['director'], isAdministrator: true });

    expect(response.body).toMatchObject({ roles: [], isAdministrator: false });
  });
});

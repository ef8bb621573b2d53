import { addDays, addHours, addMinutes } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';

import { createAnonymousClient, createTokenClient } from '../../../test/client.ts';
import { createEnvironment, createUser } from '../../../test/factories.ts';
import { runJobs, testServer } from '../../../test/server.ts';

async function createAccount({ environment = {}, ...userOverrides } = {}) {
  const user = await createUser(await createEnvironment(environment), userOverrides);
  return { user, account: { host: user.environment.host, email: user.email } };
}

function postAuth(action, body) {
  return createAnonymousClient().post(`/auth/${action}`).send(body);
}

async function requestCode(account) {
  await postAuth('start', account);
  await runJobs();
  return testServer.context.mailer.getMessages(account.email)[0].text.match(/\d{6}/)[0];
}

async function signIn() {
  const { user, account } = await createAccount();
  const response = await postAuth('verify', { ...account, code: await requestCode(account) });
  return { ...response.body, user };
}

describe('POST /auth/start', () => {
  it('responds 404 for an unknown environment', async () => {
    const response = await postAuth('start', { host: 'unknown.test', email: 'user@example.test' });

    expect(response).toMatchObject({ status: 404, body: { code: 'environment_not_found' } });
  });

  it.each([
    [403, 'account_disabled', { active: false }],
    [503, 'environment_inactive', { environment: { active: false } }],
  ])('responds %i %s', async (status, code, overrides) => {
    const { account } = await createAccount(overrides);

    expect(await postAuth('start', account)).toMatchObject({ status, body: { code } });
  });

  it('accepts an unknown email without sending mail', async () => {
    const { host } = await createEnvironment();

    const response = await postAuth('start', { host, email: 'unknown@example.test' });
    await runJobs();

    expect(response.body).toEqual({ method: 'code' });
    expect(testServer.context.mailer.getMessages('unknown@example.test')).toEqual([]);
  });

  it('normalizes a pasted host and email', async () => {
    const { account } = await createAccount();

    await postAuth('start', { host: ` HTTPS://${account.host}/ `, email: ` ${account.email.toUpperCase()} ` });
    await runJobs();

    expect(testServer.context.mailer.getMessages(account.email)).toHaveLength(1);
  });

  it('issues at most 5 unused codes to concurrent requests', async () => {
    const { account } = await createAccount();

    const responses = await Promise.all(Array.from({ length: 7 }, () => postAuth('start', account)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  });
});

describe('POST /auth/verify', () => {
  it('returns an access token that authenticates the user', async () => {
    const { accessToken, user } = await signIn();

    expect((await createTokenClient(accessToken).get('/me')).body.email).toBe(user.email);
  });

  it('refuses a used code', async () => {
    const { account } = await createAccount();
    const code = await requestCode(account);
    await postAuth('verify', { ...account, code });

    expect((await postAuth('verify', { ...account, code })).body.code).toBe('sign_in_code_invalid');
  });

  it('refuses a code after 10 minutes', async () => {
    const { account } = await createAccount();
    const code = await requestCode(account);
    vi.setSystemTime(addMinutes(new Date(), 10));

    expect((await postAuth('verify', { ...account, code })).body.code).toBe('sign_in_code_invalid');
  });

  it('refuses the correct code after 5 failed attempts', async () => {
    const { account } = await createAccount();
    const code = await requestCode(account);
    await Promise.all(Array.from({ length: 5 }, () => postAuth('verify', { ...account, code: 'invalid' })));

    expect((await postAuth('verify', { ...account, code })).body.code).toBe('too_many_code_attempts');
  });
});

describe('access token', () => {
  it('expires after 12 hours', async () => {
    const { accessToken } = await signIn();
    vi.setSystemTime(addHours(new Date(), 12));

    expect((await createTokenClient(accessToken).get('/me')).status).toBe(401);
  });

  it('is refused as soon as the account is disabled', async () => {
    const { accessToken, user } = await signIn();
    await user.update({ active: false });

    expect((await createTokenClient(accessToken).get('/me')).body.code).toBe('account_disabled');
  });
});

describe('POST /auth/refresh', () => {
  it('can be repeated while the new tokens are unused', async () => {
    const { refreshToken } = await signIn();
    await postAuth('refresh', { refreshToken });

    expect((await postAuth('refresh', { refreshToken })).status).toBe(200);
  });

  it('refuses the previous token once the new tokens were used', async () => {
    const { refreshToken } = await signIn();
    const { body } = await postAuth('refresh', { refreshToken });
    await createTokenClient(body.accessToken).get('/me');

    expect((await postAuth('refresh', { refreshToken })).status).toBe(401);
  });

  it('refuses a token after 30 idle days', async () => {
    const { refreshToken } = await signIn();
    vi.setSystemTime(addDays(new Date(), 30));

    expect((await postAuth('refresh', { refreshToken })).status).toBe(401);
  });

  it('refuses a token after sign-out', async () => {
    const { accessToken, refreshToken } = await signIn();
    await createTokenClient(accessToken).post('/auth/sign-out');

    expect((await postAuth('refresh', { refreshToken })).status).toBe(401);
  });
});

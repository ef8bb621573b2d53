import { addMinutes } from 'date-fns';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startFakeIdentityProvider } from '../../../../dev/sso/fake-identity-provider.ts';
import { getRedirectUrl, submitLoginPage } from '../../../../dev/sso/submit-login-page.ts';
import { createAnonymousClient, createTokenClient } from '../../../../test/client.ts';
import { createEnvironment, createUser } from '../../../../test/factories.ts';
import { runJobs, testServer } from '../../../../test/server.ts';
import { CODE_VERIFIER, createSsoUser, enableSso, postStart, provider, startProvider } from '../../../../test/sso.ts';
import { AuditEvent } from '../../../models/audit-event.ts';
import { generateToken } from '../generate-token.ts';

beforeAll(() => {
  testServer.context.logger.level = 'silent';
  return startProvider();
});

function postVerify({ environment }, body) {
  return createAnonymousClient()
    .post('/auth/verify')
    .send({ host: environment.host, codeVerifier: CODE_VERIFIER, ...body });
}

async function submitLogin(user, form = { email: user.email }, startBody = {}) {
  return submitLoginPage((await postStart(user, startBody)).body.url, form);
}

async function getCallbackResult(callbackUrl) {
  return Object.fromEntries((await getRedirectUrl(callbackUrl)).searchParams);
}

async function completeLogin(user, form) {
  return getCallbackResult(await submitLogin(user, form));
}

describe('POST /auth/start', () => {
  it('sends no code in an environment with single sign-on', async () => {
    const user = await createSsoUser();

    await postStart(user);
    await runJobs();

    expect(testServer.context.mailer.getMessages(user.email)).toEqual([]);
  });

  it("returns the provider's URL for an unknown email too", async () => {
    const { body } = await postStart(await createSsoUser(), { email: 'unknown@example.test' });

    expect(body).toEqual({ method: 'sso', url: expect.stringContaining(provider.ssoInput.issuer) });
  });

  it('requires codeChallenge', async () => {
    const response = await postStart(await createSsoUser(), { codeChallenge: undefined });

    expect(response).toMatchObject({ status: 422, body: { details: { codeChallenge: expect.any(String) } } });
  });

  it('responds 502 when discovery fails', async () => {
    const user = await createSsoUser({}, { issuer: `${provider.ssoInput.issuer}/missing` });

    expect(await postStart(user)).toMatchObject({ status: 502, body: { code: 'sso_provider_unavailable' } });
  });
});

describe('GET /auth/sso/callback', () => {
  it.each([
    ['app', 'paraph://sso?exchangeCode='],
    ['console', '/console/sso?exchangeCode='],
  ])('redirects to the %s with an exchange code', async (client, expectedUrl) => {
    const callbackUrl = await submitLogin(await createSsoUser(), undefined, { client });

    expect((await getRedirectUrl(callbackUrl)).href).toContain(expectedUrl);
  });

  it('reads the email from the ID token of a provider without userinfo', async () => {
    const features = { devInteractions: { enabled: false }, userinfo: { enabled: false } };
    const { ssoInput, stop } = await startFakeIdentityProvider(testServer.url, { features });
    onTestFinished(stop);

    expect(await completeLogin(await createSsoUser({}, ssoInput))).toHaveProperty('exchangeCode');
  });

  it('ignores the letter case of the email', async () => {
    const user = await createSsoUser();

    expect(await completeLogin(user, { email: user.email.toUpperCase() })).toHaveProperty('exchangeCode');
  });

  it('reports a cancelled login', async () => {
    expect(await completeLogin(await createSsoUser(), { cancel: 'true' })).toEqual({ error: 'sso_denied' });
  });

  it.each([
    ['unverified@example.test', false],
    ['unverified@example.test', true],
    ['unclaimed@example.test', false],
  ])('refuses %s when assumeEmailVerified is %s', async (email, assumeEmailVerified) => {
    const user = await createSsoUser({ email }, { assumeEmailVerified });

    expect(await completeLogin(user)).toEqual({ error: 'sso_email_unverified' });
  });

  it('accepts a missing email_verified claim with assumeEmailVerified', async () => {
    const user = await createSsoUser({ email: 'unclaimed@example.test' }, { assumeEmailVerified: true });

    expect(await completeLogin(user)).toHaveProperty('exchangeCode');
  });

  it('refuses an identity whose only account is in another environment', async () => {
    const { email } = await createSsoUser();

    expect(await completeLogin(await createSsoUser(), { email })).toEqual({ error: 'sso_account_not_found' });
  });

  it('audits an identity with no account', async () => {
    const user = await createSsoUser();

    await completeLogin(user, { email: 'unknown@example.test' });

    const event = await AuditEvent.findOne({ where: { environmentId: user.environmentId, category: 'sign_in' } });
    expect(event).toMatchObject({ action: 'sso_account_not_found', details: { email: 'unknown@example.test' } });
  });

  it('refuses a disabled account', async () => {
    const user = await createSsoUser();
    const { email } = await createUser(user.environment, { active: false });

    expect(await completeLogin(user, { email })).toEqual({ error: 'account_disabled' });
  });

  it.each(['state', 'code', 'iss'])('refuses a wrong %s', async (parameterName) => {
    const callbackUrl = await submitLogin(await createSsoUser());
    callbackUrl.searchParams.set(parameterName, 'wrong');

    expect(await getCallbackResult(callbackUrl)).toEqual({ error: 'sso_failed' });
  });

  it('refuses the state of another attempt', async () => {
    const user = await createSsoUser();
    const [callbackUrl, otherUrl] = [await submitLogin(user), await submitLogin(user)];
    callbackUrl.searchParams.set('state', otherUrl.searchParams.get('state'));

    expect(await getCallbackResult(callbackUrl)).toEqual({ error: 'sso_failed' });
  });

  it('refuses a replayed authorization code', async () => {
    const callbackUrl = await submitLogin(await createSsoUser());
    await getCallbackResult(callbackUrl);

    expect(await getCallbackResult(callbackUrl)).toEqual({ error: 'sso_failed' });
  });

  it('refuses a login that took more than 15 minutes', async () => {
    const user = await createSsoUser();
    const loginUrl = await getRedirectUrl((await postStart(user)).body.url);
    vi.setSystemTime(addMinutes(new Date(), 16));

    const resumeUrl = await getRedirectUrl(loginUrl, {
      method: 'POST',
      body: new URLSearchParams({ email: user.email }),
    });

    expect(await getCallbackResult(await getRedirectUrl(resumeUrl))).toEqual({ error: 'sso_failed' });
  });
});

describe('POST /auth/verify', () => {
  it('opens a session for the identity, not for the typed email', async () => {
    const typedUser = await createSsoUser();
    const { id, email } = await createUser(typedUser.environment);

    const { body } = await postVerify(typedUser, await completeLogin(typedUser, { email }));

    expect((await createTokenClient(body.accessToken).get('/me')).body.id).toBe(id);
  });

  it('accepts an exchange code once', async () => {
    const user = await createSsoUser();
    const result = await completeLogin(user);

    const responses = await Promise.all([postVerify(user, result), postVerify(user, result), postVerify(user, result)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('refuses a wrong codeVerifier', async () => {
    const user = await createSsoUser();

    const response = await postVerify(user, { ...(await completeLogin(user)), codeVerifier: generateToken() });

    expect(response.body.code).toBe('sso_failed');
  });

  it('refuses the exchange code of another environment', async () => {
    const response = await postVerify(await createSsoUser(), await completeLogin(await createSsoUser()));

    expect(response.body.code).toBe('sso_failed');
  });

  it('refuses an exchange code after 2 minutes', async () => {
    const user = await createSsoUser();
    const result = await completeLogin(user);
    vi.setSystemTime(addMinutes(new Date(), 2));

    expect((await postVerify(user, result)).body.code).toBe('sso_failed');
  });

  it('refuses an account that was disabled after the login', async () => {
    const user = await createSsoUser();
    const result = await completeLogin(user);
    await user.update({ active: false });

    expect((await postVerify(user, result)).body.code).toBe('account_disabled');
  });

  it('refuses a code that was emailed before single sign-on was configured', async () => {
    const user = await createUser(await createEnvironment());
    await postStart(user);
    await runJobs();
    const [code] = testServer.context.mailer.getMessages(user.email)[0].text.match(/\d{6}/);
    await enableSso(user.environment);

    expect((await postVerify(user, { email: user.email, code })).body.code).toBe('sso_required');
  });
});

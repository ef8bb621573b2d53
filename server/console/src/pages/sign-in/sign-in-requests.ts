import { api, getData, RequestError } from '@/api/client';
import type { SignInProof } from '@/api/schema';
import { setSession } from '@/api/session';

import { generateProofKey, saveSsoAttempt } from './sso-attempt';

export interface Account {
  host: string;
  email: string;
}

/** Requests a code, or sends the browser to the identity provider. */
export async function startSignIn(account: Account, requestedPath = '/') {
  const proofKey = await generateProofKey();
  const body = { ...account, client: 'console' as const, codeChallenge: proofKey?.codeChallenge };
  const response = await getData(api.POST('/auth/start', { body }));
  if (response.method === 'sso' && proofKey) {
    saveSsoAttempt({ host: account.host, codeVerifier: proofKey.codeVerifier, requestedPath });
    location.assign(response.url);
  }
  return response.method;
}

/** Stores an administrator's session. Anyone else's session is ended at once. */
export async function verifySignIn(body: SignInProof) {
  const { accessToken, user } = await getData(api.POST('/auth/verify', { body }));
  if (!user.isAdministrator) {
    await getData(api.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${accessToken}` } }));
    throw new RequestError('administrator_required');
  }
  setSession({ userId: user.id, accessToken });
}

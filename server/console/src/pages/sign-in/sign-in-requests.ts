import { api, getData, RequestError } from '@/api/client';
import type { operations } from '@/api/schema';
import { setAccessToken } from '@/api/session';

export interface Account {
  host: string;
  email: string;
}

export function startSignIn(account: Account) {
  return getData(api.POST('/auth/start', { body: account }));
}

/** Stores an administrator's session. Anyone else's session is ended at once. */
export async function verifySignIn(body: operations['verifySignIn']['requestBody']['content']['application/json']) {
  const { accessToken, user } = await getData(api.POST('/auth/verify', { body }));
  if (!user.isAdministrator) {
    await getData(api.POST('/auth/sign-out', { headers: { Authorization: `Bearer ${accessToken}` } }));
    throw new RequestError('administrator_required');
  }
  setAccessToken(accessToken);
}

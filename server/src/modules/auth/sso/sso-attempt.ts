import type { SsoClient } from '../../../contract/sso-clients.ts';
import { decryptText, encryptText } from './encryption.ts';

/** A started sign-in. It is encrypted into the OAuth `state` parameter, so an anonymous request writes no row. */
export interface SsoAttempt {
  host: string;
  client: SsoClient;
  /** The client's challenge, to which the exchange code is bound. */
  codeChallenge: string;
  /** The server's own verifier, to which the provider's authorization code is bound. */
  pkceCodeVerifier: string;
  nonce: string;
  expiresAtMs: number;
}

export function encodeState(attempt: SsoAttempt, secretKey: string): string {
  return encryptText(JSON.stringify(attempt), secretKey, 'sso-state');
}

/** Returns undefined for a `state` that this server did not issue. */
export function decodeState(state: string, secretKey: string): SsoAttempt | undefined {
  const json = decryptText(state, secretKey, 'sso-state');
  return json ? JSON.parse(json) : undefined;
}

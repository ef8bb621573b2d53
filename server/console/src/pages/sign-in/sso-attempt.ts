const STORAGE_KEY = 'paraph.ssoAttempt';

/** What this tab keeps while the browser is at the identity provider. */
interface SsoAttempt {
  host: string;
  codeVerifier: string;
  /** The console page to open after sign-in. */
  requestedPath: string;
}

/** Returns a random verifier and its S256 challenge, as in RFC 7636. Web Crypto exists only in a secure context. */
export async function generateProofKey() {
  if (!isSecureContext) {
    return undefined;
  }
  const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return { codeVerifier, codeChallenge: base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '') };
}

export function saveSsoAttempt(attempt: SsoAttempt): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(attempt));
}

export function consumeSsoAttempt(): SsoAttempt | undefined {
  const json = sessionStorage.getItem(STORAGE_KEY);
  sessionStorage.removeItem(STORAGE_KEY);
  return json ? JSON.parse(json) : undefined;
}

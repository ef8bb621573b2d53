export async function getRedirectUrl(url: string | URL, options: RequestInit = {}): Promise<URL> {
  const response = await fetch(url, { redirect: 'manual', ...options });
  return new URL(response.headers.get('Location') ?? '', url);
}

/** Submits the fake identity provider's login page, and returns the callback URL without requesting it. */
export async function submitLoginPage(authorizationUrl: string, form: Record<string, string>): Promise<URL> {
  const loginUrl = await getRedirectUrl(authorizationUrl);
  return getRedirectUrl(await getRedirectUrl(loginUrl, { method: 'POST', body: new URLSearchParams(form) }));
}

import { createSearchParams, replace, useSearchParams, type LoaderFunctionArgs } from 'react-router';

import { RequestError } from '@/api/client';
import { errorText } from '@/i18n/error-text';

import { verifySignIn } from './sign-in-requests';
import { consumeSsoAttempt } from './sso-attempt';

/** The loader of the return URL. It redirects to the requested page, with `ssoError` after a failure. */
export async function completeSso({ request }: LoaderFunctionArgs): Promise<Response> {
  const query = new URL(request.url).searchParams;
  const exchangeCode = query.get('exchangeCode');
  const attempt = consumeSsoAttempt();
  // The router treats a path that starts with two slashes as another host.
  const path = attempt?.requestedPath.replace(/^\/+/, '/') ?? '/';
  const redirectWithError = (ssoError: string) => replace(`${path}?${createSearchParams({ ssoError })}`);

  if (!attempt || !exchangeCode) {
    return redirectWithError(query.get('error') ?? 'sso_failed');
  }
  return verifySignIn({ host: attempt.host, exchangeCode, codeVerifier: attempt.codeVerifier }).then(
    () => replace(path),
    (error: RequestError) => redirectWithError(error.code),
  );
}

export function useSsoError(): RequestError | undefined {
  const code = useSearchParams()[0].get('ssoError');
  return code && Object.hasOwn(errorText, code) ? new RequestError(code as RequestError['code']) : undefined;
}

import { Suspense, type ReactNode } from 'react';

import { useAccessToken } from '@/api/session';
import { Spinner } from '@/components/spinner';

/** Shows the sign-in page at the requested address, so that signing in continues to that page. */
export function SessionGate({ signInPage, children }: { signInPage: ReactNode; children: ReactNode }) {
  const accessToken = useAccessToken();
  return accessToken ? (
    <Suspense key={accessToken} fallback={<Spinner />}>
      {children}
    </Suspense>
  ) : (
    signInPage
  );
}

import { Suspense, type ReactNode } from 'react';

import { useUserId } from '@/api/session';
import { Spinner } from '@/components/spinner';

/** Shows the sign-in page at the requested address, so that signing in continues to that page. */
export function SessionGate({ signInPage, children }: { signInPage: ReactNode; children: ReactNode }) {
  const userId = useUserId();
  return userId ? (
    <Suspense key={userId} fallback={<Spinner />}>
      {children}
    </Suspense>
  ) : (
    signInPage
  );
}

import { notifications } from '@mantine/notifications';
import createClient from 'openapi-fetch';

import { hasUnsavedInput } from '@/forms/unsaved-input';
import { errorText } from '@/i18n/error-text';

import type { ErrorCode, ErrorResponse, paths } from './schema';
import { getSession, markSessionRefused, setSession } from './session';

export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode | 'network_error',
    readonly details: ErrorResponse['details'] = {},
  ) {
    super(code);
  }
}

export const api = createClient<paths>();

api.use({
  onRequest({ request }) {
    const session = getSession();
    if (session) {
      request.headers.set('Authorization', `Bearer ${session.accessToken}`);
    }
  },
});

/** An edited form outlives an ended session: its `ErrorNotice` offers a sign-in in another tab. */
function handleSessionError(code: ErrorCode): void {
  if (code === 'account_disabled' || code === 'administrator_required') {
    setSession(null);
    notifications.show({ message: errorText[code], color: 'red' });
  } else if (code === 'unauthenticated' && !hasUnsavedInput()) {
    markSessionRefused();
    notifications.show({ message: errorText.unauthenticated, color: 'red' });
  }
}

/** Returns the response body or throws `RequestError`. */
export async function getData<Data>(request: Promise<{ data?: Data; error?: ErrorResponse; response: Response }>) {
  const accessToken = getSession()?.accessToken;
  const { data, error, response } = await request.catch(() => Promise.reject(new RequestError('network_error')));
  if (response.ok) {
    return data as Data;
  }

  // The error page of a reverse proxy has no code.
  const code = error?.code ?? 'internal_error';
  if (accessToken && accessToken === getSession()?.accessToken) {
    handleSessionError(code);
  }
  throw new RequestError(code, error?.details);
}

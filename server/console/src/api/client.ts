import { notifications } from '@mantine/notifications';
import createClient from 'openapi-fetch';

import { errorText } from '@/i18n/error-text';

import type { ErrorCode, ErrorResponse, paths } from './schema';
import { getAccessToken, setAccessToken } from './session';

const SESSION_ERROR_CODES: ErrorCode[] = ['unauthenticated', 'account_disabled', 'administrator_required'];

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
    const accessToken = getAccessToken();
    if (accessToken) {
      request.headers.set('Authorization', `Bearer ${accessToken}`);
    }
  },
});

/** Returns the response body or throws `RequestError`. A refused session signs the administrator out. */
export async function getData<Data>(request: Promise<{ data?: Data; error?: ErrorResponse; response: Response }>) {
  const accessToken = getAccessToken();
  const { data, error, response } = await request.catch(() => Promise.reject(new RequestError('network_error')));
  if (response.ok) {
    return data as Data;
  }

  // The error page of a reverse proxy has no code.
  const code = error?.code ?? 'internal_error';
  if (SESSION_ERROR_CODES.includes(code) && accessToken && accessToken === getAccessToken()) {
    setAccessToken(null);
    notifications.show({ message: errorText.unauthenticated, color: 'red' });
  }
  throw new RequestError(code, error?.details);
}

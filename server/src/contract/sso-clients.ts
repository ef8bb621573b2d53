import { APP_LINK_PREFIX } from './app-links.ts';

export const SSO_CLIENTS = ['app', 'console'] as const;

export type SsoClient = (typeof SSO_CLIENTS)[number];

/** A single sign-on ends with a redirect to the client's URL, whose query holds `exchangeCode` or `error`. */
export const SSO_RETURN_URLS: Record<SsoClient, string> = { app: `${APP_LINK_PREFIX}sso`, console: '/console/sso' };

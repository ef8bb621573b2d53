import cors from 'cors';
import { Router } from 'express';

import { createServices } from '../src/adapters/create-services.ts';
import { parseConfig } from '../src/config.ts';
import { normalizeEmail } from '../src/contract/sign-in-input.ts';
import { SSO_CALLBACK_PATH } from '../src/modules/auth/sso/configure-sso.ts';
import { startServer } from '../src/server.ts';
import { DEVELOPMENT_DATABASE_URL } from './database-administration.ts';
import { createFakeMailer, type FakeMailer } from './fake-mailer.ts';
import { reportFrameRedirect } from './sso/report-frame-redirect.ts';

export const DEVELOPMENT_VARIABLES = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SECRET_KEY: 'development-only-secret-key-0000',
  STORAGE_DIRECTORY: '.data/files',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'paraph@paraph.test',
  LOG_LEVEL: 'warn',
};

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

function createDevelopmentRouter(mailer: FakeMailer): Router {
  return Router()
    .use(cors({ origin: PREVIEW_ORIGIN }))
    .get(SSO_CALLBACK_PATH, reportFrameRedirect)
    .get('/dev/mailbox', (request, response) => {
      response.json({ items: mailer.getMessages(normalizeEmail(String(request.query.to))) });
    });
}

/** Starts the real server with a fake mailer, the mailbox route and CORS for the browser preview. */
export async function startDevelopmentServer(
  variables: Record<string, string | undefined>,
  mailer = createFakeMailer(),
) {
  const config = parseConfig({ ...DEVELOPMENT_VARIABLES, ...variables });
  const services = { ...createServices(config), mailer };
  const { port, stop } = await startServer(config, services, createDevelopmentRouter(mailer));
  return { url: `http://${config.HOST}:${port}`, context: { ...services, config }, stop };
}

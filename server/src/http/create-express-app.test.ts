import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { pino } from 'pino';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { createAnonymousClient } from '../../test/client.ts';
import { testServer } from '../../test/server.ts';
import { MAX_JSON_BODY_BYTES } from '../contract/limits.ts';
import { routes } from '../routes.ts';
import { createExpressApp } from './create-express-app.ts';

it.each([
  ['malformed JSON', '{"host":', 'malformed_request'],
  ['a body over 1 MB', JSON.stringify({ host: 'a'.repeat(MAX_JSON_BODY_BYTES) }), 'request_too_large'],
])('refuses %s', async (_description, body, expectedCode) => {
  const response = await createAnonymousClient().post('/auth/start').type('json').send(body);

  expect(response.body.code).toBe(expectedCode);
});

it('logs a request without its token, query or body', async () => {
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const app = createExpressApp(routes, { ...testServer.context, logger });

  await supertest(app).post('/auth/verify?code=secret').set('Authorization', 'Bearer secret').send({ code: 'secret' });

  expect(logLines.join()).toContain('/auth/verify');
  expect(logLines.join()).not.toContain('secret');
});

it('logs no error for a download that the client cancels', async () => {
  const logLines = [];
  const logger = pino({ level: 'error' }, { write: (line) => logLines.push(line) });
  const handleRequest = (_request, response) => pipeline(new PassThrough(), response.destroy());
  const app = createExpressApp([{ method: 'get', path: '/', handleRequest }], { ...testServer.context, logger });

  await expect(supertest(app).get('/')).rejects.toThrow('socket hang up');

  expect(logLines).toEqual([]);
});

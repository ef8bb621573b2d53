import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { DEVELOPMENT_VARIABLES } from '../../dev/start-development-server.ts';
import { testServer } from '../../test/server.ts';
import { parseConfig } from '../config.ts';
import { createExpressApp } from './create-express-app.ts';

async function getLoggedAddress(trustedProxies, forwardedFor) {
  const log = new PassThrough();
  const config = parseConfig({ ...DEVELOPMENT_VARIABLES, TRUSTED_PROXIES: trustedProxies });
  const server = createExpressApp([], { ...testServer.context, config, logger: pino(log) }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());

  await supertest(server).get('/').set('X-Forwarded-For', forwardedFor);

  const [line] = await once(log, 'data');
  return JSON.parse(line).req.clientAddress;
}

describe('the client address in the request log', () => {
  it.each([
    ['ignores X-Forwarded-For by default', undefined, '203.0.113.7', '127.0.0.1'],
    ['ignores X-Forwarded-For from an untrusted peer', '192.0.2.1', '203.0.113.7', '127.0.0.1'],
    ['comes from a trusted proxy', 'loopback', '203.0.113.7', '203.0.113.7'],
    ['ignores an entry that the client sent itself', 'loopback', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    ['skips a chain of trusted proxies', 'loopback, 192.0.2.0/24', '203.0.113.7, 192.0.2.9', '203.0.113.7'],
  ])('%s', async (_title, trustedProxies, forwardedFor, expectedAddress) => {
    expect(await getLoggedAddress(trustedProxies, forwardedFor)).toBe(expectedAddress);
  });
});

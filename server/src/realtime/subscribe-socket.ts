import { once } from 'node:events';

import type { WebSocket } from 'ws';
import { z } from 'zod';

import { assertAccountActive, authenticateToken } from '../access/authenticate-token.ts';
import type { SocketAuthentication } from '../contract/socket-protocol.ts';
import { ApiError } from '../errors.ts';
import { parseInput } from '../http/parse-input.ts';
import { createJsonFieldSchema } from '../http/schemas.ts';
import { Device } from '../models/device.ts';
import { sendEvent, type SubscriberRegistry } from './subscriber-registry.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';

const authenticationSchema: z.ZodType<SocketAuthentication> = createJsonFieldSchema(
  z.object({ authorization: z.string().startsWith(BEARER_PREFIX) }),
);

async function receiveAccessToken(socket: WebSocket): Promise<string> {
  const signal = AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS);
  const [data] = await once(socket, 'message', { signal }).catch(() => {
    throw new ApiError('unauthenticated', `no valid message arrived within ${AUTHENTICATION_TIMEOUT_MS} ms`);
  });
  return parseInput(authenticationSchema, String(data), 'message').authorization.slice(BEARER_PREFIX.length);
}

/** Authenticates a new socket by its first message and adds it to `registry`. A refusal is an ApiError. */
export async function subscribeSocket(socket: WebSocket, registry: SubscriberRegistry): Promise<void> {
  const session = await authenticateToken(await receiveAccessToken(socket));
  if (socket.readyState !== socket.OPEN) {
    return;
  }
  const subscriber = { socket, session };
  registry.addSubscriber(subscriber);

  // A `disconnect` message that arrived before `addSubscriber` was missed, so the account is read again after it.
  const device = await Device.findByPk(session.id, { include: { association: 'user', include: ['environment'] } });
  if (!device) {
    throw new ApiError('unauthenticated', `session ${session.id} has no registered device`);
  }
  assertAccountActive(device.user);
  session.user = device.user;
  sendEvent([subscriber], { type: 'connected' });
}

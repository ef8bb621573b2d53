import { EventEmitter } from 'node:events';

import { expect, it, vi } from 'vitest';

import { HEARTBEAT_INTERVAL_MS } from '../contract/socket-protocol.ts';
import { startHeartbeat } from './heartbeat.ts';
import { SubscriberRegistry } from './subscriber-registry.ts';

function runTwoHeartbeats({ answersPings = true, accessExpiresAt = new Date('2100-01-01') }) {
  const ping = () => answersPings && socket.emit('pong');
  const socket = Object.assign(new EventEmitter(), { ping, send: vi.fn(), close: vi.fn(), terminate: vi.fn() });
  const registry = new SubscriberRegistry();
  registry.addSubscriber({ socket, session: { userId: 'user', accessExpiresAt } });

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stopHeartbeat = startHeartbeat(registry);
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
  stopHeartbeat();
  return socket;
}

it('keeps sending heartbeats to a socket that answers', () => {
  expect(runTwoHeartbeats({}).send).toHaveBeenCalledTimes(2);
});

it('terminates a socket that does not answer', () => {
  expect(runTwoHeartbeats({ answersPings: false }).terminate).toHaveBeenCalled();
});

it('closes a socket whose access token has expired', () => {
  expect(runTwoHeartbeats({ accessExpiresAt: new Date(0) }).close).toHaveBeenCalledWith(1008);
});

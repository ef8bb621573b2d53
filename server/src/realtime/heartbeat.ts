import type { WebSocket } from 'ws';

import { HEARTBEAT_INTERVAL_MS } from '../contract/socket-protocol.ts';
import { CLOSE_CODES, sendEvent, type Subscriber, type SubscriberRegistry } from './subscriber-registry.ts';

/** Periodically closes the sockets whose peer is gone or whose access token has expired. Returns the stop function. */
export function startHeartbeat(registry: SubscriberRegistry): () => void {
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function checkSubscriber(subscriber: Subscriber): void {
    const { socket, session } = subscriber;
    if (socketsAwaitingPong.has(socket)) {
      socket.terminate();
    } else if (session.accessExpiresAt <= new Date()) {
      socket.close(CLOSE_CODES.policyViolation);
    } else {
      socketsAwaitingPong.add(socket);
      socket.once('pong', () => socketsAwaitingPong.delete(socket));
      socket.ping();
      // The WebSocket API of the app does not expose pings, so the app needs an event to detect a dead connection.
      sendEvent([subscriber], { type: 'heartbeat' });
    }
  }

  const timer = setInterval(() => registry.getAllSubscribers().forEach(checkSubscriber), HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}

import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import { SOCKET_PATH } from '../contract/socket-protocol.ts';
import { ApiError } from '../errors.ts';
import type { ServerContext } from '../services.ts';
import { startChannelListener } from './channel-listener.ts';
import { deliverMessage, type NotificationLoader } from './deliver-message.ts';
import { startHeartbeat } from './heartbeat.ts';
import { subscribeSocket } from './subscribe-socket.ts';
import { CLOSE_CODES, SubscriberRegistry } from './subscriber-registry.ts';

const MAX_CLIENT_MESSAGE_BYTES = 1024;

/**
 * Serves the event socket on `httpServer`. An open socket never misses an event: whenever a message may have been
 * lost, the sockets are closed, and their clients reconnect and refetch.
 */
export async function startSocketServer(
  httpServer: Server,
  context: ServerContext,
  loadNotification: NotificationLoader,
): Promise<{ stop(): Promise<void> }> {
  const registry = new SubscriberRegistry();
  const socketServer = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_CLIENT_MESSAGE_BYTES });
  const listener = await startChannelListener(context, {
    onPayload: deliverPayload,
    onConnectionLost: closeAllSockets,
  });
  const stopHeartbeat = startHeartbeat(registry);

  function closeAllSockets(): void {
    socketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.tryAgainLater));
  }

  async function deliverPayload(payload: string): Promise<void> {
    try {
      await deliverMessage(JSON.parse(payload), registry, loadNotification);
    } catch (error) {
      context.logger.error({ error }, 'delivering a realtime message failed');
      closeAllSockets();
    }
  }

  function acceptSocket(socket: WebSocket): void {
    // ws closes the socket after a protocol error. Without a listener, the error would end the process.
    socket.on('error', (error) => context.logger.debug({ error }, 'socket failed'));
    if (!listener.isListening()) {
      socket.close(CLOSE_CODES.tryAgainLater);
      return;
    }
    subscribeSocket(socket, registry).catch((error: unknown) => {
      if (error instanceof ApiError) {
        socket.close(CLOSE_CODES.policyViolation, error.code);
      } else {
        context.logger.error({ error }, 'authenticating a socket failed');
        socket.close(CLOSE_CODES.tryAgainLater);
      }
    });
  }

  httpServer.on('upgrade', (request, stream, head) => socketServer.handleUpgrade(request, stream, head, acceptSocket));

  return {
    async stop() {
      stopHeartbeat();
      socketServer.close();
      socketServer.clients.forEach((socket) => socket.terminate());
      await listener.stop();
    },
  };
}

import pg from 'pg';

import type { ServerContext } from '../services.ts';
import { REALTIME_CHANNEL } from './publish.ts';

const RECONNECT_DELAY_MS = 1000;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

interface ChannelHandlers {
  onPayload(payload: string): void;
  /** Messages are lost from this call until `isListening` returns true again. */
  onConnectionLost(): void;
}

/** Listens to the realtime channel on a dedicated database connection, which it reopens after a failure. */
export async function startChannelListener({ config, logger }: ServerContext, handlers: ChannelHandlers) {
  let isListening = false;
  let currentClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client !== currentClient) {
      return;
    }
    logger.warn({ error }, 'the realtime listener lost its database connection');
    isListening = false;
    currentClient = undefined;
    void client.end();
    handlers.onConnectionLost();
    reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
  }

  async function openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    currentClient = client;
    client.on('notification', ({ payload = '' }) => handlers.onPayload(payload));
    client.on('error', (error) => handleFailure(client, error));
    try {
      await client.connect();
      await client.query(`LISTEN ${REALTIME_CHANNEL}`);
      isListening = true;
    } catch (error) {
      handleFailure(client, error);
    }
  }

  await openConnection();
  return {
    isListening: () => isListening,
    async stop() {
      const client = currentClient;
      currentClient = undefined;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}

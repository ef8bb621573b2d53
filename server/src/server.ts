import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Router } from 'express';

import type { Config } from './config.ts';
import { closeDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createExpressApp } from './http/create-express-app.ts';
import { healthRoute } from './http/health-route.ts';
import { trackRunningRequests } from './http/track-running-requests.ts';
import { jobs } from './job-list.ts';
import { startJobRunner } from './jobs/job-runner.ts';
import { startMetricsServer } from './metrics/start-metrics-server.ts';
import { connectModels } from './models/connect-models.ts';
import { loadVisibleNotification } from './modules/notifications/serialize-notification.ts';
import { startSocketServer } from './realtime/start-socket-server.ts';
import { routes } from './routes.ts';
import type { Services } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Allows the largest upload at 128 kbit/s. Node's default of 5 minutes also ends an upload that makes progress. */
const REQUEST_TIMEOUT_MS = 120 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;

export interface RunningServer {
  port: number;
  /** Stops accepting work, waits for running requests and jobs, then closes the database pools. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and runs jobs. `extensionRouter` is mounted before the API routes. */
export async function startServer(
  config: Config,
  services: Services,
  extensionRouter?: Router,
): Promise<RunningServer> {
  const context = { ...services, config };
  connectModels(config);
  await migrateDatabase(config.DATABASE_URL);

  const servedRoutes = config.PROCESS_ROLE === 'worker' ? [healthRoute] : routes;
  const { trackedRoutes, waitForRunningRequests } = trackRunningRequests(servedRoutes);
  const app = createExpressApp(trackedRoutes, context, extensionRouter);
  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app).setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  const socketServer =
    config.PROCESS_ROLE === 'worker'
      ? undefined
      : await startSocketServer(httpServer, context, loadVisibleNotification);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const jobRunner = config.PROCESS_ROLE === 'api' ? undefined : await startJobRunner(jobs, context);
  const metricsServer = config.METRICS_PORT ? await startMetricsServer(config.METRICS_PORT, context) : undefined;

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const timeout = waitForTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
      void timeout.then(() => httpServer.closeAllConnections());
      // `close` ends only the connections that are idle now. A busy keep-alive connection would keep sending requests.
      const idleCheckTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
      await Promise.all([once(httpServer.close(), 'close'), socketServer?.stop(), jobRunner?.stop()]);
      clearInterval(idleCheckTimer);
      await Promise.race([waitForRunningRequests(), timeout]);
      await metricsServer?.stop();
      await closeDatabase();
    },
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  // The listeners stay registered: a process manager and a terminal can each send the signal.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

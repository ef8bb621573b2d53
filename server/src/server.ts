import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Router } from 'express';

import type { Config } from './config.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createExpressApp } from './http/create-express-app.ts';
import { healthRoute } from './http/health-route.ts';
import { jobs } from './job-list.ts';
import { startJobRunner } from './jobs/job-runner.ts';
import { startMetricsServer } from './metrics/start-metrics-server.ts';
import { connectModels } from './models/connect-models.ts';
import { loadVisibleNotification } from './modules/notifications/serialize-notification.ts';
import { startSocketServer } from './realtime/start-socket-server.ts';
import { routes } from './routes.ts';
import type { Services } from './services.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  port: number;
  /** Stops accepting work, waits for running requests and jobs, then closes the database pool. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and runs jobs. `extensionRouter` is mounted before the API routes. */
export async function startServer(
  config: Config,
  services: Services,
  extensionRouter?: Router,
): Promise<RunningServer> {
  const context = { ...services, config };
  const database = connectModels(config);
  await migrateDatabase(config.DATABASE_URL);

  const servedRoutes = config.PROCESS_ROLE === 'worker' ? [healthRoute] : routes;
  const httpServer = createServer(createExpressApp(servedRoutes, context, extensionRouter));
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
      const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), 'close'), socketServer?.stop(), jobRunner?.stop()]);
      clearTimeout(timer);
      await metricsServer?.stop();
      await database.close();
    },
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  // The listeners stay registered: a process manager and a terminal can each send the signal.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { collectDefaultMetrics, Registry } from 'prom-client';

import type { ServerContext } from '../services.ts';
import { registerDatabaseGauges } from './database-gauges.ts';
import { durationRegistry } from './durations.ts';

/** Serves `GET /metrics` on its own port, so that a proxy in front of the API cannot expose it. */
export async function startMetricsServer(port: number, { config, logger }: ServerContext) {
  const registry = Registry.merge([durationRegistry]);
  collectDefaultMetrics({ register: registry });
  registerDatabaseGauges(registry, (error) => logger.warn({ error }, 'a metrics query failed'));

  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).end(await registry.metrics());
  });
  const server = app.listen(port, config.METRICS_HOST);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await once(server.close(), 'close');
    },
  };
}

import { ConnectionError } from 'sequelize';

import { createServices } from './adapters/create-services.ts';
import { ConfigError, parseConfig } from './config.ts';
import { startServer, waitForShutdownSignal } from './server.ts';

/** The job runner cannot stop during a database outage. Other workers resume the jobs of a process that just exits. */
const EXIT_TIMEOUT_MS = 25_000;

try {
  const config = parseConfig(process.env);
  const services = createServices(config);
  const server = await startServer(config, services);
  services.logger.info({ host: config.HOST, port: server.port, role: config.PROCESS_ROLE }, 'server started');

  await waitForShutdownSignal();
  setTimeout(() => {
    services.logger.error(`the server did not stop within ${EXIT_TIMEOUT_MS} ms`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
  await server.stop();
} catch (error) {
  if (error instanceof ConfigError) {
    process.stderr.write(`${error.message}\n`);
  } else if (error instanceof ConnectionError) {
    process.stderr.write(`Cannot connect to DATABASE_URL: ${error.message}\n`);
  } else {
    throw error;
  }
  process.exit(1);
}

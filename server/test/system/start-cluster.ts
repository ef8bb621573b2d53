import { onTestFinished } from 'vitest';

import { startServerProcess } from '../../dev/start-server-process.ts';
import { testServer } from '../server.ts';
import { startSmtpServer } from './start-smtp-server.ts';

/** Runs one server process per role on the database and storage of `config`, until the end of the test. */
export async function startCluster(roles, config = testServer.context.config) {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);

  return Promise.all(
    roles.map(async (role) => {
      const server = await startServerProcess(config, { PROCESS_ROLE: role, SMTP_URL: smtpServer.url });
      onTestFinished(server.stop);
      return server;
    }),
  );
}

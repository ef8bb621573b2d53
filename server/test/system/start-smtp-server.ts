import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server that discards its mail. */
export async function startSmtpServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => stream.resume().on('end', callback),
  });
  // A killed worker resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, stop: () => smtpServer.close() };
}

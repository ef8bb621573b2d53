import pg from 'pg';

/**
 * A pool does not listen to a connection at all times, and an error without a listener would end the process.
 * The error is not lost: the running or the next query on the connection fails.
 */
export class ClientWithErrorListener extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}

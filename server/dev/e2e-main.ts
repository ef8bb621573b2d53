// The server process of one end-to-end test worker: the demo organisation without documents, in a temporary database.
import { waitForShutdownSignal } from '../src/server.ts';
import { seedDemoEnvironments } from './demo/seed-demo-data.ts';
import { startTemporaryServer } from './start-temporary-server.ts';

const server = await startTemporaryServer();
if (!process.argv.includes('--empty')) {
  await seedDemoEnvironments();
}
process.send?.({ url: server.url, config: server.context.config });

await waitForShutdownSignal();
await server.stop();
process.exit(0);

// The server process of one end-to-end test worker: the demo organisation without documents, in a temporary database.
import { waitForShutdownSignal } from '../src/server.ts';
import { seedDemoEnvironments } from './demo/seed-demo-data.ts';
import { startTemporaryServer } from './start-temporary-server.ts';

const server = await startTemporaryServer();
if (!process.argv.includes('--empty')) {
  await seedDemoEnvironments();
}
if (process.argv.includes('--sso')) {
  // oidc-provider is slow to load, so only the tests that use it import it.
  const { startDemoSso } = await import('./sso/start-demo-sso.ts');
  await startDemoSso(server);
}
process.send?.({ url: server.url, config: server.context.config });

await waitForShutdownSignal();
await server.stop();
process.exit(0);

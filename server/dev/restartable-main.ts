// The server process of the app's fault test, which kills it and starts it again on the same DATABASE_URL.
import { Environment } from '../src/models/environment.ts';
import { seedDemoEnvironments } from './demo/seed-demo-data.ts';
import { startDevelopmentServer } from './start-development-server.ts';

process.on('disconnect', () => process.exit(1));

const server = await startDevelopmentServer(process.env);
if ((await Environment.count()) === 0) {
  await seedDemoEnvironments();
}
process.send?.({ url: server.url });

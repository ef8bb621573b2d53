import { waitForShutdownSignal } from '../src/server.ts';
import { buildConsole } from './build-console.ts';
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './database-administration.ts';
import { DEMO_HOST, DEMO_USERS } from './demo/demo-organisation.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { describeStartupError } from './describe-startup-error.ts';
import { createFakeMailer } from './fake-mailer.ts';
import { DEMO_SSO_HOST, startDemoSso } from './sso/start-demo-sso.ts';
import { startDevelopmentServer } from './start-development-server.ts';

try {
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL);
  await buildConsole();
  const mailer = createFakeMailer(({ to, text }) => console.log(`Mail to ${to}: ${text.replaceAll('\n', ' ')}`));
  const server = await startDevelopmentServer(process.env, mailer);
  await seedDemoData(server.context);
  await startDemoSso(server);

  console.log(`Server:      ${server.url}`);
  console.log(`Console:     ${server.url}/console`);
  console.log(`Demo host:   ${DEMO_HOST}`);
  console.log(`Test logins: ${DEMO_USERS.map(({ login }) => login).join(', ')} (each @${DEMO_HOST})`);
  console.log(`SSO host:    ${DEMO_SSO_HOST} (the same logins, each @${DEMO_SSO_HOST})`);
  console.log('Sign-in codes are printed here.');
  process.send?.({ url: server.url });

  await waitForShutdownSignal();
  // Unfinished jobs run again after the next start, so Ctrl-C does not wait for them.
  process.exit(0);
} catch (error) {
  console.error(describeStartupError(error, DEVELOPMENT_DATABASE_URL) ?? error);
  process.exit(1);
}

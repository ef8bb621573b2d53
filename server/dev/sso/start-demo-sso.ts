import { runTransaction } from '../../src/database/connection.ts';
import { Environment } from '../../src/models/environment.ts';
import { configureSso } from '../../src/modules/auth/sso/configure-sso.ts';
import type { ServerContext } from '../../src/services.ts';
import { seedOrganisation } from '../demo/seed-organisation.ts';
import { startFakeIdentityProvider } from './fake-identity-provider.ts';

export const DEMO_SSO_HOST = 'sso.paraph.test';

/** Starts the fake provider and points the demo environment at it. Its port and secret differ on each start. */
export async function startDemoSso({ url, context }: { url: string; context: ServerContext }): Promise<void> {
  const { ssoInput } = await startFakeIdentityProvider(url);
  await runTransaction(async (transaction) => {
    const environment =
      (await Environment.findOne({ where: { host: DEMO_SSO_HOST }, transaction })) ??
      (await seedOrganisation(DEMO_SSO_HOST, transaction));
    await configureSso(environment, ssoInput, context.config.SECRET_KEY, transaction);
  });
}

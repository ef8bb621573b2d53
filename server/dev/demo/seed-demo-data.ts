import type { Transaction } from 'sequelize';

import { runTransaction } from '../../src/database/connection.ts';
import { Environment } from '../../src/models/environment.ts';
import type { ServerContext } from '../../src/services.ts';
import { DEMO_HOST } from './demo-organisation.ts';
import { seedConversations } from './seed-conversations.ts';
import { seedDocuments } from './seed-documents.ts';
import { seedOrganisation } from './seed-organisation.ts';

async function seedEnvironments(transaction: Transaction): Promise<void> {
  await seedOrganisation(DEMO_HOST, transaction);
  await Environment.create(
    { host: 'inactive.paraph.test', name: 'Inactive organisation', timeZone: 'Europe/Kyiv', active: false },
    { transaction },
  );
}

/** Seeds the accounts and the configuration, without documents. */
export function seedDemoEnvironments(): Promise<void> {
  return runTransaction(seedEnvironments);
}

/** Seeds an empty database completely or not at all. A database that has the demo environment is left unchanged. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  if (await Environment.findOne({ where: { host: DEMO_HOST } })) {
    return;
  }
  await runTransaction(async (transaction) => {
    await seedEnvironments(transaction);
    await seedDocuments(context, transaction);
    await seedConversations(transaction);
  });
}

import { Command, Option } from 'commander';

import { runTransaction } from '../database/connection.ts';
import { setEnvironmentStatus } from '../modules/admin/environment/set-environment-status.ts';
import { printLine } from './output.ts';
import { resolveEnvironment } from './resolve-arguments.ts';
import { runWithDatabase } from './run-with-database.ts';

export const setEnvironmentStatusCommand = new Command('set-environment-status')
  .summary('activate or deactivate an environment')
  .description('An inactive environment refuses sign-ins and requests. It keeps its data and its sessions.')
  .requiredOption('--host <host>', "the environment's host")
  .addOption(new Option('--status <status>', 'the new status').choices(['active', 'inactive']).makeOptionMandatory())
  .action(({ host, status }: { host: string; status: string }) =>
    runWithDatabase(async () => {
      const environment = await resolveEnvironment(host);
      await runTransaction((transaction) => setEnvironmentStatus(environment, status === 'active', transaction));
      printLine(`${environment.host} is ${status}.`);
    }),
  );

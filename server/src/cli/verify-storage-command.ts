import { Command } from 'commander';

import { Environment } from '../models/environment.ts';
import { verifyStorage } from '../modules/archive/verify-storage.ts';
import { printLine } from './output.ts';
import { reportFileResults } from './report-file-results.ts';
import { resolveEnvironment } from './resolve-arguments.ts';
import { runWithStorage } from './run-with-database.ts';

export const verifyStorageCommand = new Command('verify-storage')
  .description('read every stored file and compare its SHA-256')
  .option('--host <host>', 'check one environment (default: all)')
  .action(({ host }: { host?: string }) =>
    runWithStorage(async (storage) => {
      const environments = host ? [await resolveEnvironment(host)] : await Environment.findAll({ order: ['host'] });
      if (environments.length === 0) {
        printLine('The database has no environment.');
      }
      for (const environment of environments) {
        await reportFileResults(environment, verifyStorage(storage, environment.id));
      }
    }),
  );

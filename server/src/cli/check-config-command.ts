import { Command } from 'commander';

import { parseConfig } from '../config.ts';
import { connectModels } from '../models/connect-models.ts';
import { checkServices } from './check-services.ts';
import { printLine } from './output.ts';

export const checkConfigCommand = new Command('check-config')
  .summary('try the database, storage, SMTP server, identity providers and language model')
  .description('Tries each service and names the settings of each one that fails. Exits with 1 if any fails.')
  .action(async () => {
    const config = parseConfig(process.env);
    connectModels(config);
    for await (const { subject, status, reason } of checkServices(config)) {
      printLine([status, subject, reason].filter(Boolean).join(': '));
      if (status === 'failed') {
        process.exitCode = 1;
      }
    }
    // A check that timed out leaves its connection open, which would keep the process alive.
    process.exit();
  });

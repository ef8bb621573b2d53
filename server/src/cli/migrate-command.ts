import { Command } from 'commander';

import { printLine } from './output.ts';
import { runWithDatabase } from './run-with-database.ts';

export const migrateCommand = new Command('migrate')
  .description('apply all pending database migrations, or none if one fails')
  .action(() =>
    runWithDatabase(async (appliedMigrations) => {
      appliedMigrations.forEach((name) => printLine(`Applied ${name}`));
      printLine('The database is up to date.');
    }),
  );

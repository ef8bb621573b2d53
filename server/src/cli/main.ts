import { program } from 'commander';
import { ConnectionError, DatabaseError } from 'sequelize';

import { IdentityProviderError } from '../adapters/identity-provider.ts';
import { ConfigError } from '../config.ts';
import { CSV_ENCODINGS } from '../contract/csv-encodings.ts';
import { ApiError } from '../errors.ts';
import { CsvError } from '../text-processing/csv-error.ts';
import { checkConfigCommand } from './check-config-command.ts';
import { configureSsoCommand } from './configure-sso-command.ts';
import { createEnvironmentCommand } from './create-environment-command.ts';
import { exportArchiveCommand } from './export-archive-command.ts';
import { importArchiveCommand } from './import-archive-command.ts';
import { migrateCommand } from './migrate-command.ts';
import { rebuildSearchIndexCommand } from './rebuild-search-index-command.ts';
import { setEnvironmentStatusCommand } from './set-environment-status-command.ts';
import { verifyStorageCommand } from './verify-storage-command.ts';

const EXIT_CODES_HELP = `
Exit codes:
  0  success
  1  invalid input or configuration, or the command did not finish
  2  an import, export or verification finished, but some files failed`;

const EXPECTED_ERROR_CLASSES = [ApiError, ConfigError, DatabaseError, IdentityProviderError];

/** Returns undefined for an error that the operator cannot correct, which keeps its stack trace. */
function describeError(error: Error): string | undefined {
  if (error instanceof ConnectionError) {
    return `cannot connect to DATABASE_URL: ${error.message}`;
  }
  if (error instanceof CsvError) {
    const hint = error.code === 'wrong_encoding' ? `; set --encoding to one of ${CSV_ENCODINGS.join(', ')}` : '';
    return `nothing was imported; CSV ${error.message}${hint}`;
  }
  if ('syscall' in error || EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass)) {
    return error.message;
  }
  return undefined;
}

program
  .name('paraph')
  .description("Administers a Paraph server. Run it as the server's system user, with the same environment variables.")
  .addHelpText('afterAll', EXIT_CODES_HELP)
  .addCommand(checkConfigCommand)
  .addCommand(migrateCommand)
  .addCommand(createEnvironmentCommand)
  .addCommand(setEnvironmentStatusCommand)
  .addCommand(configureSsoCommand)
  .addCommand(importArchiveCommand)
  .addCommand(exportArchiveCommand)
  .addCommand(verifyStorageCommand)
  .addCommand(rebuildSearchIndexCommand);

try {
  await program.parseAsync();
} catch (error) {
  const description = describeError(error as Error);
  if (description === undefined) {
    throw error;
  }
  program.error(`error: ${description}`);
}

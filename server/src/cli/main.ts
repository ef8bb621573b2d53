import { program } from 'commander';
import { ConnectionError } from 'sequelize';

import { ConfigError } from '../config.ts';
import { ApiError } from '../errors.ts';
import { createEnvironmentCommand } from './create-environment-command.ts';

program.name('paraph').description('Administers a Paraph server.').addCommand(createEnvironmentCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof ConnectionError) {
    program.error(`error: cannot connect to DATABASE_URL: ${error.message}`);
  }
  if (error instanceof ConfigError || error instanceof ApiError) {
    program.error(`error: ${error.message}`);
  }
  throw error;
}

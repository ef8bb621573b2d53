import { Command, Option } from 'commander';

import { runTransaction } from '../database/connection.ts';
import { LANGUAGES } from '../models/user.ts';
import { createEnvironment, newEnvironmentSchema } from '../modules/admin/environment/create-environment.ts';
import { parseOptions } from './parse-options.ts';
import { runWithDatabase } from './run-with-database.ts';

export const createEnvironmentCommand = new Command('create-environment')
  .description('create an environment with its first administrator')
  .requiredOption('--host <host>', 'the address that users enter at sign-in, such as docs.example.com')
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--admin-email <email>', "the first administrator's email")
  .requiredOption('--admin-name <name>', "the first administrator's name")
  .option('--time-zone <zone>', 'an IANA time zone', 'Europe/Kyiv')
  .addOption(new Option('--language <code>', "the first administrator's language").choices(LANGUAGES).default('uk'))
  .action(async (_options, command: Command) => {
    const input = parseOptions(command, newEnvironmentSchema);
    await runWithDatabase(() => runTransaction((transaction) => createEnvironment(input, transaction)));
    process.stdout.write(`Created ${input.name}. Sign in as ${input.adminEmail} at https://${input.host}/console\n`);
  });

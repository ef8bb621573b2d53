import { Command, Option } from 'commander';

import { checkProviderConnection } from '../adapters/identity-provider.ts';
import { ConfigError, parseConfig } from '../config.ts';
import { runTransaction } from '../database/connection.ts';
import { SsoConfiguration } from '../models/sso-configuration.ts';
import { buildProviderSettings, configureSso, removeSso, ssoInputSchema } from '../modules/auth/sso/configure-sso.ts';
import { printLine } from './output.ts';
import { parseOptions } from './parse-options.ts';
import { resolveEnvironment } from './resolve-arguments.ts';
import { runWithDatabase } from './run-with-database.ts';

const HELP = `
Pass the client secret in the environment variable SSO_CLIENT_SECRET. Register
<server URL>/auth/sso/callback as the redirect URI. Nothing is saved unless the
provider accepts the client. Turning single sign-on on signs every user out.`;

async function saveProvider(host: string, command: Command): Promise<void> {
  const options = parseOptions(command, ssoInputSchema.omit({ clientSecret: true }));
  const { SECRET_KEY } = parseConfig(process.env);
  // An option would show the secret in the process list and in npm's output.
  const clientSecret = process.env.SSO_CLIENT_SECRET;
  if (!clientSecret) {
    throw new ConfigError('SSO_CLIENT_SECRET must hold the client secret');
  }

  await runWithDatabase(async () => {
    const environment = await resolveEnvironment(host);
    const input = { ...options, clientSecret };
    const settings = buildProviderSettings(environment, input);
    await checkProviderConnection(settings);

    const wasConfigured = Boolean(await SsoConfiguration.findByPk(environment.id));
    await runTransaction((transaction) => configureSso(environment, input, SECRET_KEY, transaction));
    printLine(`${environment.host} signs in through ${settings.issuer}`);
    printLine(`Redirect URI: ${settings.redirectUri}`);
    if (!wasConfigured) {
      printLine('Every user was signed out.');
    }
  });
}

function removeProvider(host: string): Promise<void> {
  return runWithDatabase(async () => {
    const environment = await resolveEnvironment(host);
    await runTransaction((transaction) => removeSso(environment, transaction));
    printLine(`${environment.host} signs in with emailed codes.`);
  });
}

export const configureSsoCommand = new Command('configure-sso')
  .description("set or remove an environment's OpenID Connect provider")
  .requiredOption('--host <host>', "the environment's host")
  .option('--issuer <url>', "the provider's issuer URL")
  .option('--client-id <id>', 'the client id that the provider issued')
  .option('--server-url <url>', 'the origin at which browsers reach the server (default: https://<host>)')
  .option('--assume-email-verified', 'accept a provider that omits email_verified, such as Microsoft Entra ID')
  .addOption(new Option('--remove', 'return to emailed codes').conflicts(Object.keys(ssoInputSchema.shape)))
  .addHelpText('after', HELP)
  .action(({ host, remove }: { host: string; remove?: boolean }, command: Command) =>
    remove ? removeProvider(host) : saveProvider(host, command),
  );

import path from 'node:path';

import { normalizeHost } from '../contract/sign-in-input.ts';
import { ApiError } from '../errors.ts';
import { Environment } from '../models/environment.ts';

/** `npm run` changes the working directory to the package's, and keeps the operator's in INIT_CWD. */
export function resolvePath(text: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', text);
}

/** Finds inactive environments too. */
export async function resolveEnvironment(host: string): Promise<Environment> {
  const environment = await Environment.findOne({ where: { host: normalizeHost(host) } });
  if (!environment) {
    throw new ApiError('environment_not_found', `no environment has host ${host}`);
  }
  return environment;
}

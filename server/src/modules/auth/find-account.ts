import { assertAccountActive, assertEnvironmentActive } from '../../access/authenticate-token.ts';
import { ApiError } from '../../errors.ts';
import { Environment } from '../../models/environment.ts';
import { User } from '../../models/user.ts';

export async function getActiveEnvironment(host: string): Promise<Environment> {
  const environment = await Environment.findOne({ where: { host } });
  if (!environment) {
    throw new ApiError('environment_not_found', `no environment has host ${host}`);
  }
  assertEnvironmentActive(environment);
  return environment;
}

/** Returns null for an unknown email and throws for a disabled account. */
export async function findActiveAccount(environment: Environment, email: string): Promise<User | null> {
  const user = await User.findOne({ where: { environmentId: environment.id, email }, include: 'environment' });
  if (user) {
    assertAccountActive(user);
  }
  return user;
}

import { Department } from '../src/models/department.ts';
import { createClient } from './client.ts';
import { createOrganisation, createUser } from './factories.ts';

/** Adds `administrator`, who has no role, and their signed-in `client` to a new organisation. */
export async function createAdministeredOrganisation() {
  const organisation = await createOrganisation();
  const administrator = await createUser(organisation.environment, { displayName: 'admin', isAdministrator: true });
  return { ...organisation, administrator, client: await createClient(administrator) };
}

export function createDepartment(environment, name = 'Finance') {
  return Department.create({ environmentId: environment.id, name });
}

/** Sends the record's loaded attributes, including `version`, with `changes` applied. */
export function putRecord(client, collection, record, changes) {
  return client.put(`/admin/${collection}/${record.id}`).send({ ...record.get(), ...changes });
}

export function putUser(client, user, changes) {
  return putRecord(client, 'users', user, { substitutions: [], ...changes });
}

export function sendDelete(client, collection, record) {
  return client.delete(`/admin/${collection}/${record.id}`).query({ version: record.version });
}

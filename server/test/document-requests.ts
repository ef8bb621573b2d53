import { Task } from '../src/models/task.ts';
import { createClient, postTaskAction } from './client.ts';
import { createContractInProcess } from './factories.ts';

export async function getDetail(user, document) {
  const client = await createClient(user);
  return (await client.get(`/documents/${document.id}`).expect(200)).body;
}

export async function getLastEvent(user, document) {
  return (await getDetail(user, document)).movementEvents.at(-1);
}

/** `body.version` defaults to the current version. */
export async function patchDocument(user, document, body) {
  const [client, { version }] = await Promise.all([createClient(user), document.reload()]);
  return client.patch(`/documents/${document.id}`).send({ version, ...body });
}

/** `body.version` defaults to the current version. */
export async function postDocumentAction(user, document, action, body = {}) {
  const [client, { version }] = await Promise.all([createClient(user), document.reload()]);
  return client.post(`/documents/${document.id}/${action}`).send({ version, ...body });
}

export async function getOpenAssigneeIds(document) {
  const tasks = await Task.findAll({ where: { documentId: document.id, state: 'open' } });
  return tasks.map(({ assigneeId }) => assigneeId);
}

/** Creates an organisation with one contract that `legal` has approved. */
export async function createContractAtSecondStage() {
  const organisation = await createContractInProcess();
  await postTaskAction(organisation.legal, organisation.document, 'approve');
  return organisation;
}

export async function createApprovedContract() {
  const organisation = await createContractAtSecondStage();
  await postTaskAction(organisation.director, organisation.document, 'approve');
  return organisation;
}

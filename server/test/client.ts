import supertest from 'supertest';

import { signIn } from '../dev/sign-in.ts';
import { Task } from '../src/models/task.ts';
import { testServer } from './server.ts';

export function createAnonymousClient() {
  return supertest.agent(testServer.url);
}

export function createTokenClient(accessToken) {
  return createAnonymousClient().set('Authorization', `Bearer ${accessToken}`);
}

/** Returns a supertest agent that is signed in as `user`. */
export async function createClient(user) {
  const { accessToken } = await signIn(user);
  return createTokenClient(accessToken);
}

export function getOpenTask(user, document) {
  return Task.findOne({ where: { assigneeId: user.id, documentId: document.id, state: 'open' }, rejectOnEmpty: true });
}

/** Posts `action` for the user's open task. `body.version` defaults to the current version. */
export async function postTaskAction(user, document, action, body = {}) {
  const [client, task, { version }] = await Promise.all([
    createClient(user),
    getOpenTask(user, document),
    document.reload(),
  ]);
  return client.post(`/documents/${document.id}/tasks/${task.id}/${action}`).send({ version, ...body });
}

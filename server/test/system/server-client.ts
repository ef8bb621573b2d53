import supertest from 'supertest';

import { signIn } from '../../dev/sign-in.ts';

/** Returns a supertest agent that is signed in as `user` at another server than `testServer`. */
export async function createServerClient(server, user) {
  const { accessToken } = await signIn(user);
  return supertest.agent(server.url).auth(accessToken, { type: 'bearer' });
}

function postContractForm(client, path) {
  return client.post(path).field({ type: 'contract', metadata: JSON.stringify({ contractNumber: 'A-1' }) });
}

export function uploadFile(client, fileName, content) {
  return postContractForm(client, '/documents/upload').field({ fileName }).attach('file', content, 'part');
}

export function uploadScan(client, jpegs) {
  const request = postContractForm(client, '/documents/scan');
  jpegs.forEach((jpeg) => request.attach('pages', jpeg, 'page.jpg'));
  return request;
}

export async function downloadFile(client, documentId) {
  return (await client.get(`/documents/${documentId}/file`).responseType('blob').expect(200)).body;
}

import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { queryRows } from '../../src/database/connection.ts';
import { createOrganisation } from '../factories.ts';
import { createServerClient, downloadFile, uploadFile } from './server-client.ts';

const USER_COUNT = 6;

/**
 * Runs users who upload a document, comment on it and approve it, again and again until `stop`.
 * As a phone's outbox behind a load balancer does, they repeat a failed request with its key at the next server.
 */
export async function startWriteLoad(servers) {
  const organisation = await createOrganisation();
  const createClients = (user) => Promise.all(servers.map((server) => createServerClient(server, user)));
  const [members, approvers] = await Promise.all([organisation.member, organisation.legal].map(createClients));
  const load = { organisation, acknowledgedDocuments: [], requestCount: 0, successCount: 0, isRunning: true };

  async function sendUntilAnswered(clients, buildRequest) {
    const idempotencyKey = randomUUID();
    const sendRequest = () =>
      buildRequest(clients[load.requestCount++ % clients.length])
        .set('Idempotency-Key', idempotencyKey)
        .expect(({ status }) => expect(status).toBeLessThan(500));
    const response = await vi.waitFor(sendRequest, { timeout: 60_000 });
    expect(response.error).toBe(false);
    load.successCount++;
    return response.body;
  }

  async function runUser() {
    while (load.isRunning) {
      const text = `Text ${randomUUID()}`;
      const { documentId } = await sendUntilAnswered(members, (client) =>
        uploadFile(client, 'a.txt', Buffer.from(text)),
      );
      await sendUntilAnswered(members, (client) => client.post('/comments').send({ documentId, body: text }));
      const { currentUserTask } = await sendUntilAnswered(approvers, (client) =>
        client.get(`/documents/${documentId}`),
      );
      const { version } = await sendUntilAnswered(approvers, (client) =>
        client.post(`/documents/${documentId}/tasks/${currentUserTask.id}/approve`).send({ version: 1 }),
      );
      load.acknowledgedDocuments.push({ documentId, version, comments: [text], content: text });
    }
  }

  const users = Promise.all(Array.from({ length: USER_COUNT }, runUser));
  return Object.assign(load, {
    async waitForMoreDocuments(documentCount) {
      const expectedCount = load.acknowledgedDocuments.length + documentCount;
      await vi.waitUntil(() => load.acknowledgedDocuments.length >= expectedCount, { timeout: 90_000 });
    },
    async stop() {
      load.isRunning = false;
      await users;
    },
  });
}

/** Returns the organisation's uploads as the database and the storage have them, like `acknowledgedDocuments`. */
export async function readStoredDocuments(server, { environment, member }) {
  const client = await createServerClient(server, member);
  const documents = await queryRows(
    `SELECT documents.id AS "documentId", version,
       array(SELECT body FROM comments WHERE document_id = documents.id) AS comments
     FROM documents JOIN document_files ON document_id = documents.id
     WHERE environment_id = $environmentId AND source = 'upload'`,
    { environmentId: environment.id },
  );
  for (const document of documents) {
    document.content = String(await downloadFile(client, document.documentId));
  }
  return documents;
}

import { once } from 'node:events';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectSocket, openSocket } from '../../dev/connect-socket.ts';
import { signIn } from '../../dev/sign-in.ts';
import { startServerProcess } from '../../dev/start-server-process.ts';
import { createAdministeredOrganisation, putRecord } from '../../test/admin.ts';
import { createTokenClient } from '../../test/client.ts';
import { postDocumentAction } from '../../test/document-requests.ts';
import {
  createContract,
  createContractInProcess,
  createDocumentType,
  createFolder,
  createOrganisation,
  createUser,
} from '../../test/factories.ts';
import { postPrivateMessage } from '../../test/notifications.ts';
import { testServer } from '../../test/server.ts';
import { executeScript, runTransaction } from '../database/connection.ts';
import { Session } from '../models/session.ts';
import { notifyComment } from '../modules/notifications/notify-comment.ts';
import { publishDocumentChange } from './publish.ts';

const POLL_OPTIONS = { timeout: 20_000 };

/** Publishes a change that the connection must receive, and returns the events that arrived before it. */
async function getEventsBefore({ events }, markerDocument) {
  await runTransaction((transaction) => publishDocumentChange(markerDocument.id, transaction));
  await expect.poll(() => events.at(-1)?.documentId, POLL_OPTIONS).toBe(markerDocument.id);
  return events.slice(0, -1);
}

async function getRefusalCode(message) {
  const socket = await openSocket(testServer.url);
  socket.send(message);
  return (await once(socket, 'close'))[0];
}

describe('delivery', () => {
  it('delivers a task to a socket on another server process', { timeout: 90_000 }, async () => {
    const secondServer = await startServerProcess(testServer.context.config);
    onTestFinished(secondServer.stop);
    const organisation = await createOrganisation();
    const { events } = await connectSocket(secondServer.url, organisation.legal);

    const document = await createContract(organisation);

    const notification = expect.objectContaining({ kind: 'task', documentId: document.id });
    await expect.poll(() => events, POLL_OPTIONS).toContainEqual({ type: 'notification_created', notification });
    expect(events).toContainEqual({ type: 'inbox_changed' });
  });

  it('announces a new document that has no workflow', async () => {
    const { legal, member, folder } = await createOrganisation();
    const { events } = await connectSocket(testServer.url, legal);

    const { id: documentId } = await createContract({ member, documentType: await createDocumentType(folder) });

    await expect.poll(() => events, POLL_OPTIONS).toEqual([{ type: 'document_changed', documentId }]);
  });

  it('tells a reader who loses a document through a move to refetch, without naming it', async () => {
    const { environment, member, director, document } = await createContractInProcess();
    const hiddenFolder = await createFolder(environment, { allowedRoles: ['member'], writeRoles: ['member'] });
    const { events } = await connectSocket(testServer.url, director);

    await postDocumentAction(member, document, 'move', { folderId: hiddenFolder.id });

    await expect.poll(() => events, POLL_OPTIONS).toEqual([{ type: 'access_changed' }]);
  });

  it("tells a reader to refetch after an administrator changes a folder's access", async () => {
    const { client, director, folder } = await createAdministeredOrganisation();
    const { events } = await connectSocket(testServer.url, director);

    await putRecord(client, 'folders', folder, { allowedRoles: ['member'] });

    await expect.poll(() => events, POLL_OPTIONS).toEqual([{ type: 'access_changed' }]);
  });

  it('sends nothing about a document that the user cannot read', async () => {
    const organisation = await createContractInProcess();
    const hiddenFolder = await createFolder(organisation.environment, { allowedRoles: ['legal'] });
    const connection = await connectSocket(testServer.url, organisation.member);

    await createContract(organisation, { folderId: hiddenFolder.id });

    expect(await getEventsBefore(connection, organisation.document)).toEqual([]);
  });

  it('sends nothing about a document of another environment', async () => {
    const { member, document } = await createContractInProcess();
    const connection = await connectSocket(testServer.url, member);

    await createContractInProcess();

    expect(await getEventsBefore(connection, document)).toEqual([]);
  });

  it('sends nothing about a private discussion to other readers', async () => {
    const organisation = await createContractInProcess();
    const markerDocument = await createContract(organisation);
    const connection = await connectSocket(testServer.url, organisation.member);

    await postPrivateMessage(organisation.legal, organisation.document, organisation.director);

    expect(await getEventsBefore(connection, markerDocument)).toEqual([]);
  });

  it('checks access again when it delivers a notification', async () => {
    const { member, legal, director, folder, document } = await createContractInProcess();
    const ownerConnection = await connectSocket(testServer.url, member);
    const assigneeConnection = await connectSocket(testServer.url, legal);

    await runTransaction(async (transaction) => {
      await notifyComment(director, document, transaction);
      await folder.update({ allowedRoles: ['legal'] }, { transaction });
    });

    await expect.poll(() => assigneeConnection.events, POLL_OPTIONS).toHaveLength(2);
    await Promise.all([once(ownerConnection.socket, 'close'), member.update({ active: false })]);
    expect(ownerConnection.events).toEqual([]);
  });
});

describe('authentication', () => {
  it.each([
    ['an unknown token', JSON.stringify({ authorization: 'Bearer unknown' }), 1008],
    ['malformed JSON', '{', 1008],
    ['a message over 1 KB', 'a'.repeat(1025), 1009],
  ])('refuses %s', async (_description, message, expectedCode) => {
    expect(await getRefusalCode(message)).toBe(expectedCode);
  });

  it('refuses a session without a registered device', async () => {
    const { member } = await createOrganisation();
    const { accessToken } = await signIn(member);

    expect(await getRefusalCode(JSON.stringify({ authorization: `Bearer ${accessToken}` }))).toBe(1008);
  });
});

describe('disconnection', () => {
  it.each([
    ['the user signs out', ({ client }) => client.post('/auth/sign-out')],
    ['the device is unregistered', ({ client, deviceToken }) => client.delete(`/devices/${deviceToken}`)],
    ['the sessions are revoked', ({ user }) => Session.destroy({ where: { userId: user.id } })],
    ['the account is disabled', ({ user }) => user.update({ active: false })],
    ['the roles change', ({ user }) => user.update({ roles: ['legal'] })],
    ['the environment is deactivated', ({ user }) => user.environment.update({ active: false })],
  ])('closes the socket when %s', async (_description, changeState) => {
    const user = await createUser((await createOrganisation()).environment);
    const { socket, accessToken, deviceToken } = await connectSocket(testServer.url, user);
    const closure = once(socket, 'close');

    await changeState({ user, deviceToken, client: createTokenClient(accessToken) });

    expect((await closure)[0]).toBe(1008);
  });

  it("keeps the socket of the user's other session after a sign-out", async () => {
    const { member, document } = await createContractInProcess();
    const { accessToken } = await connectSocket(testServer.url, member);
    const otherConnection = await connectSocket(testServer.url, member);

    await createTokenClient(accessToken).post('/auth/sign-out');

    expect(await getEventsBefore(otherConnection, document)).toEqual([]);
  });

  it('makes clients reconnect when the database connection is lost', async () => {
    const { member, document } = await createContractInProcess();
    const { socket } = await connectSocket(testServer.url, member);
    vi.spyOn(testServer.context.logger, 'warn').mockReturnValue();
    const closure = once(socket, 'close');

    await executeScript(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                         WHERE datname = current_database() AND query = 'LISTEN paraph_realtime'`);

    expect((await closure)[0]).toBe(1013);
    const newConnection = await vi.waitFor(() => connectSocket(testServer.url, member), POLL_OPTIONS);
    expect(await getEventsBefore(newConnection, document)).toEqual([]);
  });
});

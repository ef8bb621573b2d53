import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { WebSocket } from 'ws';

import { SOCKET_PATH, type SocketEvent } from '../src/contract/socket-protocol.ts';
import type { User } from '../src/models/user.ts';
import type { SerializedNotification } from '../src/modules/notifications/schemas.ts';
import { signIn } from './sign-in.ts';

export async function openSocket(serverUrl: string): Promise<WebSocket> {
  const socket = new WebSocket(serverUrl + SOCKET_PATH);
  await once(socket, 'open');
  return socket;
}

/** Signs `user` in and connects as the app does. `events` collects everything that follows `connected`. */
export async function connectSocket(serverUrl: string, user: User) {
  const { accessToken } = await signIn(user);
  const authorization = `Bearer ${accessToken}`;
  const deviceToken = randomUUID();
  await fetch(`${serverUrl}/devices`, {
    method: 'POST',
    headers: { authorization, 'content-type': 'application/json' },
    body: JSON.stringify({ token: deviceToken }),
  });

  const socket = await openSocket(serverUrl);
  socket.send(JSON.stringify({ authorization }));
  await new Promise((resolve, reject) => {
    socket.once('message', resolve).once('close', (code) => reject(new Error(`the socket closed with code ${code}`)));
  });

  const events: SocketEvent<SerializedNotification>[] = [];
  socket.on('message', (data) => events.push(JSON.parse(String(data))));
  return { socket, events, accessToken, deviceToken };
}

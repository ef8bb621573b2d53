import { createClient } from './client.ts';

export async function listNotifications(user) {
  const client = await createClient(user);
  return (await client.get('/notifications').expect(200)).body.items;
}

/** Returns the user's notifications as `kind/event`, oldest first. */
export async function listNotificationEvents(user) {
  return (await listNotifications(user)).map(({ kind, event }) => `${kind}/${event}`).reverse();
}

export async function postComment(user, document) {
  const client = await createClient(user);
  await client.post('/comments').send({ documentId: document.id, body: 'A remark' }).expect(201);
}

/** Creates a private discussion of `author` and `participant` with one message, and returns its id. */
export async function postPrivateMessage(author, document, participant) {
  const client = await createClient(author);
  const input = { documentId: document.id, title: 'Price', visibility: 'private', participantIds: [participant.id] };
  const { body: discussion } = await client.post('/discussions').send(input).expect(201);
  await client.post(`/discussions/${discussion.id}/messages`).send({ body: 'Too high' }).expect(201);
  return discussion.id;
}

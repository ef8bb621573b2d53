import { describe, expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContractInProcess } from '../../../test/factories.ts';
import { Comment } from '../../models/comment.ts';
import { Notification } from '../../models/notification.ts';

async function postComment(user, document, body, headers = {}) {
  const client = await createClient(user);
  return client.post('/comments').set(headers).send({ documentId: document.id, body });
}

function createNumberedComments(author, document, commentCount) {
  const attributes = { documentId: document.id, authorId: author.id, createdAt: new Date() };
  return Comment.bulkCreate(Array.from({ length: commentCount }, (_, index) => ({ ...attributes, body: `${index}` })));
}

describe('POST /comments', () => {
  it('accepts a comment from a reader without write access', async () => {
    const { director, document } = await createContractInProcess();

    const response = await postComment(director, document, ' <b>Погоджую</b> ');

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ authorId: director.id, authorName: 'director', body: '<b>Погоджую</b>' });
  });

  it.each([
    ['only spaces', ' \n ', 422],
    ['1 character', 'я', 201],
    ['4000 characters', 'я'.repeat(4000), 201],
    ['4001 characters', 'я'.repeat(4001), 422],
  ])('validates a body of %s', async (_description, body, expectedStatus) => {
    const { member, document } = await createContractInProcess();

    expect((await postComment(member, document, body)).status).toBe(expectedStatus);
  });

  it('keeps the document version', async () => {
    const { member, document } = await createContractInProcess();

    await postComment(member, document, 'Note');

    expect((await document.reload()).version).toBe(1);
  });

  it('stores a repeated request once', async () => {
    const { member, document } = await createContractInProcess();
    const headers = { 'Idempotency-Key': 'key-1' };

    await Promise.all([postComment(member, document, 'Note', headers), postComment(member, document, 'Note', headers)]);

    expect(await Comment.count({ where: { documentId: document.id } })).toBe(1);
  });

  it('notifies an earlier author', async () => {
    const { member, director, document } = await createContractInProcess();
    await postComment(director, document, 'Question');

    await postComment(member, document, 'Answer');

    expect(await Notification.count({ where: { userId: director.id, kind: 'comment' } })).toBe(1);
  });
});

describe('GET /comments', () => {
  it('pages comments with equal timestamps from newest to oldest', async () => {
    const { member, document } = await createContractInProcess();
    await createNumberedComments(member, document, 3);
    const client = await createClient(member);
    const query = { documentId: document.id, limit: 2 };

    const { body: firstPage } = await client.get('/comments').query(query);
    const { body: secondPage } = await client.get('/comments').query({ ...query, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ body }) => body)).toEqual(['2', '1', '0']);
  });
});

describe('GET /documents/:id', () => {
  it('counts the comments beyond the 50 that it carries', async () => {
    const { member, document } = await createContractInProcess();
    await createNumberedComments(member, document, 51);
    const client = await createClient(member);

    const { body } = await client.get(`/documents/${document.id}`);

    expect(body.latestComments).toHaveLength(50);
    expect(body.commentCount).toBe(51);
  });
});

import type { Transaction } from 'sequelize';

import { Document } from '../../src/models/document.ts';
import { createComment } from '../../src/modules/comments/create-comment.ts';
import { createDiscussion } from '../../src/modules/discussions/create-discussion.ts';
import { createMessage } from '../../src/modules/discussions/create-message.ts';
import { DEMO_CONVERSATIONS, type DemoDiscussion, type DemoPost } from './demo-conversations.ts';
import { getDemoUser } from './seed-documents.ts';

const POST_INTERVAL_MS = 11 * 60_000;

/** The operations use the current time, so the seed moves each post to shortly after its document's creation. */
function getPostTime(document: Document, index: number): Date {
  return new Date(document.createdAt.getTime() + (index + 1) * POST_INTERVAL_MS);
}

async function seedComments(document: Document, comments: DemoPost[], transaction: Transaction): Promise<void> {
  for (const [index, [login, body]] of comments.entries()) {
    const author = await getDemoUser(login, transaction);
    const comment = await createComment(author, { documentId: document.id, body }, transaction);
    await comment.update({ createdAt: getPostTime(document, index) }, { transaction });
  }
}

async function seedDiscussion(document: Document, definition: DemoDiscussion, transaction: Transaction): Promise<void> {
  const { title, visibility, messages } = definition;
  const participantIds = [];
  for (const [login] of messages) {
    participantIds.push((await getDemoUser(login, transaction)).id);
  }
  const creator = await getDemoUser(messages[0][0], transaction);
  const input = { documentId: document.id, title, visibility, participantIds };
  const discussion = await createDiscussion(creator, input, transaction);

  for (const [index, [login, body]] of messages.entries()) {
    const author = await getDemoUser(login, transaction);
    const message = await createMessage(author, { discussionId: discussion.id, body }, transaction);
    await message.update({ createdAt: getPostTime(document, index) }, { transaction });
  }
}

export async function seedConversations(transaction: Transaction): Promise<void> {
  for (const { documentTitle, comments, discussions = [] } of DEMO_CONVERSATIONS) {
    const document = await Document.findOne({ where: { title: documentTitle }, rejectOnEmpty: true, transaction });
    await seedComments(document, comments, transaction);
    for (const definition of discussions) {
      await seedDiscussion(document, definition, transaction);
    }
  }
}

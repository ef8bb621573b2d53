import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { getReaderCondition } from '../../access/folder-access.ts';
import { MAX_INVITED_PARTICIPANT_COUNT, MAX_TITLE_LENGTH } from '../../contract/limits.ts';
import { ApiError } from '../../errors.ts';
import { textSchema } from '../../http/schemas.ts';
import { Discussion, DISCUSSION_VISIBILITIES } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import { User } from '../../models/user.ts';
import { getReadableDocument } from '../documents/get-readable-document.ts';
import { publishDiscussionChange } from '../notifications/notify-comment.ts';

export const newDiscussionSchema = z
  .object({
    documentId: z.uuid(),
    title: textSchema.min(1).max(MAX_TITLE_LENGTH),
    visibility: z.enum(DISCUSSION_VISIBILITIES),
    participantIds: z
      .array(z.uuid().toLowerCase())
      .max(MAX_INVITED_PARTICIPANT_COUNT)
      .default([])
      .meta({ description: 'Readers of the document. The creator is always added.' }),
  })
  .meta({ id: 'NewDiscussion' });

async function assertReaders(userIds: string[], document: Document, transaction: Transaction): Promise<void> {
  const readerCount = await User.count({ where: { id: userIds, ...getReaderCondition(document.folder) }, transaction });
  if (readerCount < userIds.length) {
    const message = `${userIds.length - readerCount} of participantIds cannot read document ${document.id}`;
    throw new ApiError('participant_cannot_read', message);
  }
}

/** Records no audit event, because administrators read the audit log and must not learn of a private discussion. */
export async function createDiscussion(
  user: User,
  input: z.infer<typeof newDiscussionSchema>,
  transaction: Transaction,
): Promise<Discussion> {
  const document = await getReadableDocument(user, input.documentId, { transaction });
  const participantIds = [...new Set([user.id, ...input.participantIds])];
  if (input.visibility === 'private' && participantIds.length === 1) {
    throw new ApiError('validation_failed', 'participantIds of a private discussion must name another user');
  }
  await assertReaders(participantIds, document, transaction);

  const discussion = await Discussion.create({ ...input, participantIds }, { transaction });
  await publishDiscussionChange(discussion, transaction);
  return discussion;
}

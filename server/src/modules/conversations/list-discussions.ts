import { Op, type WhereOptions } from 'sequelize';

import { buildPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.ts';
import { Discussion } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import type { SerializedDiscussion } from './schemas.ts';
import { loadParticipants, serializeDiscussion } from './serializers.ts';

/** Every query that returns or counts discussions includes this condition, besides the document's read check. */
export function getVisibilityCondition(user: User): WhereOptions<Discussion> {
  return { [Op.or]: [{ visibility: 'public' }, { participantIds: { [Op.contains]: [user.id] } }] };
}

function getCursorCondition(cursor: string): WhereOptions<Discussion> {
  const [createdAt, id] = decodeCursor(cursor, timestampCursorSchema);
  return { [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { createdAt, id: { [Op.lt]: id } }] };
}

/** Lists newest first. The caller has checked that `user` reads `document`. */
export async function listDiscussions(
  user: User,
  document: Document,
  { cursor, limit }: PageQuery,
): Promise<Page<SerializedDiscussion>> {
  const rows = await Discussion.findAll({
    where: {
      documentId: document.id,
      [Op.and]: [getVisibilityCondition(user), cursor ? getCursorCondition(cursor) : {}],
    },
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });

  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.createdAt, row.id]);
  const usersById = await loadParticipants(items);
  return { items: items.map((discussion) => serializeDiscussion(discussion, usersById)), nextCursor };
}

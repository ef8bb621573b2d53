import { Op, type WhereOptions } from 'sequelize';

import { findPage, timestampKeySchema, type Page, type PageQuery } from '../../http/pagination.ts';
import { Discussion } from '../../models/discussion.ts';
import type { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import type { SerializedDiscussion } from './schemas.ts';
import { loadParticipants, serializeDiscussion } from './serializers.ts';

/** Every query that returns or counts discussions includes this condition, besides the document's read check. */
export function getVisibilityCondition(user: User): WhereOptions<Discussion> {
  return { [Op.or]: [{ visibility: 'public' }, { participantIds: { [Op.contains]: [user.id] } }] };
}

/** Lists newest first. The caller has checked that `user` reads `document`. */
export async function listDiscussions(
  user: User,
  document: Document,
  query: PageQuery,
): Promise<Page<SerializedDiscussion>> {
  const { items, nextCursor } = await findPage(Discussion, query, {
    where: { documentId: document.id, ...getVisibilityCondition(user) },
    sortOrder: { attribute: 'createdAt', direction: 'DESC', keySchema: timestampKeySchema },
  });
  const usersById = await loadParticipants(items);
  return { items: items.map((discussion) => serializeDiscussion(discussion, usersById)), nextCursor };
}

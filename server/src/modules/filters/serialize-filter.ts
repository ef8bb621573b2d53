import type { z } from 'zod';

import type { SavedFilter } from '../../models/saved-filter.ts';
import type { User } from '../../models/user.ts';
import { countMatches } from '../search/count-matches.ts';
import type { savedFilterSchema } from './schemas.ts';

export async function serializeFilter(
  owner: User,
  { id, name, criteria }: Pick<SavedFilter, 'id' | 'name' | 'criteria'>,
): Promise<z.infer<typeof savedFilterSchema>> {
  const { documentCount, nextDueAt } = await countMatches(owner, criteria);
  return {
    id,
    ownerId: owner.id,
    name,
    criteria: { types: [], statuses: [], departmentIds: [], overdueOnly: false, ...criteria },
    documentCount,
    nextDueAt: nextDueAt?.toISOString() ?? null,
  };
}

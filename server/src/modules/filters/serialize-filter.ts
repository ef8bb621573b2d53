import type { z } from 'zod';

import type { SavedFilter } from '../../models/saved-filter.ts';
import type { User } from '../../models/user.ts';
import { countMatches, type MatchCount } from '../search/count-matches.ts';
import type { savedFilterSchema } from './schemas.ts';

type FilterAttributes = Pick<SavedFilter, 'id' | 'ownerId' | 'name' | 'criteria'>;
type SerializedFilter = z.infer<typeof savedFilterSchema>;

function addCount({ id, ownerId, name, criteria }: FilterAttributes, count?: MatchCount): SerializedFilter {
  return {
    id,
    ownerId,
    name,
    criteria: { types: [], statuses: [], departmentIds: [], overdueOnly: false, ...criteria },
    documentCount: count?.documentCount ?? 0,
    nextDueAt: count?.nextDueAt?.toISOString() ?? null,
  };
}

export async function serializeFilter(owner: User, filter: FilterAttributes): Promise<SerializedFilter> {
  const [count] = await countMatches(owner, [filter.criteria]);
  return addCount(filter, count);
}

export async function serializeFilters(owner: User, filters: FilterAttributes[]): Promise<SerializedFilter[]> {
  const criteriaList = filters.map(({ criteria }) => criteria);
  const counts = await countMatches(owner, criteriaList);
  return filters.map((filter, index) => addCount(filter, counts[index]));
}

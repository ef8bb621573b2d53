import pMap from 'p-map';
import type { z } from 'zod';

import type { SavedFilter } from '../../models/saved-filter.ts';
import type { User } from '../../models/user.ts';
import { countMatches } from '../search/count-matches.ts';
import type { savedFilterSchema } from './schemas.ts';

type FilterAttributes = Pick<SavedFilter, 'id' | 'ownerId' | 'name' | 'criteria'>;
type SerializedFilter = z.infer<typeof savedFilterSchema>;

/** Each count holds a connection. */
const COUNT_CONCURRENCY = 2;

export async function serializeFilter(owner: User, filter: FilterAttributes): Promise<SerializedFilter> {
  const { id, ownerId, name, criteria } = filter;
  const { documentCount, nextDueAt } = await countMatches(owner, criteria);
  return {
    id,
    ownerId,
    name,
    criteria: { types: [], statuses: [], departmentIds: [], overdueOnly: false, ...criteria },
    documentCount,
    nextDueAt: nextDueAt?.toISOString() ?? null,
  };
}

export function serializeFilters(owner: User, filters: FilterAttributes[]): Promise<SerializedFilter[]> {
  return pMap(filters, (filter) => serializeFilter(owner, filter), { concurrency: COUNT_CONCURRENCY });
}

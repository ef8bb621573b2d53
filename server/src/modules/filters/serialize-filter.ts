import { once } from 'node:events';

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
/** Applies to all counts of a request, so that a slow filter can still be listed, edited and deleted. */
const COUNT_TIMEOUT_MS = 10_000;

/** Returns a function that serializes a filter. From the timeout on, it returns the filter without a count. */
function createFilterSerializer(owner: User) {
  const timeoutSignal = AbortSignal.timeout(COUNT_TIMEOUT_MS);
  const timeout = once(timeoutSignal, 'abort').then(() => undefined);

  return async ({ id, ownerId, name, criteria }: FilterAttributes): Promise<SerializedFilter> => {
    const count = timeoutSignal.aborted
      ? undefined
      : await Promise.race([countMatches(owner, criteria, timeoutSignal), timeout]);
    return {
      id,
      ownerId,
      name,
      criteria: { types: [], statuses: [], departmentIds: [], overdueOnly: false, ...criteria },
      documentCount: count?.documentCount ?? null,
      nextDueAt: count?.nextDueAt?.toISOString() ?? null,
    };
  };
}

export function serializeFilter(owner: User, filter: FilterAttributes): Promise<SerializedFilter> {
  return createFilterSerializer(owner)(filter);
}

export function serializeFilters(owner: User, filters: FilterAttributes[]): Promise<SerializedFilter[]> {
  return pMap(filters, createFilterSerializer(owner), { concurrency: COUNT_CONCURRENCY });
}

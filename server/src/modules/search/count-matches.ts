import { queryPreparedRows } from '../../database/read-pool.ts';
import { SqlParameters } from '../../database/sql-parameters.ts';
import type { User } from '../../models/user.ts';
import type { EntryCondition } from './clause-conditions.ts';
import { buildEntryQuery, buildReadableFoldersClause } from './entry-query.ts';
import { planSingleRange } from './plan-ranges.ts';
import type { SearchCriteria } from './schemas.ts';
import {
  buildFilterConditions,
  buildQueryConditions,
  IS_IN_PROCESS,
  prepareSearch,
  type Search,
} from './search-conditions.ts';

interface MatchCount {
  documentCount: number;
  /** The time at which `documentCount` next increases without a write. */
  nextDueAt: Date | null;
}

function buildMatchQuery(search: Search, parameters: SqlParameters, extraConditions: EntryCondition[] = []): string {
  const conditions = [
    ...buildQueryConditions(search, 'document', parameters),
    ...buildFilterConditions(search, parameters),
    ...extraConditions,
  ];
  const ranges = [planSingleRange(search.range, search.statistics)];
  return buildEntryQuery({ conditions, ranges, isOrdered: false }, parameters);
}

/** Selects the next due time among the documents that match all criteria except `overdueOnly`. */
function buildNextDueQuery(search: Search, parameters: SqlParameters): string {
  const criteria = { ...search.criteria, overdueOnly: false };
  const matchQuery = buildMatchQuery({ ...search, criteria }, parameters, [IS_IN_PROCESS]);
  return `
    SELECT min(due_at) FROM tasks
    WHERE state = 'open' AND due_at >= ${parameters.bindValue(search.currentTime)}
      AND (document_id IN (SELECT document_id FROM (${matchQuery}) AS matches)) IS TRUE`;
}

/** Returns the exact number of results. */
export async function countMatches(user: User, criteria: SearchCriteria, signal?: AbortSignal): Promise<MatchCount> {
  const search = await prepareSearch(user, criteria);
  const parameters = new SqlParameters();
  const nextDueQuery = criteria.overdueOnly ? buildNextDueQuery(search, parameters) : 'NULL';
  const sql = `${buildReadableFoldersClause(search, parameters)}
    SELECT count(*)::integer AS "documentCount", (${nextDueQuery})::timestamptz AS "nextDueAt"
    FROM (${buildMatchQuery(search, parameters)}) AS counted_matches`;
  const [matchCount] = await queryPreparedRows<MatchCount>(sql, parameters.values, { kind: 'count', signal });
  return matchCount as MatchCount;
}

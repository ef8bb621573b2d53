import { findReadableFolderIds } from '../../access/folder-access.ts';
import { queryRows } from '../../database/connection.ts';
import type { User } from '../../models/user.ts';
import type { EntryCondition } from './clause-conditions.ts';
import { buildEntryQuery, runSearchTransaction } from './entry-query.ts';
import type { SearchCriteria } from './schemas.ts';
import { buildFilterConditions, buildQueryConditions, prepareSearch, type Search } from './search-conditions.ts';
import { SqlParameters } from './sql-parameters.ts';

export interface MatchCount {
  documentCount: number;
  /** The time at which `documentCount` next increases without a write. */
  nextDueAt: Date | null;
}

/** Selects the next due time among the documents that match all criteria except `overdueOnly`. */
function buildNextDueQuery(search: Search, queryConditions: EntryCondition[], parameters: SqlParameters): string {
  const upcomingTasks = `FROM tasks WHERE state = 'open' AND due_at >= ${parameters.bindValue(search.currentTime)}`;
  const entryQuery = buildEntryQuery([
    ...buildFilterConditions({ ...search, criteria: { ...search.criteria, overdueOnly: false } }, parameters),
    ...queryConditions,
    { sql: `document_id = ANY(ARRAY(SELECT document_id ${upcomingTasks}))`, isIndexed: true },
  ]);
  return `WITH matches AS MATERIALIZED (${entryQuery})
    SELECT min(due_at) ${upcomingTasks} AND document_id IN (SELECT document_id FROM matches)`;
}

function buildCountColumns(search: Search, parameters: SqlParameters): string {
  const queryConditions = buildQueryConditions(search, 'document', parameters);
  const entryQuery = buildEntryQuery([...buildFilterConditions(search, parameters), ...queryConditions]);
  const nextDueQuery = search.criteria.overdueOnly ? buildNextDueQuery(search, queryConditions, parameters) : 'NULL';
  return `(SELECT count(*)::integer FROM (${entryQuery}) AS matches) AS "documentCount",
    (${nextDueQuery})::timestamptz AS "nextDueAt"`;
}

/** Returns the exact number of results for each entry of `criteriaList`, in its order. */
export async function countMatches(user: User, criteriaList: SearchCriteria[]): Promise<MatchCount[]> {
  if (criteriaList.length === 0) {
    return [];
  }
  const folderIds = await findReadableFolderIds(user);
  const parameters = new SqlParameters();
  const queries = criteriaList.map((criteria, index) => {
    const columns = buildCountColumns(prepareSearch(user, criteria, folderIds), parameters);
    return `SELECT ${index} AS criteria_index, ${columns}`;
  });
  const sql = `${queries.join(' UNION ALL ')} ORDER BY criteria_index`;
  return runSearchTransaction((transaction) => queryRows<MatchCount>(sql, parameters.values, transaction));
}

import type { SqlParameters } from '../../database/sql-parameters.ts';
import type { User } from '../../models/user.ts';
import { getDayEnd, getDayStart } from '../../text-processing/calendar-dates.ts';
import { buildIdentifierKey } from '../search-index/index-format.ts';
import {
  buildClauseConditions,
  buildFieldMatchCondition,
  buildKeyCondition,
  type EntryCondition,
} from './clause-conditions.ts';
import { findDateRange } from './find-date-range.ts';
import { parseQuery } from './parse-query.ts';
import { FULL_RANGE } from './plan-ranges.ts';
import type { SearchCriteria } from './schemas.ts';
import { getSearchStatistics } from './search-statistics.ts';

/** In rank order. Each group's conditions also match the documents of the groups before it. */
export const RANK_GROUPS = ['identifier', 'fields', 'document'] as const;
export type RankGroup = (typeof RANK_GROUPS)[number];

/** Only a document in process has open tasks. */
export const IS_IN_PROCESS: EntryCondition = { sql: "ARRAY[status] && '{in_process}'", isIndexed: true };

export type Search = Awaited<ReturnType<typeof prepareSearch>>;

export async function prepareSearch(user: User, criteria: SearchCriteria) {
  const { query = '', from, to } = criteria;
  return {
    user,
    criteria,
    clauses: parseQuery(query),
    range: from || to ? await findDateRange(from, to) : FULL_RANGE,
    statistics: await getSearchStatistics(user),
    currentTime: new Date(),
  };
}

/** Returns the conditions of all criteria except the query. */
export function buildFilterConditions(search: Search, parameters: SqlParameters): EntryCondition[] {
  const { types, statuses, departmentIds, from, to, contractNumber, overdueOnly } = search.criteria;
  const { timeZone } = search.user.environment;
  const conditions: EntryCondition[] = [];
  const addIndexedCondition = (sql: string) => conditions.push({ sql, isIndexed: true });
  const addRowCondition = (sql: string) => conditions.push({ sql, isIndexed: false });

  if (types?.length) {
    addIndexedCondition(`ARRAY[type] && ${parameters.bindValue(types)}::text[]`);
  }
  if (statuses?.length) {
    addIndexedCondition(`ARRAY[status] && ${parameters.bindValue(statuses)}::text[]`);
  }
  if (departmentIds?.length) {
    addIndexedCondition(`department_ids && ${parameters.bindValue(departmentIds)}::uuid[]`);
  }
  if (from) {
    addRowCondition(`created_at >= ${parameters.bindValue(getDayStart(from, timeZone))}`);
  }
  if (to) {
    addRowCondition(`created_at <= ${parameters.bindValue(getDayEnd(to, timeZone))}`);
  }
  if (contractNumber) {
    conditions.push(buildKeyCondition([buildIdentifierKey('contract', contractNumber)], parameters));
  }
  if (overdueOnly) {
    conditions.push(IS_IN_PROCESS);
    addRowCondition(`(document_id IN (
      SELECT document_id FROM tasks WHERE state = 'open' AND due_at < ${parameters.bindValue(search.currentTime)}
    )) IS TRUE`);
  }
  return conditions;
}

function buildIdentifierCondition(query: string, parameters: SqlParameters): EntryCondition {
  return buildKeyCondition([buildIdentifierKey('id', query), buildIdentifierKey('contract', query)], parameters);
}

export function buildQueryConditions(search: Search, group: RankGroup, parameters: SqlParameters): EntryCondition[] {
  const { query } = search.criteria;
  if (!query) {
    return [];
  }
  if (search.clauses.length === 0) {
    // A query without letters or digits matches nothing.
    return [{ sql: 'false', isIndexed: true }];
  }
  if (group === 'identifier') {
    return [buildIdentifierCondition(query, parameters)];
  }
  return buildClauseConditions(search.clauses, group, parameters);
}

/** Returns the conditions that exclude the documents that a group before `group` has already returned. */
export function buildPreviousGroupExclusions(
  search: Search,
  group: RankGroup,
  parameters: SqlParameters,
): EntryCondition[] {
  const { clauses, criteria } = search;
  if (group === 'identifier' || clauses.length === 0) {
    return [];
  }
  if (group === 'fields') {
    const { sql } = buildIdentifierCondition(criteria.query ?? '', parameters);
    return [{ sql: `document_id NOT IN (SELECT document_id FROM search_entries WHERE ${sql})`, isIndexed: false }];
  }
  const fieldMatchConditions = clauses.map((clause) => buildFieldMatchCondition(clause, parameters));
  return [{ sql: `NOT (${fieldMatchConditions.join(' AND ')})`, isIndexed: false }];
}

import type { User } from '../../models/user.ts';
import { getDayEnd, getDayStart } from '../../text-processing/calendar-dates.ts';
import { buildIdentifierKey } from '../search-index/index-format.ts';
import { buildClauseConditions, buildKeyCondition, type EntryCondition } from './clause-conditions.ts';
import { parseQuery } from './parse-query.ts';
import type { SearchCriteria } from './schemas.ts';
import type { SqlParameters } from './sql-parameters.ts';

/** In rank order. Each group's conditions also match the documents of the groups before it. */
export const RANK_GROUPS = ['identifier', 'fields', 'document'] as const;
export type RankGroup = (typeof RANK_GROUPS)[number];

/** The index merges one list per folder. With more folders than this, checking each match is faster. */
const MAX_INDEXED_FOLDER_COUNT = 256;

export type Search = ReturnType<typeof prepareSearch>;

export function prepareSearch(user: User, criteria: SearchCriteria, readableFolderIds: string[]) {
  return {
    criteria,
    clauses: parseQuery(criteria.query ?? ''),
    folderIds: readableFolderIds,
    timeZone: user.environment.timeZone,
    currentTime: new Date(),
  };
}

/** Returns the conditions of read access and of all criteria except the query. */
export function buildFilterConditions(search: Search, parameters: SqlParameters): EntryCondition[] {
  const { types, statuses, departmentIds, from, to, contractNumber, overdueOnly } = search.criteria;
  const conditions: EntryCondition[] = [];
  const addIndexedCondition = (sql: string) => conditions.push({ sql, isIndexed: true });
  const addRowCondition = (sql: string) => conditions.push({ sql, isIndexed: false });

  if (search.folderIds.length <= MAX_INDEXED_FOLDER_COUNT) {
    addIndexedCondition(`ARRAY[folder_id] && ${parameters.bindValue(search.folderIds)}::uuid[]`);
  } else {
    // Without coalesce, the planner estimates the selectivity of each folder, which takes longer than the statement.
    addRowCondition(`coalesce(folder_id = ANY(${parameters.bindValue(search.folderIds)}::uuid[]), false)`);
  }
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
    addRowCondition(`created_at >= ${parameters.bindValue(getDayStart(from, search.timeZone))}`);
  }
  if (to) {
    addRowCondition(`created_at <= ${parameters.bindValue(getDayEnd(to, search.timeZone))}`);
  }
  if (contractNumber) {
    conditions.push(buildKeyCondition([buildIdentifierKey('contract', contractNumber)], parameters));
  }
  if (overdueOnly) {
    addIndexedCondition(`document_id = ANY(ARRAY(
      SELECT document_id FROM tasks WHERE state = 'open' AND due_at < ${parameters.bindValue(search.currentTime)}))`);
  }
  return conditions;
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
    return [buildKeyCondition([buildIdentifierKey('id', query), buildIdentifierKey('contract', query)], parameters)];
  }
  return search.clauses.flatMap((clause) => buildClauseConditions(clause, group, parameters));
}

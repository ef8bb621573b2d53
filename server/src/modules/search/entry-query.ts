// The planner does not know that testing keys in a row reads the row's large arrays, and often prefers that to the
// index. This file gives it no such choice: OFFSET 0 keeps a subquery apart from its parent, and IS TRUE keeps a
// condition from becoming a join or the scan of another index.
import { buildReadableFolderQuery } from '../../access/folder-access.ts';
import type { SqlParameters } from '../../database/sql-parameters.ts';
import type { EntryCondition } from './clause-conditions.ts';
import type { RangePlan } from './plan-ranges.ts';
import type { Search } from './search-conditions.ts';
import { SELECT_LAST_SEQUENCE_NUMBER } from './search-statistics.ts';

/** The condition that the user reads the row's `folder_id`. */
export const FOLDER_IS_READABLE = '(folder_id IN (TABLE readable_folders)) IS TRUE';

/** Returns the WITH clause that must start a statement that contains `buildEntryQuery`. */
export function buildReadableFoldersClause({ user }: Search, parameters: SqlParameters): string {
  return `WITH readable_folders AS MATERIALIZED (${buildReadableFolderQuery(user, parameters)})`;
}

function buildRangeConditions(range: RangePlan, parameters: SqlParameters): string[] {
  const { blockSize, selectsFolders } = range;
  const minimum = `${parameters.bindValue(range.minimum)}::integer`;
  const maximum = `${parameters.bindValue(range.maximum)}::integer`;
  const conditions = [`(sequence_number BETWEEN ${minimum} AND ${maximum}) IS TRUE`];
  if (blockSize) {
    const lastNumber = `least(${maximum}, (${SELECT_LAST_SEQUENCE_NUMBER}))`;
    const blocks = `ARRAY(SELECT generate_series(${minimum} / ${blockSize}, ${lastNumber} / ${blockSize}))`;
    conditions.push(`ARRAY[sequence_number / ${blockSize}] && ${blocks}`);
  }
  if (selectsFolders) {
    conditions.push('ARRAY[folder_id] && ARRAY(TABLE readable_folders)');
  }
  return conditions;
}

interface EntrySelection {
  conditions: EntryCondition[];
  /** Newest first. */
  ranges: RangePlan[];
  isOrdered: boolean;
}

/**
 * Returns a SELECT of the `document_id` and `sequence_number` of the matching entries that the user reads.
 * PostgreSQL runs the parts of a UNION ALL in order and on demand, so a LIMIT above this query leaves later ranges
 * unread, and the row conditions are evaluated only until it is reached.
 */
export function buildEntryQuery({ conditions, ranges, isOrdered }: EntrySelection, parameters: SqlParameters): string {
  const indexedConditions = conditions.filter(({ isIndexed }) => isIndexed).map(({ sql }) => sql);
  const rowConditions = conditions.filter(({ isIndexed }) => !isIndexed).map(({ sql }) => sql);
  const rangeQueries = ranges.map(
    (range) => `(
      SELECT * FROM search_entries
      WHERE ${[...indexedConditions, ...buildRangeConditions(range, parameters)].join(' AND ')}
      ${isOrdered ? 'ORDER BY sequence_number DESC' : ''} OFFSET 0)`,
  );
  return `
    SELECT document_id, sequence_number
    FROM (SELECT * FROM (${rangeQueries.join(' UNION ALL ')}) AS ranges OFFSET 0) AS entries
    WHERE ${[FOLDER_IS_READABLE, ...rowConditions].join(' AND ')}`;
}

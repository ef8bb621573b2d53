import { buildColumnList } from '../../database/build-column-list.ts';
import { queryPreparedRows } from '../../database/read-pool.ts';
import { SqlParameters } from '../../database/sql-parameters.ts';
import { Document } from '../../models/document.ts';
import { LISTED_DOCUMENT_ATTRIBUTES, type ListedDocument } from '../documents/serialize-document.ts';
import { buildBestPageQuery, type MatchingPage } from './best-page-query.ts';
import { buildEntryQuery, buildReadableFoldersClause, FOLDER_IS_READABLE } from './entry-query.ts';
import { planRanges, type SequenceRange } from './plan-ranges.ts';
import {
  buildFilterConditions,
  buildPreviousGroupExclusions,
  buildQueryConditions,
  RANK_GROUPS,
  type RankGroup,
  type Search,
} from './search-conditions.ts';

/** The sort key of a result. */
interface ResultPosition {
  group: RankGroup;
  sequenceNumber: number;
}

/** A match has no page when its fields alone match the query. */
export type Match = ResultPosition & ListedDocument & (MatchingPage | { fileId: null });

function buildGroupQuery(search: Search, group: RankGroup, range: SequenceRange, parameters: SqlParameters): string {
  const { criteria, statistics } = search;
  const conditions = [
    ...buildQueryConditions(search, group, parameters),
    ...buildFilterConditions(search, parameters),
    ...buildPreviousGroupExclusions(search, group, parameters),
  ];
  const hasFewMatches = group === 'identifier' || criteria.contractNumber;
  const ranges = hasFewMatches ? [range] : planRanges(range, group, statistics);
  const entryQuery = buildEntryQuery({ conditions, ranges, isOrdered: true }, parameters);
  return `SELECT '${group}' AS rank_group, * FROM (${entryQuery}) AS group_entries`;
}

function buildPageQuery({ clauses }: Search, parameters: SqlParameters): string {
  const textMatchId = "CASE WHEN rank_group = 'document' THEN matches.document_id END";
  return clauses.length > 0 ? buildBestPageQuery(textMatchId, clauses, parameters) : 'SELECT NULL AS "fileId"';
}

/** Returns up to `limit` matches that follow the position `after`: by rank group, then newest first. */
export function findMatches(search: Search, after: ResultPosition | undefined, limit: number): Promise<Match[]> {
  const { clauses, range } = search;
  const parameters = new SqlParameters();
  const firstGroup = clauses.length > 0 ? (after?.group ?? 'identifier') : 'document';
  const groupQueries = RANK_GROUPS.slice(RANK_GROUPS.indexOf(firstGroup)).map((group) => {
    const maximum = group === after?.group ? Math.min(range.maximum, after.sequenceNumber - 1) : range.maximum;
    return buildGroupQuery(search, group, { minimum: range.minimum, maximum }, parameters);
  });

  // The rows arrive in order, as `buildEntryQuery` explains. An ORDER BY here would read every match.
  // Access is decided by the document's own folder, not only by the copy in the index.
  const sql = `${buildReadableFoldersClause(search, parameters)}
    SELECT rank_group AS "group", sequence_number AS "sequenceNumber", document.*, page.*
    FROM (${groupQueries.join(' UNION ALL ')}) AS matches
    CROSS JOIN LATERAL (
      SELECT ${buildColumnList(Document, LISTED_DOCUMENT_ATTRIBUTES)} FROM documents
      WHERE id = matches.document_id AND ${FOLDER_IS_READABLE} OFFSET 0
    ) AS document
    LEFT JOIN LATERAL (${buildPageQuery(search, parameters)}) AS page ON true
    LIMIT ${parameters.bindValue(limit)}`;
  return queryPreparedRows<Match>(sql, parameters.values, { kind: 'search' });
}

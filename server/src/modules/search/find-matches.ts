// A GIN index returns all of its matches in no useful order, so a common word would cost as much as the archive is
// large. Instead, a search reads consecutive ranges of sequence numbers, newest first, until its page is full.
import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import type { EntryCondition } from './clause-conditions.ts';
import { buildEntryQuery, joinConditions } from './entry-query.ts';
import { getSequenceRange, type SequenceRange } from './get-sequence-range.ts';
import {
  buildFilterConditions,
  buildQueryConditions,
  RANK_GROUPS,
  type RankGroup,
  type Search,
} from './search-conditions.ts';
import { SqlParameters } from './sql-parameters.ts';

/** The block sizes of the index `search_entries_keys`. */
const SMALL_BLOCK_SIZE = 512;
const LARGE_BLOCK_SIZE = 16_384;

const FIRST_RANGE_SIZE = 1024;

/** Bounds the cost of a word that is common only in old documents. */
const MAX_RANGE_SIZE = 8 * LARGE_BLOCK_SIZE;

/** Sorting several pages of matches costs less than another statement. */
const RANGE_SIZE_FACTOR = 5;

/** The sort key of a result. */
interface ResultPosition {
  group: RankGroup;
  sequenceNumber: number;
}

export type Match = ResultPosition & { documentId: string };

function buildRangeConditions({ minimum, maximum }: SequenceRange, parameters: SqlParameters): EntryCondition[] {
  const blockSize = maximum - minimum < LARGE_BLOCK_SIZE ? SMALL_BLOCK_SIZE : LARGE_BLOCK_SIZE;
  const firstBlock = Math.floor(minimum / blockSize);
  const blockCount = Math.floor(maximum / blockSize) - firstBlock + 1;
  const blocks = Array.from({ length: blockCount }, (_, index) => firstBlock + index);
  return [
    { sql: `ARRAY[sequence_number / ${blockSize}] && ${parameters.bindValue(blocks)}::integer[]`, isIndexed: true },
    { sql: `sequence_number >= ${parameters.bindValue(minimum)}`, isIndexed: false },
    { sql: `sequence_number <= ${parameters.bindValue(maximum)}`, isIndexed: false },
  ];
}

function buildGroupConditions(search: Search, group: RankGroup, parameters: SqlParameters): EntryCondition[] {
  const conditions = [...buildFilterConditions(search, parameters), ...buildQueryConditions(search, group, parameters)];
  const previousGroup = RANK_GROUPS[RANK_GROUPS.indexOf(group) - 1];
  if (previousGroup && search.criteria.query) {
    const previousGroupSql = joinConditions(buildQueryConditions(search, previousGroup, parameters));
    conditions.push({ sql: `NOT (${previousGroupSql})`, isIndexed: false });
  }
  return conditions;
}

interface MatchRequest {
  group: RankGroup;
  range: SequenceRange;
  limit: number;
}

async function queryRange(search: Search, request: MatchRequest, transaction: Transaction): Promise<Match[]> {
  const { group, range, limit } = request;
  const parameters = new SqlParameters();
  const conditions = [...buildRangeConditions(range, parameters), ...buildGroupConditions(search, group, parameters)];
  const sql = `${buildEntryQuery(conditions, 'newest_first')} LIMIT ${parameters.bindValue(limit)}`;
  const rows = await queryRows<{ document_id: string; sequence_number: number }>(sql, parameters.values, transaction);
  return rows.map((row) => ({ group, documentId: row.document_id, sequenceNumber: row.sequence_number }));
}

async function findGroupMatches(search: Search, request: MatchRequest, transaction: Transaction): Promise<Match[]> {
  const { group, range, limit } = request;
  const hasFewMatches = group === 'identifier' || search.criteria.contractNumber || search.criteria.overdueOnly;
  const matches: Match[] = [];
  let rangeSize = hasFewMatches ? Infinity : FIRST_RANGE_SIZE;
  let { maximum } = range;

  while (matches.length < limit && maximum >= range.minimum) {
    const minimum = Math.max(range.minimum, maximum - rangeSize + 1);
    const rangeRequest = { group, range: { minimum, maximum }, limit: limit - matches.length };
    matches.push(...(await queryRange(search, rangeRequest, transaction)));

    // The density of matches so far predicts the size that fills the page.
    const searchedSize = range.maximum - minimum + 1;
    const predictedSize = Math.ceil(searchedSize / (matches.length + 1)) * (limit - matches.length);
    rangeSize = Math.min(MAX_RANGE_SIZE, Math.max(searchedSize, RANGE_SIZE_FACTOR * predictedSize));
    maximum = minimum - 1;
  }
  return matches;
}

/** Returns up to `limit` matches that follow the position `after`: by rank group, then newest first. */
export async function findMatches(
  search: Search,
  { after, limit }: { after: ResultPosition | undefined; limit: number },
  transaction: Transaction,
): Promise<Match[]> {
  const { minimum, maximum } = await getSequenceRange(search.criteria, transaction);
  const firstGroup = search.criteria.query ? (after?.group ?? 'identifier') : 'document';
  const matches: Match[] = [];

  for (const group of RANK_GROUPS.slice(RANK_GROUPS.indexOf(firstGroup))) {
    const range = { minimum, maximum: group === after?.group ? Math.min(maximum, after.sequenceNumber - 1) : maximum };
    matches.push(...(await findGroupMatches(search, { group, range, limit: limit - matches.length }, transaction)));
  }
  return matches;
}

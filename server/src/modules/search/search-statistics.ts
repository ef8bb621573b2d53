import { LRUCache } from 'lru-cache';

import { buildReadableFolderQuery } from '../../access/folder-access.ts';
import { queryPreparedRows } from '../../database/read-pool.ts';
import { SqlParameters } from '../../database/sql-parameters.ts';
import type { User } from '../../models/user.ts';

/** These sizes decide how a search reads the index. Outdated values can slow it, but never change its results. */
export interface SearchStatistics {
  /** The entries of all environments, estimated by the last sequence number. */
  entryCount: number;
  readableFolderCount: number;
  readableDocumentCount: number;
}

const MAX_CACHED_USER_COUNT = 10_000;
const CACHE_TTL_MS = 60_000;

export const SELECT_LAST_SEQUENCE_NUMBER = 'SELECT last_value::integer FROM search_entries_sequence_number_seq';

const statisticsByUserId = new LRUCache<string, SearchStatistics>({ max: MAX_CACHED_USER_COUNT, ttl: CACHE_TTL_MS });

async function queryStatistics(user: User): Promise<SearchStatistics> {
  const parameters = new SqlParameters();
  const sql = `
    SELECT (${SELECT_LAST_SEQUENCE_NUMBER}) AS "entryCount", count(*)::integer AS "readableFolderCount",
      coalesce(sum(document_count), 0)::integer AS "readableDocumentCount"
    FROM folder_document_counts WHERE folder_id IN (${buildReadableFolderQuery(user, parameters)})`;
  const [statistics] = await queryPreparedRows<SearchStatistics>(sql, parameters.values);
  return statistics as SearchStatistics;
}

/** The app searches as its user types, so one result serves the searches of the next minute. */
export async function getSearchStatistics(user: User): Promise<SearchStatistics> {
  let statistics = statisticsByUserId.get(user.id);
  if (!statistics) {
    statistics = await queryStatistics(user);
    statisticsByUserId.set(user.id, statistics);
  }
  return statistics;
}

import { z } from 'zod';

import { isStatementTimeout, STATEMENT_TIMEOUT_MS } from '../../database/read-pool.ts';
import { ApiError } from '../../errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import type { User } from '../../models/user.ts';
import { loadDocumentTypeLookup } from '../document-types/get-document-type.ts';
import { findMatches } from './find-matches.ts';
import type { SearchCriteria, SearchResult } from './schemas.ts';
import { prepareSearch, RANK_GROUPS } from './search-conditions.ts';
import { serializeSearchResult } from './serialize-search-result.ts';

const positionSchema = z.object({ group: z.enum(RANK_GROUPS), sequenceNumber: z.int32().positive() });

function convertTimeoutError(error: unknown): never {
  if (isStatementTimeout(error)) {
    throw new ApiError('search_timeout', `a search must finish within ${STATEMENT_TIMEOUT_MS} ms`);
  }
  throw error;
}

export async function searchDocuments(
  user: User,
  { cursor, limit, ...criteria }: SearchCriteria & PageQuery,
): Promise<Page<SearchResult>> {
  const after = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const search = await prepareSearch(user, criteria);
  const [getType, matches] = await Promise.all([
    loadDocumentTypeLookup(user.environmentId),
    findMatches(search, after, limit + 1).catch(convertTimeoutError),
  ]);

  const { items, nextCursor } = buildPage(matches, limit, ({ group, sequenceNumber }) => ({ group, sequenceNumber }));
  return { items: items.map((match) => serializeSearchResult(match, getType(match.type), search.clauses)), nextCursor };
}

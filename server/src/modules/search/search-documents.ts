import { z } from 'zod';

import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import type { User } from '../../models/user.ts';
import { loadDocumentTypeLookup } from '../document-types/get-document-type.ts';
import { findMatches } from './find-matches.ts';
import type { SearchCriteria, SearchResult } from './schemas.ts';
import { prepareSearch, RANK_GROUPS } from './search-conditions.ts';
import { serializeSearchResult } from './serialize-search-result.ts';

const positionSchema = z.object({ group: z.enum(RANK_GROUPS), sequenceNumber: z.int32().positive() });

export async function searchDocuments(
  user: User,
  { cursor, limit, ...criteria }: SearchCriteria & PageQuery,
): Promise<Page<SearchResult>> {
  const after = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const search = await prepareSearch(user, criteria);
  const [matches, getType] = await Promise.all([
    findMatches(search, after, limit + 1),
    loadDocumentTypeLookup(user.environmentId),
  ]);

  const { items, nextCursor } = buildPage(matches, limit, ({ group, sequenceNumber }) => ({ group, sequenceNumber }));
  return { items: items.map((match) => serializeSearchResult(match, getType(match.type), search.clauses)), nextCursor };
}

import { z } from 'zod';

import { findReadableFolderIds } from '../../access/folder-access.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { loadDocumentTypeLookup } from '../document-types/get-document-type.ts';
import { runSearchTransaction } from './entry-query.ts';
import { findBestPages } from './find-best-pages.ts';
import { findMatches, type Match } from './find-matches.ts';
import type { SearchCriteria, SearchResult } from './schemas.ts';
import { prepareSearch, RANK_GROUPS, type Search } from './search-conditions.ts';
import { serializeSearchResult } from './serialize-search-result.ts';

const positionSchema = z.object({ group: z.enum(RANK_GROUPS), sequenceNumber: z.int32().positive() });

async function loadResults(user: User, { clauses, folderIds }: Search, matches: Match[]): Promise<SearchResult[]> {
  if (matches.length === 0) {
    return [];
  }
  const textMatchIds = matches.filter((match) => match.group === 'document').map((match) => match.documentId);
  const [documents, pages, getType] = await Promise.all([
    Document.findAll({ where: { id: matches.map((match) => match.documentId) }, raw: true }),
    findBestPages(textMatchIds, clauses),
    loadDocumentTypeLookup(user.environmentId),
  ]);

  return matches.flatMap(({ documentId }) => {
    // Access is decided by the document's own folder, not only by the copy in the index.
    const document = documents.find(({ id, folderId }) => id === documentId && folderIds.includes(folderId));
    const page = pages.find((candidate) => candidate.documentId === documentId);
    return document ? serializeSearchResult({ document, documentType: getType(document.type), page }, clauses) : [];
  });
}

export async function searchDocuments(
  user: User,
  { cursor, limit, ...criteria }: SearchCriteria & PageQuery,
): Promise<Page<SearchResult>> {
  const after = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const search = prepareSearch(user, criteria, await findReadableFolderIds(user));
  const matches = await runSearchTransaction((transaction) =>
    findMatches(search, { after, limit: limit + 1 }, transaction),
  );

  const { items, nextCursor } = buildPage(matches, limit, ({ group, sequenceNumber }) => ({ group, sequenceNumber }));
  return { items: await loadResults(user, search, items), nextCursor };
}

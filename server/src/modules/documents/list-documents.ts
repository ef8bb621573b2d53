import { z } from 'zod';

import { findReadableFolderIds } from '../../access/folder-access.ts';
import { getDatabase } from '../../database/connection.ts';
import { buildPage, decodeCursor, pageQuerySchema, timestampKeySchema, type Page } from '../../http/pagination.ts';
import { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { sanitizeText } from '../../text-processing/sanitize-text.ts';
import { loadDocumentTypeLookup } from '../document-types/get-document-type.ts';
import { serializeDocument, type SerializedDocument } from './serialize-document.ts';

export const documentListQuerySchema = pageQuerySchema.extend({
  folderId: z.uuid().toLowerCase().optional(),
  sort: z.enum(['updated', 'title', 'due']).meta({ id: 'DocumentSort' }).default('updated'),
});

type DocumentListQuery = z.infer<typeof documentListQuerySchema>;

interface SortOrder {
  /** Each expression has an index on `(folder_id, expression, id)`. */
  expression: string;
  direction: 'ASC' | 'DESC';
  keySchema: z.ZodType<string>;
  getKey(document: Document): string | Date;
}

const SORT_ORDERS: Record<DocumentListQuery['sort'], SortOrder> = {
  updated: {
    expression: 'updated_at',
    direction: 'DESC',
    keySchema: timestampKeySchema,
    getKey: ({ updatedAt }) => updatedAt,
  },
  title: {
    expression: 'title',
    direction: 'ASC',
    keySchema: z.string().overwrite(sanitizeText),
    getKey: ({ title }) => title,
  },
  due: {
    expression: "coalesce(due_at, 'infinity')",
    direction: 'ASC',
    keySchema: timestampKeySchema.or(z.literal('infinity')),
    getKey: ({ dueAt }) => dueAt ?? 'infinity',
  },
};

/**
 * A page comes from the folders whose first rows sort first. The query finds those folders, then reads at most one
 * page from the index range of each, so its cost does not depend on the folders' sizes.
 */
function findDocumentRows(folderIds: string[], { sort, cursor, limit }: DocumentListQuery): Promise<Document[]> {
  const { expression, direction, keySchema } = SORT_ORDERS[sort];
  const [sortKey, id] = cursor ? decodeCursor(cursor, z.tuple([keySchema, z.uuid()])) : [];
  const cursorCondition = cursor ? `(${expression}, id) ${direction === 'ASC' ? '>' : '<'} ($sortKey, $id)` : 'true';
  const order = `ORDER BY ${expression} ${direction}, id ${direction}`;

  // The subquery hides the limit from the planner. Where the average folder is smaller than a page, it would otherwise
  // read and sort each folder whole, however large that one is.
  const buildMergeQuery = (folderIdsSql: string, rowCountSql: string) => `
    SELECT documents.* FROM unnest(${folderIdsSql}) AS listed_folder_id, LATERAL (
      SELECT * FROM documents WHERE folder_id = listed_folder_id AND ${cursorCondition}
      ${order} LIMIT (SELECT ${rowCountSql}::integer)
    ) AS documents
    ${order} LIMIT $rowCount::integer`;

  const firstRowsSql = buildMergeQuery('$folderIds::uuid[]', '1');
  const pageSql = buildMergeQuery(`ARRAY(SELECT folder_id FROM (${firstRowsSql}) AS first_rows)`, '$rowCount');
  const bind = { folderIds, sortKey, id, rowCount: limit + 1 };
  return getDatabase().query(pageSql, { bind, model: Document, mapToModel: true });
}

export async function listDocuments(user: User, query: DocumentListQuery): Promise<Page<SerializedDocument>> {
  const getType = await loadDocumentTypeLookup(user.environmentId);
  const folderIds = await findReadableFolderIds(user, query.folderId);
  const rows = await findDocumentRows(folderIds, query);

  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [SORT_ORDERS[query.sort].getKey(row), row.id]);
  return { items: items.map((document) => serializeDocument(document, getType(document.type))), nextCursor };
}

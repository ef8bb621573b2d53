import { Op, type WhereOptions } from 'sequelize';

import { findReadableFolderIds } from '../../access/folder-access.ts';
import { buildPage, decodeCursor, timestampCursorSchema, type Page, type PageQuery } from '../../http/pagination.ts';
import { Document } from '../../models/document.ts';
import type { User } from '../../models/user.ts';
import { loadDocumentTypeLookup } from '../document-types/get-document-type.ts';
import { serializeDocument, type SerializedDocument } from './serialize-document.ts';

function getCursorCondition(cursor: string): WhereOptions<Document> {
  const [updatedAt, id] = decodeCursor(cursor, timestampCursorSchema);
  return {
    updatedAt: { [Op.lte]: updatedAt },
    [Op.or]: [{ updatedAt: { [Op.lt]: updatedAt } }, { id: { [Op.lt]: id } }],
  };
}

export async function listDocuments(
  user: User,
  query: PageQuery & { folderId?: string },
): Promise<Page<SerializedDocument>> {
  const readableFolderIds = await findReadableFolderIds(user);
  const rows = await Document.findAll({
    where: {
      folderId: readableFolderIds.filter((id) => !query.folderId || id === query.folderId),
      ...(query.cursor && getCursorCondition(query.cursor)),
    },
    order: [
      ['updatedAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: query.limit + 1,
  });

  const getType = await loadDocumentTypeLookup(user.environmentId);
  const { items, nextCursor } = buildPage(rows, query.limit, (row) => [row.updatedAt, row.id]);
  return { items: items.map((document) => serializeDocument(document, getType(document.type))), nextCursor };
}

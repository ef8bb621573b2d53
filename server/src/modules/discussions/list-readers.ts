import { Op, type WhereOptions } from 'sequelize';
import { z } from 'zod';

import { getReaderCondition } from '../../access/folder-access.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { textSchema } from '../../http/schemas.ts';
import type { Document } from '../../models/document.ts';
import { User } from '../../models/user.ts';

export const readerSchema = z
  .object({ id: z.uuid(), displayName: z.string(), email: z.string() })
  .meta({ id: 'Reader' });

const nameCursorSchema = z.tuple([textSchema, z.uuid()]);

function getWordCondition(word: string): WhereOptions<User> {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  return { [Op.or]: [{ displayName: { [Op.iLike]: pattern } }, { email: { [Op.iLike]: pattern } }] };
}

function getCursorCondition(cursor: string): WhereOptions<User> {
  const [displayName, id] = decodeCursor(cursor, nameCursorSchema);
  return { [Op.or]: [{ displayName: { [Op.gt]: displayName } }, { displayName, id: { [Op.gt]: id } }] };
}

/** Lists the active readers by name. Each word of `query` must occur in the name or the email. */
export async function listReaders(
  document: Document,
  { query, cursor, limit }: PageQuery & { query: string },
): Promise<Page<z.infer<typeof readerSchema>>> {
  const readers = await User.findAll({
    attributes: ['id', 'displayName', 'email'],
    where: {
      [Op.and]: [
        getReaderCondition(document.folder),
        ...query.split(/\s+/).map(getWordCondition),
        cursor ? getCursorCondition(cursor) : {},
      ],
    },
    order: ['displayName', 'id'],
    limit: limit + 1,
    raw: true,
  });
  return buildPage(readers, limit, ({ displayName, id }) => [displayName, id]);
}

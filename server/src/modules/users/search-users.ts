import { Op, type WhereOptions } from 'sequelize';

import { findPage, type Page, type PageQuery } from '../../http/pagination.ts';
import { textSchema } from '../../http/schemas.ts';
import { User } from '../../models/user.ts';

function getWordCondition(word: string): WhereOptions<User> {
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  return { [Op.or]: [{ displayName: { [Op.iLike]: pattern } }, { email: { [Op.iLike]: pattern } }] };
}

/** Lists by name the users who meet `conditions`. Each word of `searchText` must occur in the name or the email. */
export function searchUsers(
  conditions: WhereOptions<User>[],
  searchText: string,
  query: PageQuery,
): Promise<Page<User>> {
  const words = searchText.match(/\S+/g) ?? [];
  return findPage(User, query, {
    where: { [Op.and]: [...conditions, ...words.map(getWordCondition)] },
    sortOrder: { attribute: 'displayName', direction: 'ASC', keySchema: textSchema },
  });
}

import { Op, type WhereOptions } from 'sequelize';
import { z } from 'zod';

import { getReaderCondition } from '../../../access/folder-access.ts';
import { MAX_EMAIL_LENGTH } from '../../../contract/admin-input.ts';
import { pageQuerySchema, type Page } from '../../../http/pagination.ts';
import { textSchema } from '../../../http/schemas.ts';
import { Folder } from '../../../models/folder.ts';
import { Substitution } from '../../../models/substitution.ts';
import type { User } from '../../../models/user.ts';
import { searchUsers } from '../../users/search-users.ts';
import { keySchema } from '../schemas.ts';
import { getRecord } from '../versioned-records.ts';
import type { adminUserSchema } from './schemas.ts';

export const userQuerySchema = pageQuerySchema.extend({
  search: textSchema.max(MAX_EMAIL_LENGTH).optional().meta({ description: 'A part of the name or email' }),
  role: keySchema.optional(),
  departmentId: z.uuid().optional(),
  readableFolderId: z.uuid().optional().meta({ description: 'Only the active users who read this folder' }),
});

type UserQuery = z.infer<typeof userQuerySchema>;
type AdminUser = z.infer<typeof adminUserSchema>;

async function buildConditions(administrator: User, query: UserQuery): Promise<WhereOptions<User>[]> {
  const conditions: WhereOptions<User>[] = [{ environmentId: administrator.environmentId }];
  if (query.role) {
    conditions.push({ roles: { [Op.contains]: [query.role] } });
  }
  if (query.departmentId) {
    conditions.push({ departmentIds: { [Op.contains]: [query.departmentId] } });
  }
  if (query.readableFolderId) {
    conditions.push(getReaderCondition(await getRecord(Folder, administrator, query.readableFolderId)));
  }
  return conditions;
}

function serializeAdminUser(user: User, allSubstitutions: Substitution[]): AdminUser {
  const { id, email, displayName, roles, departmentIds, language, isAdministrator, active, version } = user;
  const substitutions = allSubstitutions
    .filter(({ userId }) => userId === id)
    .map(({ substituteId, substitute, startsOn, endsOn }) => ({
      substituteId,
      substituteName: substitute.displayName,
      startsOn,
      endsOn,
    }));
  return { id, email, displayName, roles, departmentIds, language, isAdministrator, active, version, substitutions };
}

export async function listUsers(administrator: User, query: UserQuery): Promise<Page<AdminUser>> {
  const page = await searchUsers(await buildConditions(administrator, query), query.search ?? '', query);
  const substitutions = await Substitution.findAll({
    where: { userId: page.items.map(({ id }) => id) },
    include: 'substitute',
    order: ['startsOn', 'id'],
  });
  return { ...page, items: page.items.map((user) => serializeAdminUser(user, substitutions)) };
}

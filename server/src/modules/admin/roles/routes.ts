import { z } from 'zod';

import { queryRows } from '../../../database/connection.ts';
import { defineRoute } from '../../../http/define-route.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { keySchema, nameSchema, versionShape } from '../schemas.ts';
import { defineCreateRoute, defineDeleteRoute, defineUpdateRoute } from '../write-routes.ts';
import { deleteRole } from './delete-role.ts';
import { createRole, renameRole } from './save-role.ts';

const roleSchema = z
  .object({ id: z.uuid(), key: z.string(), name: z.string(), userCount: z.int(), ...versionShape })
  .meta({ id: 'AdminRole' });

const ROLES_SQL = `
  SELECT id, key, name, version, coalesce(user_count, 0) AS "userCount" FROM roles
  LEFT JOIN (
    SELECT key, count(*)::int AS user_count FROM users, unnest(users.roles) AS key
    WHERE environment_id = $environmentId AND active GROUP BY key
  ) AS counts USING (key)
  WHERE environment_id = $environmentId ORDER BY name`;

export const roleRoutes = [
  defineRoute({
    operationId: 'listRoles',
    summary: 'Lists all roles with their number of active users, in one page',
    method: 'get',
    path: '/admin/roles',
    access: 'administrator',
    response: createPageSchema(roleSchema),
    async handle({ user: { environmentId } }) {
      return { items: await queryRows<z.infer<typeof roleSchema>>(ROLES_SQL, { environmentId }), nextCursor: null };
    },
  }),

  defineCreateRoute({
    operationId: 'createRole',
    summary: 'Creates a role. Its key never changes.',
    path: '/admin/roles',
    body: z.object({ key: keySchema, name: nameSchema }),
    operation: createRole,
  }),

  defineUpdateRoute({
    operationId: 'renameRole',
    summary: 'Renames a role',
    path: '/admin/roles/:id',
    body: z.object({ name: nameSchema, ...versionShape }),
    operation: renameRole,
  }),

  defineDeleteRoute({
    operationId: 'deleteRole',
    summary: 'Deletes a role that nothing uses',
    path: '/admin/roles/:id',
    operation: deleteRole,
  }),
];

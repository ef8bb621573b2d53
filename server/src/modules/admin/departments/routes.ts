import { z } from 'zod';

import { queryRows } from '../../../database/connection.ts';
import { defineRoute } from '../../../http/define-route.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { nameSchema, versionShape } from '../schemas.ts';
import { defineCreateRoute, defineDeleteRoute, defineUpdateRoute } from '../write-routes.ts';
import { deleteDepartment } from './delete-department.ts';
import { createDepartment, renameDepartment } from './save-department.ts';

const departmentSchema = z
  .object({ id: z.uuid(), name: z.string(), userCount: z.int(), ...versionShape })
  .meta({ id: 'AdminDepartment' });

const DEPARTMENTS_SQL = `
  SELECT id, name, version, coalesce(user_count, 0) AS "userCount" FROM departments
  LEFT JOIN (
    SELECT department_id, count(*)::int AS user_count FROM users, unnest(department_ids) AS department_id
    WHERE environment_id = $environmentId AND active GROUP BY department_id
  ) AS counts ON department_id = id
  WHERE environment_id = $environmentId ORDER BY name`;

export const departmentRoutes = [
  defineRoute({
    operationId: 'listAdminDepartments',
    summary: 'Lists all departments with their number of active users, in one page',
    method: 'get',
    path: '/admin/departments',
    access: 'administrator',
    response: createPageSchema(departmentSchema),
    async handle({ user: { environmentId } }) {
      const items = await queryRows<z.infer<typeof departmentSchema>>(DEPARTMENTS_SQL, { environmentId });
      return { items, nextCursor: null };
    },
  }),

  defineCreateRoute({
    operationId: 'createDepartment',
    summary: 'Creates a department',
    path: '/admin/departments',
    body: z.object({ name: nameSchema }),
    operation: createDepartment,
  }),

  defineUpdateRoute({
    operationId: 'renameDepartment',
    summary: 'Renames a department',
    path: '/admin/departments/:id',
    body: z.object({ name: nameSchema, ...versionShape }),
    operation: renameDepartment,
  }),

  defineDeleteRoute({
    operationId: 'deleteDepartment',
    summary: 'Deletes a department that nothing uses',
    path: '/admin/departments/:id',
    operation: deleteDepartment,
  }),
];

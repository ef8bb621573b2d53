import type { z } from 'zod';

import { Department } from '../../models/department.ts';
import { Role } from '../../models/role.ts';
import type { User } from '../../models/user.ts';
import type { userReferenceSchema, userSchema } from './schemas.ts';

export function serializeUserReference(user: User): z.infer<typeof userReferenceSchema> {
  return { id: user.id, displayName: user.displayName };
}

export async function serializeUser(user: User): Promise<z.infer<typeof userSchema>> {
  const { id: environmentId, host, name, timeZone, requireAppLock, blockScreenCapture } = user.environment;
  const [roles, departments] = await Promise.all([
    Role.findAll({ where: { environmentId, key: user.roles }, order: ['name'] }),
    Department.findAll({ where: { environmentId, id: user.departmentIds }, order: ['name'] }),
  ]);

  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    departmentIds: user.departmentIds,
    departmentNames: departments.map((department) => department.name),
    roles: user.roles,
    roleNames: roles.map((role) => role.name),
    phone: user.phone,
    language: user.language,
    notifyPrefs: user.notifyPrefs,
    isAdministrator: user.isAdministrator,
    envHost: host,
    environment: { name, timeZone, requireAppLock, blockScreenCapture },
  };
}

import { z } from 'zod';

import { LANGUAGES } from '../../models/user.ts';

export const userReferenceSchema = z.object({ id: z.uuid(), displayName: z.string() }).meta({ id: 'UserReference' });

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    departmentIds: z.array(z.uuid()),
    departmentNames: z.array(z.string()),
    roles: z.array(z.string()),
    roleNames: z.array(z.string()),
    phone: z.string().nullable(),
    language: z.enum(LANGUAGES),
    notifyPrefs: z.object({ task: z.boolean(), approval: z.boolean(), comment: z.boolean(), status: z.boolean() }),
    isAdministrator: z.boolean(),
    envHost: z.string(),
    environment: z.object({
      name: z.string(),
      timeZone: z.string(),
      requireAppLock: z.boolean(),
      blockScreenCapture: z.boolean(),
    }),
  })
  .meta({ id: 'User' });

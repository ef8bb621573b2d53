import { z } from 'zod';

import { MAX_SUBSTITUTION_COUNT } from '../../../contract/admin-input.ts';
import { LANGUAGES } from '../../../models/user.ts';
import { calendarDateSchema } from '../../../http/schemas.ts';
import {
  departmentIdsSchema,
  emailSchema,
  nameSchema,
  referenceSchema,
  roleKeysSchema,
  versionShape,
} from '../schemas.ts';

const substitutionSchema = z
  .object({ substituteId: referenceSchema, startsOn: calendarDateSchema, endsOn: calendarDateSchema })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, { path: ['endsOn'], error: 'must not be before startsOn' });

export const userInputSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  roles: roleKeysSchema,
  departmentIds: departmentIdsSchema,
  isAdministrator: z.boolean(),
  active: z.boolean(),
  substitutions: z.array(substitutionSchema).max(MAX_SUBSTITUTION_COUNT),
});

export type UserInput = z.infer<typeof userInputSchema>;

/** The language is only the initial value; afterwards it is the user's own setting. */
export const newUserSchema = userInputSchema.extend({ language: z.enum(LANGUAGES) });

export const adminUserSchema = newUserSchema
  .extend({
    id: z.uuid(),
    substitutions: z.array(z.object({ ...substitutionSchema.shape, substituteName: z.string() })),
    ...versionShape,
  })
  .meta({ id: 'AdminUser' });

import { z } from 'zod';

import { isValidKey, isValidTimeZone, MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../../contract/admin-input.ts';
import { isValidEmail, normalizeEmail } from '../../contract/sign-in-input.ts';
import { textSchema } from '../../http/schemas.ts';

const MAX_LIST_LENGTH = 500;

export const nameSchema = textSchema.min(1).max(MAX_NAME_LENGTH);

export const keySchema = textSchema.refine(isValidKey, 'must be a lowercase letter, then letters, digits or "_"');

export const emailSchema = textSchema
  .max(MAX_EMAIL_LENGTH)
  .overwrite(normalizeEmail)
  .refine(isValidEmail, 'must be an email address');

export const timeZoneSchema = textSchema.refine(isValidTimeZone, 'must be an IANA time zone, such as Europe/Kyiv');

/** PostgreSQL returns lowercase UUIDs, and the operations compare ids as strings. */
export const referenceSchema = z.uuid().toLowerCase();

const removeDuplicates = (values: string[]) => [...new Set(values)];

export const roleKeysSchema = z.array(keySchema).max(MAX_LIST_LENGTH).overwrite(removeDuplicates);
export const departmentIdsSchema = z.array(referenceSchema).max(MAX_LIST_LENGTH).overwrite(removeDuplicates);

/** The version that the administrator was shown. */
export const versionShape = { version: z.int() };
export const versionQuerySchema = z.object({ version: z.coerce.number().int() });

export const recordReferenceSchema = z.object({ id: z.uuid(), ...versionShape }).meta({ id: 'RecordReference' });
export type RecordReference = z.infer<typeof recordReferenceSchema>;

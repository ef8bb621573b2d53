import { z } from 'zod';

import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../errors.ts';
import { sanitizeText } from '../text-processing/sanitize-text.ts';

/** The base of every free-text input: storable in PostgreSQL and trimmed. */
export const textSchema = z.string().overwrite(sanitizeText).trim();

export const idParamsSchema = z.object({ id: z.uuid() });

/** ISO 8601 has a year 0, which PostgreSQL refuses. */
export function hasStorableYear(isoText: string): boolean {
  return isoText >= '1000';
}

export const calendarDateSchema = z.iso.date().refine(hasStorableYear, 'must have a year from 1000');

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'ErrorResponse' });

/** Returns the schema of a multipart field that holds JSON text. */
export function createJsonFieldSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('must be valid JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}

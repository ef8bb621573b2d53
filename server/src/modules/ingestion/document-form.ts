import { formatInTimeZone } from 'date-fns-tz';
import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../../contract/limits.ts';
import { createJsonFieldSchema, textSchema } from '../../http/schemas.ts';
import type { User } from '../../models/user.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { metadataInputSchema } from '../document-types/schemas.ts';
import { validateMetadata } from '../document-types/validate-metadata.ts';

/** The multipart text fields that describe a new document. */
export const documentFormSchema = z.object({
  type: textSchema.min(1).max(100),
  title: textSchema.max(MAX_TITLE_LENGTH).optional(),
  metadata: createJsonFieldSchema(metadataInputSchema).optional(),
});

/** Validates the form against its type. The default title is the type name with the contract number or the date. */
export async function resolveDocumentForm(
  user: User,
  form: z.infer<typeof documentFormSchema>,
  transaction?: Transaction,
) {
  const documentType = await getDocumentType(user.environmentId, form.type, transaction);
  const metadata = validateMetadata(documentType.fields, form.metadata ?? {});
  const titleSuffix = metadata.contractNumber ?? formatInTimeZone(new Date(), user.environment.timeZone, 'dd.MM.yyyy');
  const title = form.title || `${documentType.name} ${titleSuffix}`.slice(0, MAX_TITLE_LENGTH).toWellFormed();
  return { documentType, metadata, title };
}

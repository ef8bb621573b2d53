import { z } from 'zod';

import { DATA_TYPES } from '../../contract/field-values.ts';
import { textSchema } from '../../http/schemas.ts';

export const fieldDefinitionSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    dataType: z.enum(DATA_TYPES),
    options: z.array(z.string()),
    required: z.boolean(),
    showInList: z.boolean(),
    editableAfterApproval: z.boolean(),
  })
  .meta({ id: 'FieldDefinition' });

export const documentTypeSchema = z
  .object({ key: z.string(), name: z.string(), fields: z.array(fieldDefinitionSchema) })
  .meta({ id: 'DocumentType' });

export const fieldValueSchema = z.union([z.string(), z.number()]);

export const metadataInputSchema = z.record(textSchema.max(100), z.union([textSchema, z.number(), z.null()]));

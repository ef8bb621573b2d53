import { z } from 'zod';

import {
  MAX_CONDITION_COUNT,
  MAX_DUE_HOURS,
  MAX_FIELD_COUNT,
  MAX_OPTION_COUNT,
  MAX_RULE_COUNT,
  MAX_STAGE_COUNT,
} from '../../../contract/admin-input.ts';
import { MAX_FIELD_VALUE_LENGTH } from '../../../contract/limits.ts';
import { textSchema } from '../../../http/schemas.ts';
import { RULE_OPERATORS } from '../../../models/folder-rule.ts';
import { fieldDefinitionSchema } from '../../document-types/schemas.ts';
import { keySchema, nameSchema, referenceSchema, versionShape } from '../schemas.ts';

const hasNoDuplicates = (values: string[]) =>
  new Set(values.map((value) => value.toLowerCase())).size === values.length;

const fieldInputSchema = z
  .object({
    ...fieldDefinitionSchema.shape,
    key: keySchema,
    label: nameSchema,
    options: z.array(nameSchema).max(MAX_OPTION_COUNT).refine(hasNoDuplicates, 'must be unique'),
  })
  .refine(({ dataType, options }) => (dataType === 'enum' ? options.length > 0 : options.length === 0), {
    path: ['options'],
    error: 'must be non-empty for dataType enum and empty otherwise',
  });

export const documentTypeInputSchema = z.object({
  name: nameSchema,
  defaultFolderId: referenceSchema,
  fields: z
    .array(fieldInputSchema)
    .max(MAX_FIELD_COUNT)
    .refine((fields) => hasNoDuplicates(fields.map(({ key }) => key)), 'must have unique keys'),
});

export type DocumentTypeInput = z.infer<typeof documentTypeInputSchema>;

const conditionSchema = z.object({
  field: keySchema,
  op: z.enum(RULE_OPERATORS),
  value: textSchema.max(MAX_FIELD_VALUE_LENGTH),
});

export const rulesSchema = z
  .array(z.object({ conditions: z.array(conditionSchema).max(MAX_CONDITION_COUNT), targetFolderId: referenceSchema }))
  .max(MAX_RULE_COUNT)
  .meta({ description: 'In priority order' });

export type RuleInput = z.infer<typeof rulesSchema>[number];

const stageSchema = z.object({
  name: nameSchema,
  assigneeRole: keySchema,
  dueHours: z.int().min(1).max(MAX_DUE_HOURS),
  nextStageIndexes: z.array(z.int()).max(MAX_STAGE_COUNT).meta({ description: 'Approve goes to the first entry' }),
  allowOwnerApproval: z.boolean(),
});

export const stagesSchema = z
  .array(stageSchema)
  .max(MAX_STAGE_COUNT)
  .meta({ description: 'The last stage is final. A type without stages has no workflow.' });

export const adminDocumentTypeSchema = z
  .object({
    id: z.uuid(),
    key: z.string(),
    name: z.string(),
    defaultFolderId: z.uuid(),
    fields: z.array(fieldDefinitionSchema),
    rules: rulesSchema,
    stages: stagesSchema,
    workflowRevision: z.int().nullable(),
    ...versionShape,
  })
  .meta({ id: 'AdminDocumentType' });

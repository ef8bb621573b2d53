import { z } from 'zod';

import { MAX_BULK_ITEM_COUNT } from '../../contract/limits.ts';
import { errorSchema } from '../../http/schemas.ts';
import { metadataInputSchema } from '../document-types/schemas.ts';
import { versionedBodySchema } from '../documents/schemas.ts';
import { forwardTargetSchema } from '../workflows/schemas.ts';

const itemsSchema = z
  .array(versionedBodySchema.extend({ documentId: z.uuid() }))
  .min(1)
  .max(MAX_BULK_ITEM_COUNT)
  .refine((items) => new Set(items.map(({ documentId }) => documentId)).size === items.length, {
    message: 'must not repeat a documentId',
  });

export const bulkRequestSchema = z
  .discriminatedUnion('action', [
    z.object({ action: z.literal('move'), items: itemsSchema, folderId: z.uuid() }),
    z.object({ action: z.literal('update'), items: itemsSchema, metadata: metadataInputSchema }),
    z.object({ action: z.literal('forward'), items: itemsSchema, stageId: z.uuid(), assigneeId: z.uuid() }),
  ])
  .meta({ id: 'BulkRequest' });

export const bulkItemResultSchema = z
  .object({ documentId: z.uuid(), ok: z.boolean(), version: z.int().optional(), error: errorSchema.optional() })
  .meta({ id: 'BulkItemResult' });

export const forwardGroupSchema = z
  .object({
    stageId: z.uuid(),
    stageName: z.string(),
    documentIds: z.array(z.uuid()),
    targets: z.array(forwardTargetSchema).meta({ description: 'The targets that at least one document allows' }),
  })
  .meta({ id: 'ForwardGroup' });

export type BulkRequest = z.infer<typeof bulkRequestSchema>;
export type BulkItemResult = z.infer<typeof bulkItemResultSchema>;
export type ForwardGroup = z.infer<typeof forwardGroupSchema>;

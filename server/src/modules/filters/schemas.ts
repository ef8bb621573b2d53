import { z } from 'zod';

import { MAX_FILTER_NAME_LENGTH } from '../../contract/limits.ts';
import { textSchema } from '../../http/schemas.ts';
import { searchCriteriaSchema } from '../search/schemas.ts';

export const filterInputSchema = z.object({
  name: textSchema.min(1).max(MAX_FILTER_NAME_LENGTH),
  criteria: searchCriteriaSchema,
});

export type FilterInput = z.infer<typeof filterInputSchema>;

export const savedFilterSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    name: z.string(),
    criteria: searchCriteriaSchema,
    documentCount: z
      .int()
      .nullable()
      .meta({ description: 'The exact count, or null when counting takes over 10 seconds' }),
    nextDueAt: z.iso
      .datetime()
      .nullable()
      .meta({ description: 'With overdueOnly, the time after which documentCount next increases' }),
  })
  .meta({ id: 'SavedFilter' });

import { z } from 'zod';

import { MAX_SEARCH_QUERY_LENGTH } from '../../contract/limits.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { calendarDateSchema, textSchema } from '../../http/schemas.ts';
import { documentSchema, documentStatusSchema } from '../documents/schemas.ts';

const MAX_LIST_LENGTH = 200;

const searchTextSchema = textSchema.max(MAX_SEARCH_QUERY_LENGTH);
const typesSchema = z.array(textSchema.max(100)).max(MAX_LIST_LENGTH);
const statusesSchema = z.array(documentStatusSchema).max(MAX_LIST_LENGTH);
const departmentIdsSchema = z.array(z.uuid()).max(MAX_LIST_LENGTH);

const criteriaShape = {
  query: searchTextSchema.optional(),
  types: typesSchema.optional(),
  statuses: statusesSchema.optional(),
  from: calendarDateSchema.optional().meta({ description: "The first creation date, in the environment's time zone" }),
  to: calendarDateSchema.optional().meta({ description: 'The last creation date' }),
  departmentIds: departmentIdsSchema.optional(),
  contractNumber: searchTextSchema.optional().meta({ description: 'A whole contract number, in any notation' }),
  overdueOnly: z.boolean().optional(),
};

export const searchCriteriaSchema = z.object(criteriaShape).meta({ id: 'SearchCriteria' });

export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

/** A query parameter arrives as a string when it occurs once, and as an array when it is repeated. */
function createListParameterSchema<Schema extends z.ZodType>(listSchema: Schema) {
  return z.preprocess((value) => [value].flat(), listSchema).optional();
}

export const searchQuerySchema = pageQuerySchema.extend({
  ...criteriaShape,
  types: createListParameterSchema(typesSchema),
  statuses: createListParameterSchema(statusesSchema),
  departmentIds: createListParameterSchema(departmentIdsSchema),
  overdueOnly: z.stringbool().optional(),
});

const highlightsSchema = z
  .array(z.object({ start: z.int(), end: z.int() }).meta({ id: 'Highlight' }))
  .meta({ description: 'Ascending, disjoint ranges of UTF-16 offsets; end is exclusive' });

export const searchResultSchema = documentSchema
  .extend({
    titleHighlights: highlightsSchema,
    snippet: z
      .object({
        text: z.string(),
        highlights: highlightsSchema,
        fieldLabel: z.string().optional().meta({ description: 'Set when the text comes from a metadata field' }),
        page: z
          .object({ fileId: z.uuid(), pageNumber: z.int(), attachmentName: z.string().nullable() })
          .optional()
          .meta({ description: 'Set when the text comes from a file' }),
      })
      .meta({ id: 'Snippet' }),
  })
  .meta({ id: 'SearchResult' });

export type SearchResult = z.infer<typeof searchResultSchema>;

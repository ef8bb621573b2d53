import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../contract/limits.ts';
import { parseInput } from './parse-input.ts';
import { createJsonFieldSchema } from './schemas.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key of a list that is ordered by a timestamp, with the id as the tiebreaker. */
export const timestampCursorSchema = z.tuple([z.iso.datetime(), z.uuid()]);

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function decodeCursor<Schema extends z.ZodType>(cursor: string, sortKeySchema: Schema): z.output<Schema> {
  return parseInput(createJsonFieldSchema(sortKeySchema), Buffer.from(cursor, 'base64url').toString(), 'cursor');
}

/** Builds a keyset page. Query `limit + 1` rows: the extra row shows that a next page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || !lastRow) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') };
}

import { Op, type FindOptions, type Model, type ModelStatic, type WhereOptions } from 'sequelize';
import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../contract/limits.ts';
import { parseInput } from './parse-input.ts';
import { createJsonFieldSchema, hasStorableYear } from './schemas.ts';

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The order of a list. A UUID `id` breaks ties. */
interface SortOrder<Attribute extends string> {
  attribute: Attribute;
  direction: 'ASC' | 'DESC';
  /** Validates the value of `attribute` in a cursor. */
  keySchema: z.ZodType<string>;
}

export const timestampKeySchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasStorableYear, 'must have a year from 1000');
export const bigintKeySchema = z.string().regex(/^\d{1,18}$/);

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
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
  return { items, nextCursor: encodeCursor(getSortKey(lastRow)) };
}

function getCursorCondition({ attribute, direction, keySchema }: SortOrder<string>, cursor: string): WhereOptions {
  const [sortKey, id] = decodeCursor(cursor, z.tuple([keySchema, z.uuid()]));
  const [after, afterOrEqual] = direction === 'ASC' ? [Op.gt, Op.gte] : [Op.lt, Op.lte];
  // The condition outside the OR lets an index scan start at the cursor.
  return {
    [attribute]: { [afterOrEqual]: sortKey },
    [Op.or]: [{ [attribute]: { [after]: sortKey } }, { id: { [after]: id } }],
  };
}

/** Returns the page of `model.findAll(options)` that follows `cursor`. */
export async function findPage<Row extends Model & { id: string }>(
  model: ModelStatic<Row>,
  { cursor, limit }: PageQuery,
  { sortOrder, where = {}, ...options }: FindOptions & { sortOrder: SortOrder<keyof Row & string> },
): Promise<Page<Row>> {
  const { attribute, direction } = sortOrder;
  const rows = await model.findAll({
    ...options,
    where: cursor ? { [Op.and]: [where, getCursorCondition(sortOrder, cursor)] } : where,
    order: [attribute, 'id'].map((name) => [name, direction]),
    limit: limit + 1,
  });
  return buildPage(rows, limit, (row) => [row[attribute], row.id]);
}

import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import type { SearchCriteria } from './schemas.ts';

/** Both ends are inclusive. */
export interface SequenceRange {
  minimum: number;
  maximum: number;
}

/** The expression of the index `search_entries_by_week`. */
const CREATION_WEEK = "date_trunc('week', created_at AT TIME ZONE 'UTC')";

const SELECT_FULL_RANGE = 'SELECT 1 AS minimum, last_value::integer AS maximum FROM search_entries_sequence_number_seq';

// This takes two index lookups per week, however many entries a week has. The extra day covers any time zone.
const SELECT_RANGE_OF_DATES = `
  SELECT
    coalesce(min((SELECT min(sequence_number) FROM search_entries WHERE ${CREATION_WEEK} = week)), 1) AS minimum,
    coalesce(max((SELECT max(sequence_number) FROM search_entries WHERE ${CREATION_WEEK} = week)), 0) AS maximum
  FROM generate_series(
    greatest(date_trunc('week', $from::date - interval '1 day'), (SELECT min(${CREATION_WEEK}) FROM search_entries)),
    least($to::date + interval '1 day', (SELECT max(${CREATION_WEEK}) FROM search_entries)),
    '1 week'
  ) AS week`;

/** Returns a range that contains the sequence number of every entry created between `from` and `to`. */
export async function getSequenceRange({ from, to }: SearchCriteria, transaction: Transaction): Promise<SequenceRange> {
  const sql = from || to ? SELECT_RANGE_OF_DATES : SELECT_FULL_RANGE;
  const [range] = await queryRows<SequenceRange>(sql, { from: from ?? null, to: to ?? null }, transaction);
  return range as SequenceRange;
}

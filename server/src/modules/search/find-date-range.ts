import { queryPreparedRows } from '../../database/read-pool.ts';
import type { SequenceRange } from './plan-ranges.ts';

/** The expression of the index `search_entries_by_week`. */
const CREATION_WEEK = "date_trunc('week', created_at AT TIME ZONE 'UTC')";

// This takes two index lookups per week, however many entries a week has. The extra day covers any time zone.
const SELECT_RANGE = `
  SELECT
    coalesce(min((SELECT min(sequence_number) FROM search_entries WHERE ${CREATION_WEEK} = week)), 1) AS minimum,
    coalesce(max((SELECT max(sequence_number) FROM search_entries WHERE ${CREATION_WEEK} = week)), 0) AS maximum
  FROM generate_series(
    greatest(date_trunc('week', $1::date - interval '1 day'), (SELECT min(${CREATION_WEEK}) FROM search_entries)),
    least($2::date + interval '1 day', (SELECT max(${CREATION_WEEK}) FROM search_entries)),
    '1 week'
  ) AS week`;

/** Returns a range that contains the sequence number of every entry created between `from` and `to`. */
export async function findDateRange(from: string | undefined, to: string | undefined): Promise<SequenceRange> {
  const [range] = await queryPreparedRows<SequenceRange>(SELECT_RANGE, [from, to]);
  return range as SequenceRange;
}

// A GIN index returns all of its matches in no useful order, so a common word would cost as much as the archive is
// large. Instead, a search reads growing ranges of sequence numbers, newest first, until its page is full.
import type { MatchScope } from './clause-conditions.ts';
import type { SearchStatistics } from './search-statistics.ts';

/** Both ends are inclusive. */
export interface SequenceRange {
  minimum: number;
  maximum: number;
}

export interface RangePlan extends SequenceRange {
  /** The size of the blocks by which the index selects the range. Without it, the matches of all entries are read. */
  blockSize?: number;
  /** Whether the index selects the readable folders. Without it, the matches in all folders are read. */
  selectsFolders?: boolean;
}

export const FULL_RANGE: SequenceRange = { minimum: 1, maximum: 2 ** 31 - 1 };

/** The block sizes of the index `search_entries_keys`. */
const SMALL_BLOCK_SIZE = 512;
const LARGE_BLOCK_SIZE = 16_384;

/** The first range has about this many documents that the user reads. A word is in far more texts than fields. */
const FIRST_RANGE_DOCUMENT_COUNTS: Record<MatchScope, number> = { fields: 400, document: 48 };
const RANGE_GROWTH_FACTOR = 16;
/** A query that ranges up to this size did not satisfy has few matches, so the rest is one range. */
const MAX_RANGE_SIZE = 8 * LARGE_BLOCK_SIZE;

/** The index merges one list per readable folder. In a smaller range, checking the folder of each match is faster. */
const MIN_RANGE_SIZE_PER_FOLDER = 256;

function selectBlockSize(rangeSize: number): number {
  return rangeSize < LARGE_BLOCK_SIZE / 2 ? SMALL_BLOCK_SIZE : LARGE_BLOCK_SIZE;
}

function shouldSelectFolders(rangeSize: number, statistics: SearchStatistics): boolean {
  const { entryCount, readableDocumentCount, readableFolderCount } = statistics;
  return readableDocumentCount < entryCount / 2 && rangeSize >= readableFolderCount * MIN_RANGE_SIZE_PER_FOLDER;
}

export function planSingleRange({ minimum, maximum }: SequenceRange, statistics: SearchStatistics): RangePlan {
  const rangeSize = Math.min(maximum, statistics.entryCount) - minimum;
  // Merging the blocks of most entries takes longer than reading the matches outside them.
  const blockSize = rangeSize > statistics.entryCount / 2 ? undefined : selectBlockSize(rangeSize);
  return { minimum, maximum, blockSize, selectsFolders: shouldSelectFolders(rangeSize, statistics) };
}

/** Divides `range` into growing ranges, newest first. */
export function planRanges(range: SequenceRange, scope: MatchScope, statistics: SearchStatistics): RangePlan[] {
  const { entryCount, readableDocumentCount } = statistics;
  const plans: RangePlan[] = [];
  const firstRangeSize = Math.max(
    SMALL_BLOCK_SIZE,
    (FIRST_RANGE_DOCUMENT_COUNTS[scope] * entryCount) / readableDocumentCount,
  );
  let { maximum } = range;

  for (let rangeSize = firstRangeSize; rangeSize <= MAX_RANGE_SIZE; rangeSize *= RANGE_GROWTH_FACTOR) {
    const blockSize = selectBlockSize(rangeSize);
    const minimum = Math.floor((Math.min(maximum, entryCount) + 1 - rangeSize) / blockSize) * blockSize;
    if (minimum - range.minimum < rangeSize) {
      break;
    }
    plans.push({ minimum, maximum, blockSize, selectsFolders: shouldSelectFolders(rangeSize, statistics) });
    maximum = minimum - 1;
  }
  return [...plans, planSingleRange({ minimum: range.minimum, maximum }, statistics)];
}

import type { TextRange } from '../../text-processing/tokenize-text.ts';
import { countClauses, type ClauseOccurrence } from './find-occurrences.ts';

const SNIPPET_LENGTH = 110;
const LEADING_CONTEXT_LENGTH = 30;

/** Merges the overlapping ones of `ranges`, which are ordered by start. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** Returns the first occurrence that the most distinct clauses follow within one snippet. */
function selectAnchor(occurrences: ClauseOccurrence[]): TextRange {
  let best = { start: 0, end: 0, clauseCount: 0 };
  occurrences.forEach(({ start, end }, index) => {
    const maxStart = start + SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH;
    const neighbours = occurrences.slice(index, index + SNIPPET_LENGTH).filter((other) => other.start < maxStart);
    const clauseCount = countClauses(neighbours);
    if (clauseCount > best.clauseCount) {
      best = { start, end, clauseCount };
    }
  });
  return best;
}

/** Returns the range of whole words around `anchor`. */
function getExcerptRange(text: string, anchor: TextRange): TextRange {
  let start = Math.max(0, anchor.start - LEADING_CONTEXT_LENGTH);
  let end = Math.min(text.length, Math.max(anchor.end, start + SNIPPET_LENGTH));
  while (start > 0 && start < anchor.start && /\S/.test(text.charAt(start - 1))) {
    start++;
  }
  while (end < text.length && end > anchor.end && /\S/.test(text.charAt(end))) {
    end--;
  }
  return { start, end };
}

/** Returns a one-line excerpt of `text` around one of `anchors`, with the offsets of the occurrences in it. */
export function buildExcerpt(text: string, occurrences: ClauseOccurrence[], anchors = occurrences) {
  const { start, end } = getExcerptRange(text, selectAnchor(anchors));
  const formatUpTo = (offset: number) => (start > 0 ? '…' : '') + text.slice(start, offset).replace(/\s+/g, ' ');

  return {
    text: formatUpTo(end) + (end < text.length ? '…' : ''),
    highlights: mergeRanges(occurrences.filter((range) => range.start >= start && range.end <= end)).map((range) => ({
      start: formatUpTo(range.start).length,
      end: formatUpTo(range.end).length,
    })),
  };
}

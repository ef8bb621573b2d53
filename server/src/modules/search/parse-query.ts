import { findValues } from '../../text-processing/find-values.ts';
import { tokenizeText, type TextRange, type Token } from '../../text-processing/tokenize-text.ts';

/** A word, identifier, value or quoted phrase. A document matches a query when it matches every clause. */
export interface QueryClause {
  /** The clause matches where these terms are adjacent and in order. */
  terms: string[];
  /** The clause is a date or an amount, and also matches this term. */
  valueTerm?: string;
  /** The clause may be unfinished, and also matches field text that starts with these words. */
  prefixWords?: string[];
}

/** A quotation mark without its pair is an ordinary separator. */
const QUOTED_PATTERN = /["“”„][^"“”„]*["“”]|«[^«»]*»/g;

/** The separators inside an identifier or a compound word: k118, 118/2025, купівлі-продажу. */
const CONNECTOR_PATTERN = /^[\p{Pd}−/\\._]?$/u;

function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Groups tokens that a connector joins or that lie in one of `indivisibleRanges`. */
function groupTokens(query: string, indivisibleRanges: TextRange[]) {
  const groups: (TextRange & { tokens: Token[] })[] = [];
  for (const token of tokenizeText(query)) {
    const group = groups.at(-1);
    const continuesGroup =
      group &&
      (CONNECTOR_PATTERN.test(query.slice(group.end, token.start)) ||
        indivisibleRanges.some(({ start, end }) => start < group.end && token.start < end));
    if (continuesGroup) {
      group.tokens.push(token);
      group.end = token.end;
    } else {
      groups.push({ start: token.start, end: token.end, tokens: [token] });
    }
  }
  return groups;
}

export function parseQuery(query: string): QueryClause[] {
  const values = findValues(query);
  const quotedRanges = [...query.matchAll(QUOTED_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));

  const groups = groupTokens(query, [...values, ...quotedRanges]);
  const clauses = groups.map((group) => {
    const mayBeUnfinished = group === groups.at(-1) && !quotedRanges.some((range) => containsRange(range, group));
    return {
      terms: group.tokens.map((token) => token.term),
      valueTerm: values.find((value) => containsRange(value, group))?.term,
      prefixWords: mayBeUnfinished ? group.tokens.map((token) => token.word) : undefined,
    };
  });
  // A repeated word would add work without changing the results.
  return [...new Map(clauses.map((clause) => [JSON.stringify(clause), clause])).values()];
}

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

/** A field stores a date or an amount without its unit, and texts spell the unit in several ways. */
const UNIT_PATTERN = /((?<=\b(19|20)\d\d) ?(року|р)|(?<=\d) ?(грн|гривень|uah))(?=[.,]?(\s|$))/giu;

const SHORT_DATE_PATTERN = /^(?<dayAndMonth>\d{1,2}\.\d\d\.)(?<year>\d\d)$/;

function findQuotedRanges(query: string): TextRange[] {
  return [...query.matchAll(QUOTED_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Removes the units outside quotes: `01.03.2025р.` and `500 грн` become `01.03.2025.` and `500`. */
function removeUnits(query: string): string {
  const quotedPhraseOrUnit = new RegExp(`(${QUOTED_PATTERN.source})|${UNIT_PATTERN.source}`, UNIT_PATTERN.flags);
  return query.replace(quotedPhraseOrUnit, '$1');
}

/** Returns `2025-03-01` for `01.03.25`. In a document, that notation is too often a code to be indexed as a date. */
function parseShortDate(text: string): string | undefined {
  const groups = SHORT_DATE_PATTERN.exec(text)?.groups;
  return groups && findValues(`${groups.dayAndMonth}20${groups.year}`)[0]?.term;
}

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

export function parseQuery(typedQuery: string): QueryClause[] {
  const query = removeUnits(typedQuery);
  const values = findValues(query);
  const quotedRanges = findQuotedRanges(query);

  const groups = groupTokens(query, [...values, ...quotedRanges]);
  const clauses = groups.map((group) => {
    const mayBeUnfinished = group === groups.at(-1) && !quotedRanges.some((range) => containsRange(range, group));
    const value = values.find((range) => containsRange(range, group));
    return {
      terms: group.tokens.map((token) => token.term),
      valueTerm: value?.term ?? parseShortDate(query.slice(group.start, group.end)),
      prefixWords: mayBeUnfinished ? group.tokens.map((token) => token.word) : undefined,
    };
  });
  // A repeated word would add work without changing the results.
  return [...new Map(clauses.map((clause) => [JSON.stringify(clause), clause])).values()];
}

import { findValues } from '../../text-processing/find-values.ts';
import { findTokenRanges, tokenizeText, type TextRange } from '../../text-processing/tokenize-text.ts';
import type { MatchingPage } from './best-page-query.ts';
import type { QueryClause } from './parse-query.ts';

export type ClauseOccurrence = TextRange & { clause: QueryClause };

/** One element per token. `words` is empty where prefixes do not match. */
interface TokenForms {
  ranges: TextRange[];
  terms: string[];
  words: string[];
}

function matchesClause({ terms, words }: TokenForms, firstIndex: number, clause: QueryClause): boolean {
  const matchesPrefix = clause.prefixWords?.every((prefixWord, offset) => {
    const word = words[firstIndex + offset];
    return offset === clause.terms.length - 1 ? word?.startsWith(prefixWord) : word === prefixWord;
  });
  return matchesPrefix || clause.terms.every((term, offset) => terms[firstIndex + offset] === term);
}

/** Returns the ranges of `text` that match a clause, ordered by start. */
function findOccurrences(text: string, forms: TokenForms, clauses: QueryClause[]): ClauseOccurrence[] {
  const values = clauses.some((clause) => clause.valueTerm) ? findValues(text) : [];
  const occurrences: ClauseOccurrence[] = [];

  for (const clause of clauses) {
    forms.ranges.forEach(({ start }, index) => {
      const lastRange = forms.ranges[index + clause.terms.length - 1];
      if (lastRange && matchesClause(forms, index, clause)) {
        occurrences.push({ start, end: lastRange.end, clause });
      }
    });
    for (const { start, end } of values.filter((value) => value.term === clause.valueTerm)) {
      occurrences.push({ start, end, clause });
    }
  }
  return occurrences.sort((left, right) => left.start - right.start);
}

export function findFieldOccurrences(text: string, clauses: QueryClause[]): ClauseOccurrence[] {
  const tokens = tokenizeText(text);
  const forms = { ranges: tokens, terms: tokens.map((token) => token.term), words: tokens.map((token) => token.word) };
  return findOccurrences(text, forms, clauses);
}

/** Uses the stored terms, because stemming the pages again would take most of a search's time. */
export function findPageOccurrences({ text, termSequence }: MatchingPage, clauses: QueryClause[]): ClauseOccurrence[] {
  const terms = termSequence.trim().split(' ');
  const queryTerms = clauses.flatMap((clause) => clause.terms);
  const relevantTokenCount = terms.findLastIndex((term) => queryTerms.includes(term)) + 1;
  return findOccurrences(text, { ranges: findTokenRanges(text, relevantTokenCount), terms, words: [] }, clauses);
}

export function countClauses(occurrences: ClauseOccurrence[]): number {
  return new Set(occurrences.map((occurrence) => occurrence.clause)).size;
}

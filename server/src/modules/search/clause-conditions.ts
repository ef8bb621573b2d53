import type { SqlParameters } from '../../database/sql-parameters.ts';
import {
  buildFieldKey,
  buildPairKeys,
  buildPrefixKey,
  buildPrefixPairKeys,
  buildSequence,
} from '../search-index/index-format.ts';
import type { QueryClause } from './parse-query.ts';

/** `fields` are the title, the identifiers and the metadata; `document` adds the text of the files. */
export type MatchScope = 'fields' | 'document';

/** A condition on a row of `search_entries`, whose alias is `entries`. */
export interface EntryCondition {
  sql: string;
  /** Whether an index evaluates the condition. */
  isIndexed: boolean;
}

/** A longer phrase is confirmed in the rows anyway, and further lists would exclude few of them. */
const MAX_KEY_LIST_COUNT = 12;

export function buildKeyCondition(alternativeKeys: string[], parameters: SqlParameters): EntryCondition {
  return { sql: `(field_keys || content_keys) && ${parameters.bindValue(alternativeKeys)}::text[]`, isIndexed: true };
}

/** The index reads a list only where the lists before it agree, so the rarest go first. Long terms tend to be rare. */
function compareByRarity([leftKey = '']: string[], [rightKey = '']: string[]): number {
  return rightKey.length - leftKey.length;
}

/** A matching document has at least one key of each returned list. For a clause of one term, that is sufficient. */
function getRequiredKeyLists({ terms, valueTerm, prefixWords = [] }: QueryClause, scope: MatchScope): string[][] {
  const buildKeyLists = (keys: string[], prefixKeys: string[]) =>
    keys.map((key, index) => {
      const contentKeys = valueTerm === undefined ? [key] : [key, valueTerm];
      return [
        ...contentKeys.map(buildFieldKey),
        ...(scope === 'document' ? contentKeys : []),
        ...prefixKeys.slice(index, index + 1),
      ];
    });

  const termLists = buildKeyLists(terms, prefixWords.map(buildPrefixKey)).sort(compareByRarity);
  const pairLists = buildKeyLists(buildPairKeys(terms), buildPrefixPairKeys(prefixWords));
  const keyLists = [...termLists.slice(0, 1), ...pairLists, ...termLists.slice(1)];
  const distinctKeyLists = new Map(keyLists.map((keys) => [keys.join(), keys])).values();
  return [...distinctKeyLists].slice(0, MAX_KEY_LIST_COUNT);
}

/**
 * Returns the SQL condition that the fields match the clause. Unlike the keys, their text is stored in the row.
 * It must select the same rows as `buildClauseConditions` for `fields`, or a match would be in no rank group.
 */
export function buildFieldMatchCondition(clause: QueryClause, parameters: SqlParameters): string {
  const alternatives = [buildSequenceCondition('field_terms', clause, parameters)];
  if (clause.prefixWords) {
    alternatives.push(`strpos(field_words, ${parameters.bindValue(buildSequence(clause.prefixWords).trimEnd())}) > 0`);
  }
  if (clause.valueTerm) {
    // The creation date is only a key.
    alternatives.push(`${parameters.bindValue(buildFieldKey(clause.valueTerm))} = ANY(field_keys)`);
  }
  return `(${alternatives.join(' OR ')})`;
}

/** Confirms that the terms of the clause are adjacent, which the index does not record. */
function buildPhraseCondition(clause: QueryClause, scope: MatchScope, parameters: SqlParameters): EntryCondition {
  const alternatives = [buildFieldMatchCondition(clause, parameters)];
  if (scope === 'document') {
    // OFFSET 0 prevents a plan that evaluates the subquery once, for the pages of all documents.
    alternatives.push(`EXISTS (
      SELECT FROM search_pages AS pages
      WHERE pages.document_id = entries.document_id AND ${buildSequenceCondition('terms', clause, parameters)} OFFSET 0)`);
  }
  return { sql: `(${alternatives.join(' OR ')})`, isIndexed: false };
}

/** Returns the SQL condition that the term sequence in `columnName` contains the clause's terms or its value. */
export function buildSequenceCondition(columnName: string, clause: QueryClause, parameters: SqlParameters): string {
  const phrases = clause.valueTerm === undefined ? [clause.terms] : [clause.terms, [clause.valueTerm]];
  const conditions = phrases.map((terms) => `strpos(${columnName}, ${parameters.bindValue(buildSequence(terms))}) > 0`);
  return `(${conditions.join(' OR ')})`;
}

/** Returns the conditions that a document matches every clause. */
export function buildClauseConditions(
  clauses: QueryClause[],
  scope: MatchScope,
  parameters: SqlParameters,
): EntryCondition[] {
  const keyLists = clauses
    .map((clause) => getRequiredKeyLists(clause, scope))
    .sort(([leftKeys = []], [rightKeys = []]) => compareByRarity(leftKeys, rightKeys))
    .flat();
  const phrases = clauses.filter(({ terms }) => terms.length > 1);
  return [
    ...keyLists.map((keys) => buildKeyCondition(keys, parameters)),
    ...phrases.map((phrase) => buildPhraseCondition(phrase, scope, parameters)),
  ];
}

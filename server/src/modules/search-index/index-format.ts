// The stored format of the search index. A change to it or to the tokenizer needs a migration that queues a rebuild.
import type { Document } from '../../models/document.ts';
import { getCalendarDate } from '../../text-processing/calendar-dates.ts';
import { findValues } from '../../text-processing/find-values.ts';
import { tokenizeText } from '../../text-processing/tokenize-text.ts';

/** Three base-36 digits. */
const PAIR_BUCKET_COUNT = 36 ** 3;

type IndexedFields = Pick<Document, 'displayId' | 'title' | 'metadata' | 'createdAt'>;

export function buildFieldKey(key: string): string {
  return `@${key}`;
}

export function buildPrefixKey(prefix: string): string {
  return `${prefix}*`;
}

/** The key of a whole identifier, which is equal for `К-118`, `k118` and `№ K/0118`. */
export function buildIdentifierKey(kind: 'id' | 'contract', identifier: string): string {
  const maxKeyLength = 500;
  const terms = tokenizeText(identifier).map((token) => token.term);
  return `${kind}:${terms.join('-')}`.slice(0, maxKeyLength);
}

/** Continues a 32-bit FNV-1a hash with `text`. */
function hashText(text: string, initialHash = 0x811c9dc5): number {
  let hash = initialHash;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/**
 * Returns a key for each two adjacent terms. The keys exclude most documents that have the words of a phrase apart.
 * Hashing bounds the number of distinct keys, so a phrase is then confirmed in the stored term sequence.
 */
export function buildPairKeys(terms: string[]): string[] {
  return terms.slice(1).map((term, index) => {
    const bucket = hashText(term, hashText(terms[index] ?? '')) % PAIR_BUCKET_COUNT;
    return `~${bucket.toString(36)}`;
  });
}

/** Like `buildPairKeys`, for a word and the first character of the next word, which the user may not have finished. */
export function buildPrefixPairKeys(words: string[]): string[] {
  return words
    .slice(1)
    .flatMap((word, index) => buildPairKeys([words[index] ?? '', word.charAt(0)]).map(buildPrefixKey));
}

/** Delimits every term with spaces, so that a phrase is a substring of each sequence that contains it. */
export function buildSequence(terms: string[]): string {
  return ` ${terms.join(' ')} `;
}

/**
 * Returns the index keys, the term sequence and the words of one page or field.
 * Concatenated sequences are two spaces apart, so no phrase spans them.
 */
export function analyzeText(text: string) {
  const tokens = tokenizeText(text);
  const terms = tokens.map((token) => token.term);
  const valueTerms = findValues(text).map((value) => value.term);
  return {
    keys: terms.concat(valueTerms, buildPairKeys(terms)),
    termSequence: buildSequence(terms) + valueTerms.map((term) => buildSequence([term])).join(''),
    words: tokens.map((token) => token.word),
  };
}

function buildPrefixKeys(word: string): string[] {
  return Array.from({ length: word.length }, (_, index) => buildPrefixKey(word.slice(0, index + 1)));
}

/** Returns 412 for DOC-2025-00412. */
function getSerialNumber(displayId: string): string {
  return displayId.replace(/^.*-0*/, '');
}

/** A prefix matches only one notation, so this adds the others that people type: 412 and 01.03.2025. */
function listFieldTexts({ title, displayId, metadata }: IndexedFields): string[] {
  const values = Object.values(metadata).map(String).sort();
  const dates = values.filter((value) => /^\d{4}-\d\d-\d\d$/.test(value));
  const dottedDates = dates.map((date) => date.split('-').reverse().join('.'));
  return [title, displayId, getSerialNumber(displayId), ...values, ...dottedDates];
}

function buildIdentifierKeys({ displayId, metadata: { contractNumber } }: IndexedFields): string[] {
  const keys = [buildIdentifierKey('id', displayId), buildIdentifierKey('id', getSerialNumber(displayId))];
  return contractNumber === undefined ? keys : [...keys, buildIdentifierKey('contract', String(contractNumber))];
}

/** Returns the `field_` columns of the document's row in `search_entries`. */
export function analyzeFields(document: IndexedFields, timeZone: string) {
  const analyses = listFieldTexts(document).map(analyzeText);
  const keys = [
    ...analyses.flatMap((analysis) => analysis.keys).map(buildFieldKey),
    ...analyses.flatMap((analysis) => analysis.words).flatMap(buildPrefixKeys),
    ...analyses.flatMap((analysis) => buildPrefixPairKeys(analysis.words)),
    ...buildIdentifierKeys(document),
    buildFieldKey(getCalendarDate(document.createdAt, timeZone)),
  ];
  return {
    fieldKeys: [...new Set(keys)],
    fieldTerms: analyses.map((analysis) => analysis.termSequence).join(''),
    fieldWords: analyses.map((analysis) => buildSequence(analysis.words)).join(''),
  };
}

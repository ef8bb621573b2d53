import type { ListedDocumentType } from '../document-types/get-document-type.ts';
import { serializeDocument } from '../documents/serialize-document.ts';
import type { MatchingPage } from './best-page-query.ts';
import { buildExcerpt, mergeRanges } from './build-excerpt.ts';
import type { Match } from './find-matches.ts';
import { countClauses, findFieldOccurrences, findPageOccurrences, type ClauseOccurrence } from './find-occurrences.ts';
import type { QueryClause } from './parse-query.ts';
import type { SearchResult } from './schemas.ts';

type Snippet = SearchResult['snippet'];

/** Prefers the clauses that the title, which is shown anyway, does not match. */
function buildPageSnippet(page: MatchingPage, clauses: QueryClause[], titleOccurrences: ClauseOccurrence[]): Snippet {
  const { text, fileId, pageNumber, attachmentName } = page;
  const occurrences = findPageOccurrences(page, clauses);
  const titleClauses = new Set(titleOccurrences.map(({ clause }) => clause));
  const anchors = occurrences.filter(({ clause }) => !titleClauses.has(clause));
  return {
    ...buildExcerpt(text, occurrences, anchors.length > 0 ? anchors : occurrences),
    page: { fileId, pageNumber, attachmentName },
  };
}

/** Quotes the field that matches the most clauses. The title is preferred, and is quoted whole. */
function buildFieldSnippet(
  document: Match,
  documentType: ListedDocumentType,
  clauses: QueryClause[],
  titleOccurrences: ClauseOccurrence[],
): Snippet {
  const otherFields: { text: string; label?: string }[] = [
    { text: document.displayId },
    ...documentType.fields.map(({ key, label }) => ({ text: String(document.metadata[key] ?? ''), label })),
  ];
  let snippet: Snippet = { text: document.title, highlights: mergeRanges(titleOccurrences) };
  let bestClauseCount = countClauses(titleOccurrences);

  for (const { text, label } of otherFields) {
    if (bestClauseCount === clauses.length) {
      break;
    }
    const occurrences = findFieldOccurrences(text, clauses);
    if (countClauses(occurrences) > bestClauseCount) {
      bestClauseCount = countClauses(occurrences);
      snippet = { ...buildExcerpt(text, occurrences), fieldLabel: label };
    }
  }
  return snippet;
}

export function serializeSearchResult(
  match: Match,
  documentType: ListedDocumentType,
  clauses: QueryClause[],
): SearchResult {
  const titleOccurrences = findFieldOccurrences(match.title, clauses);
  // On Node 20, spreading the document into a new object takes as long as the rest of this function.
  return Object.assign(serializeDocument(match, documentType), {
    titleHighlights: mergeRanges(titleOccurrences),
    snippet: match.fileId
      ? buildPageSnippet(match, clauses, titleOccurrences)
      : buildFieldSnippet(match, documentType, clauses, titleOccurrences),
  });
}

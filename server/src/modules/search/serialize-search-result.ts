import type { InferAttributes } from 'sequelize';

import type { DocumentType } from '../../models/document-type.ts';
import type { Document } from '../../models/document.ts';
import { serializeDocument } from '../documents/serialize-document.ts';
import { buildExcerpt, mergeRanges } from './build-excerpt.ts';
import type { MatchingPage } from './find-best-pages.ts';
import { countClauses, findFieldOccurrences, findPageOccurrences } from './find-occurrences.ts';
import type { QueryClause } from './parse-query.ts';
import type { SearchResult } from './schemas.ts';

type Snippet = SearchResult['snippet'];

interface MatchedDocument {
  document: InferAttributes<Document>;
  documentType: DocumentType;
  /** Undefined when the fields alone match the query. */
  page: MatchingPage | undefined;
}

function buildPageSnippet(page: MatchingPage, clauses: QueryClause[]): Snippet {
  const { text, fileId, pageNumber, attachmentName } = page;
  return {
    ...buildExcerpt(text, findPageOccurrences(page, clauses)),
    page: { fileId, pageNumber, attachmentName },
  };
}

/** Quotes the field that matches the most clauses. The title is preferred, and is quoted whole. */
function buildFieldSnippet({ document, documentType }: MatchedDocument, clauses: QueryClause[]): Snippet {
  const fields = [
    { text: document.title, label: undefined },
    { text: document.displayId, label: undefined },
    ...documentType.fields.map(({ key, label }) => ({ text: String(document.metadata[key] ?? ''), label })),
  ];
  const { text, label, occurrences } = fields
    .map((field) => ({ ...field, occurrences: findFieldOccurrences(field.text, clauses) }))
    .reduce((best, field) => (countClauses(field.occurrences) > countClauses(best.occurrences) ? field : best));

  return label === undefined
    ? { text, highlights: mergeRanges(occurrences) }
    : { ...buildExcerpt(text, occurrences), fieldLabel: label };
}

export function serializeSearchResult(match: MatchedDocument, clauses: QueryClause[]): SearchResult {
  return {
    ...serializeDocument(match.document, match.documentType),
    titleHighlights: mergeRanges(findFieldOccurrences(match.document.title, clauses)),
    snippet: match.page ? buildPageSnippet(match.page, clauses) : buildFieldSnippet(match, clauses),
  };
}

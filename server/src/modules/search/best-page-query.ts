import type { SqlParameters } from '../../database/sql-parameters.ts';
import { buildSequenceCondition } from './clause-conditions.ts';
import type { QueryClause } from './parse-query.ts';

export interface MatchingPage {
  fileId: string;
  pageNumber: number;
  /** Null for a page of the main file. */
  attachmentName: string | null;
  text: string;
  termSequence: string;
}

/** Returns a SELECT of a `MatchingPage` in JSON: the first of the document's pages that match the most clauses. */
export function buildBestPageQuery(documentIdSql: string, clauses: QueryClause[], parameters: SqlParameters): string {
  const clauseScores = clauses.map((clause) => `${buildSequenceCondition('terms', clause, parameters)}::integer`);
  return `
    SELECT json_build_object(
      'fileId', file_id, 'pageNumber', page_number, 'attachmentName', attachment_name, 'termSequence', terms,
      'text', (SELECT text FROM file_pages WHERE file_id = best_page.file_id AND page_number = best_page.page_number))
    FROM (
      SELECT file_id, page_number, terms, CASE WHEN kind = 'attachment' THEN file_name END AS attachment_name
      FROM search_pages JOIN document_files ON document_files.id = file_id
      WHERE search_pages.document_id = ${documentIdSql}
      ORDER BY ${clauseScores.join(' + ')} DESC, attachment_name NULLS FIRST, page_number LIMIT 1
    ) AS best_page`;
}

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

/** Returns a SELECT of a `MatchingPage`: the first of the document's pages that match the most clauses. */
export function buildBestPageQuery(documentIdSql: string, clauses: QueryClause[], parameters: SqlParameters): string {
  const clauseScores = clauses.map((clause) => `${buildSequenceCondition('terms', clause, parameters)}::integer`);
  return `
    SELECT file_id AS "fileId", page_number AS "pageNumber", attachment_name AS "attachmentName",
      terms AS "termSequence",
      (SELECT text FROM file_pages WHERE file_id = best_page.file_id AND page_number = best_page.page_number)
    FROM (
      SELECT file_id, page_number, terms, CASE WHEN kind = 'attachment' THEN file_name END AS attachment_name
      FROM search_pages JOIN document_files ON document_files.id = file_id
      WHERE search_pages.document_id = ${documentIdSql}
      ORDER BY ${clauseScores.join(' + ')} DESC, attachment_name NULLS FIRST, page_number LIMIT 1
    ) AS best_page`;
}

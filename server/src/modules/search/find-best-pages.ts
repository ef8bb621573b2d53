import { queryRows } from '../../database/connection.ts';
import { buildSequenceCondition } from './clause-conditions.ts';
import type { QueryClause } from './parse-query.ts';
import { SqlParameters } from './sql-parameters.ts';

export interface MatchingPage {
  documentId: string;
  fileId: string;
  pageNumber: number;
  /** Null for a page of the main file. */
  attachmentName: string | null;
  text: string;
  termSequence: string;
}

/** Returns, for each document, the first of the pages that match the most clauses. */
export async function findBestPages(documentIds: string[], clauses: QueryClause[]): Promise<MatchingPage[]> {
  if (documentIds.length === 0 || clauses.length === 0) {
    return [];
  }
  const parameters = new SqlParameters();
  const clauseScores = clauses.map((clause) => `${buildSequenceCondition('terms', clause, parameters)}::integer`);
  const sql = `
    SELECT results.id AS "documentId", best_page.file_id AS "fileId", best_page.page_number AS "pageNumber",
      best_page.attachment_name AS "attachmentName", best_page.terms AS "termSequence",
      (SELECT text FROM file_pages WHERE file_id = best_page.file_id AND page_number = best_page.page_number)
    FROM unnest(${parameters.bindValue(documentIds)}::uuid[]) AS results (id), LATERAL (
      SELECT file_id, page_number, terms, CASE WHEN kind = 'attachment' THEN file_name END AS attachment_name
      FROM search_pages JOIN document_files ON document_files.id = file_id
      WHERE search_pages.document_id = results.id
      ORDER BY ${clauseScores.join(' + ')} DESC, attachment_name NULLS FIRST, page_number LIMIT 1
    ) AS best_page`;
  return queryRows<MatchingPage>(sql, parameters.values);
}

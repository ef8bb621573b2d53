import type { SqlParameters } from '../../database/sql-parameters.ts';
import { buildFieldMatchCondition, buildSequenceCondition } from './clause-conditions.ts';
import type { QueryClause } from './parse-query.ts';

export interface MatchingPage {
  fileId: string;
  pageNumber: number;
  /** Null for a page of the main file. */
  attachmentName: string | null;
  text: string;
  termSequence: string;
}

/** Each scored clause reads every page of the document. */
const MAX_SCORED_CLAUSE_COUNT = 6;

const getClauseLength = ({ terms }: QueryClause) => terms.join('').length;

/** Scores the longest clauses. One that the fields do not match counts more than all that they do. */
function buildPageScore(clauses: QueryClause[], parameters: SqlParameters): string {
  return clauses
    .toSorted((left, right) => getClauseLength(right) - getClauseLength(left))
    .slice(0, MAX_SCORED_CLAUSE_COUNT)
    .map(
      (clause) => `CASE
        WHEN NOT ${buildSequenceCondition('terms', clause, parameters)} THEN 0
        WHEN ${buildFieldMatchCondition(clause, parameters)} THEN 1
        ELSE ${MAX_SCORED_CLAUSE_COUNT} END`,
    )
    .join(' + ');
}

/** Returns a SELECT of a `MatchingPage`: the first of the document's pages with the highest score. */
export function buildBestPageQuery(documentIdSql: string, clauses: QueryClause[], parameters: SqlParameters): string {
  return `
    SELECT file_id AS "fileId", page_number AS "pageNumber", attachment_name AS "attachmentName",
      terms AS "termSequence",
      (SELECT text FROM file_pages WHERE file_id = best_page.file_id AND page_number = best_page.page_number)
    FROM (
      SELECT file_id, page_number, terms, CASE WHEN kind = 'attachment' THEN file_name END AS attachment_name
      FROM search_pages JOIN search_entries USING (document_id) JOIN document_files ON document_files.id = file_id
      WHERE search_pages.document_id = ${documentIdSql}
      ORDER BY ${buildPageScore(clauses, parameters)} DESC, attachment_name NULLS FIRST, page_number LIMIT 1
    ) AS best_page`;
}

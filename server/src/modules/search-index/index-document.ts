import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import type { Document } from '../../models/document.ts';
import { Environment } from '../../models/environment.ts';
import { reindexDocumentFiles } from './index-file-pages.ts';
import { analyzeFields } from './index-format.ts';

async function hasIndexedReplacedFile(documentId: string, transaction: Transaction): Promise<boolean> {
  const rows = await queryRows(
    `SELECT files.id FROM document_files AS files
     JOIN search_pages AS pages ON pages.document_id = files.document_id AND pages.file_id = files.id
     WHERE files.document_id = $documentId AND files.replaced_at IS NOT NULL LIMIT 1`,
    { documentId },
    transaction,
  );
  return rows.length > 0;
}

/**
 * Indexes the title, identifiers and metadata of a saved document, and removes the text of its replaced files.
 * The caller holds the document lock.
 */
export async function indexDocument(document: Document, transaction: Transaction): Promise<void> {
  const { timeZone } = await Environment.findByPk(document.environmentId, { rejectOnEmpty: true, transaction });

  // Unlike INSERT ... ON CONFLICT, MERGE takes a sequence number only when it inserts.
  await queryRows(
    `MERGE INTO search_entries USING (SELECT * FROM documents WHERE id = $documentId) AS source
     ON document_id = source.id
     WHEN MATCHED AND (field_keys, field_terms, field_words) <> ($fieldKeys::text[], $fieldTerms, $fieldWords) THEN
       UPDATE SET field_keys = $fieldKeys, field_terms = $fieldTerms, field_words = $fieldWords
     WHEN NOT MATCHED THEN
       INSERT (document_id, folder_id, type, status, department_ids, created_at, field_keys, field_terms, field_words)
       VALUES (id, folder_id, type, status, department_ids, created_at, $fieldKeys, $fieldTerms, $fieldWords)`,
    { documentId: document.id, ...analyzeFields(document, timeZone) },
    transaction,
  );

  if (await hasIndexedReplacedFile(document.id, transaction)) {
    await reindexDocumentFiles(document.id, transaction);
  }
}

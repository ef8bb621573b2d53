import { Op, type Transaction } from 'sequelize';

import { executeScript, runTransaction } from '../../database/connection.ts';
import { Document } from '../../models/document.ts';
import { indexDocument } from './index-document.ts';
import { reindexDocumentFiles } from './index-file-pages.ts';

type ProgressListener = (progress: { indexedCount: number; totalCount: number }) => void;

/** Sequence numbers order the results, so missing entries are numbered by creation time. */
const INSERT_MISSING_ENTRIES = `
  INSERT INTO search_entries (document_id, folder_id, type, status, department_ids, created_at)
  SELECT id, folder_id, type, status, department_ids, created_at FROM documents
  WHERE NOT EXISTS (SELECT FROM search_entries WHERE document_id = documents.id)
  ORDER BY created_at FOR SHARE
  ON CONFLICT DO NOTHING`;

/** Reindexes the document that follows `previousId` and returns its id. */
async function reindexNextDocument(previousId: string | undefined, transaction: Transaction) {
  const where = previousId ? { id: { [Op.gt]: previousId } } : {};
  const document = await Document.findOne({ where, order: ['id'], lock: true, transaction });
  if (document) {
    await indexDocument(document, transaction);
    await reindexDocumentFiles(document.id, transaction);
  }
  return document?.id;
}

/**
 * Reindexes every document of every environment and returns their number.
 * Each document has its own transaction, so searches and writes continue meanwhile.
 */
export async function rebuildSearchIndex(onProgress?: ProgressListener): Promise<number> {
  await executeScript(INSERT_MISSING_ENTRIES);
  const initialCount = await Document.count();

  let indexedCount = 0;
  let documentId = await runTransaction((transaction) => reindexNextDocument(undefined, transaction));
  while (documentId) {
    indexedCount++;
    onProgress?.({ indexedCount, totalCount: Math.max(initialCount, indexedCount) });
    documentId = await runTransaction((transaction) => reindexNextDocument(documentId, transaction));
  }
  return indexedCount;
}

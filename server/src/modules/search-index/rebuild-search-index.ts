import pMap from 'p-map';
import { Op, type Transaction } from 'sequelize';

import { executeScript, runTransaction } from '../../database/connection.ts';
import { enqueueJob, type Job } from '../../jobs/job.ts';
import { Document } from '../../models/document.ts';
import { indexDocument } from './index-document.ts';
import { reindexDocumentFiles } from './index-file-pages.ts';

type ProgressListener = (progress: { indexedCount: number; totalCount: number }) => void;

const BATCH_SIZE = 500;
const CONCURRENCY = 4;

/** Sequence numbers order the results, so missing entries are numbered by creation time. */
const INSERT_MISSING_ENTRIES = `
  INSERT INTO search_entries (document_id, folder_id, type, status, department_ids, created_at)
  SELECT id, folder_id, type, status, department_ids, created_at FROM documents
  WHERE NOT EXISTS (SELECT FROM search_entries WHERE document_id = documents.id)
  ORDER BY created_at FOR SHARE
  ON CONFLICT DO NOTHING`;

async function findNextDocumentIds(previousId: string | undefined): Promise<string[]> {
  const where = previousId ? { id: { [Op.gt]: previousId } } : {};
  const documents = await Document.findAll({ attributes: ['id'], where, order: ['id'], limit: BATCH_SIZE });
  return documents.map(({ id }) => id);
}

async function reindexDocument(documentId: string, transaction: Transaction): Promise<void> {
  const document = await Document.findByPk(documentId, { lock: true, rejectOnEmpty: true, transaction });
  await indexDocument(document, transaction);
  await reindexDocumentFiles(documentId, transaction);
}

/**
 * Reindexes every document of every environment and returns their number.
 * Each document has its own transaction, so searches and writes continue meanwhile.
 */
export async function rebuildSearchIndex(onProgress?: ProgressListener): Promise<number> {
  await executeScript(INSERT_MISSING_ENTRIES);
  const initialCount = await Document.count();

  let indexedCount = 0;
  async function reindexWithProgress(documentId: string): Promise<void> {
    await runTransaction((transaction) => reindexDocument(documentId, transaction));
    indexedCount++;
    onProgress?.({ indexedCount, totalCount: Math.max(initialCount, indexedCount) });
  }

  let documentIds: string[] = [];
  do {
    documentIds = await findNextDocumentIds(documentIds.at(-1));
    await pMap(documentIds, reindexWithProgress, { concurrency: CONCURRENCY });
  } while (documentIds.length === BATCH_SIZE);
  return indexedCount;
}

/** A migration queues this after a change of the index format. Each run takes one batch and queues the next. */
export const rebuildSearchIndexJob: Job<{ previousId?: string }> = {
  name: 'rebuild-search-index',
  async run({ previousId }, _context, _attemptNumber, shutdownSignal) {
    let lastIndexedId: string | undefined;
    for (const documentId of await findNextDocumentIds(previousId)) {
      await runTransaction((transaction) => reindexDocument(documentId, transaction));
      lastIndexedId = documentId;
      if (shutdownSignal.aborted) {
        break;
      }
    }
    if (lastIndexedId) {
      const payload = { previousId: lastIndexedId };
      await runTransaction((transaction) => enqueueJob(rebuildSearchIndexJob, { payload }, transaction));
    }
  },
};

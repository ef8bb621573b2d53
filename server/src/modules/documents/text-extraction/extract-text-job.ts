import type { Transaction } from 'sequelize';

import type { DocumentFile } from '../../../models/document-file.ts';
import { Document } from '../../../models/document.ts';
import { FilePage } from '../../../models/file-page.ts';
import type { ExtractedPage } from '../../files/readers/file-reader.ts';
import { runFileTask } from '../../files/run-file-task.ts';
import { withLocalCopy } from '../../files/with-local-copy.ts';
import { indexFilePages } from '../../search-index/index-file-pages.ts';
import { defineExtractionJob, enqueueExtractionJob, type ExtractionRun } from './define-extraction-job.ts';
import { completeExtraction, failExtraction, updatePendingFile } from './extraction-state.ts';
import { enqueueOcr } from './recognize-text-job.ts';

const EXTRACTION_CONCURRENCY = 2;

async function savePages(file: DocumentFile, pages: ExtractedPage[], transaction: Transaction): Promise<void> {
  const rows = pages.map((page, index) => ({ ...page, fileId: file.id, pageNumber: index + 1 }));
  await FilePage.bulkCreate(rows, { returning: false, transaction });
  const textPageNumbers = rows.filter(({ needsOcr }) => !needsOcr).map(({ pageNumber }) => pageNumber);
  await indexFilePages(file.id, textPageNumbers, transaction);

  // The page count of a format without pages is the number of its parts, which is unknown until now.
  const pageCount = pages.length;
  if (pageCount !== file.pageCount) {
    await file.update({ pageCount }, { transaction });
    if (file.kind === 'main' && !file.replacedAt) {
      await Document.update({ pageCount }, { where: { id: file.documentId }, transaction });
    }
  }
}

async function extractText({ file, priority, context, shutdownSignal }: ExtractionRun): Promise<void> {
  const { value: pages, problem } = await withLocalCopy(context.storage, file.storageKey, (filePath) =>
    runFileTask('extractPages', { filePath, mimeType: file.mimeType }, shutdownSignal),
  );
  if (problem) {
    return failExtraction(file, problem);
  }

  await updatePendingFile(file, async (currentFile, transaction) => {
    if ((await FilePage.count({ where: { fileId: file.id }, transaction })) > 0) {
      return;
    }
    await savePages(currentFile, pages, transaction);
    if (pages.some(({ needsOcr }) => needsOcr)) {
      await enqueueOcr(currentFile, priority, context, transaction);
    } else {
      await completeExtraction(currentFile, transaction);
    }
  });
}

/** Stores the embedded text of a file, and passes the pages that have none to `recognizeTextJob`. */
export const extractTextJob = defineExtractionJob('extract-text', extractText);

export function enqueueTextExtraction(file: DocumentFile, priority: number, transaction: Transaction) {
  const payload = { fileId: file.id, priority, concurrency: EXTRACTION_CONCURRENCY };
  return enqueueExtractionJob(extractTextJob, payload, transaction);
}

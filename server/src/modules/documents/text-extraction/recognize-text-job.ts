import type { Transaction } from 'sequelize';

import type { DocumentFile } from '../../../models/document-file.ts';
import { FilePage } from '../../../models/file-page.ts';
import type { ServerContext } from '../../../services.ts';
import type { TextLayer } from '../../files/ocr/add-text-layers.ts';
import type { ReadResult } from '../../files/readers/file-reader.ts';
import { runFileTask, runOcrTask } from '../../files/run-file-task.ts';
import { storeDerivedFile, type DerivedAttributes } from '../../files/store-derived-file.ts';
import { withLocalCopy } from '../../files/with-local-copy.ts';
import { indexFilePages } from '../../search-index/index-file-pages.ts';
import { defineExtractionJob, enqueueExtractionJob, type ExtractionRun } from './define-extraction-job.ts';
import { completeExtraction, failExtraction, updatePendingFile } from './extraction-state.ts';

const MAX_BATCH_PAGE_COUNT = 10;

interface BatchPage {
  pageNumber: number;
  text: string;
  textLayer?: TextLayer;
}

/** Keeps the exact text of a stamp or form field unless OCR read the same line. */
function mergeEmbeddedText(recognizedText: string, embeddedText: string): string {
  const missingLines = embeddedText.split('\n').filter((line) => !recognizedText.includes(line));
  return [recognizedText, ...missingLines].join('\n').trim();
}

async function recognizeBatch(
  { file, shutdownSignal }: ExtractionRun,
  filePath: string,
): Promise<ReadResult<BatchPage[]>> {
  const where = { fileId: file.id, needsOcr: true };
  const pages = await FilePage.findAll({ where, order: ['pageNumber'], limit: MAX_BATCH_PAGE_COUNT });

  const batch: BatchPage[] = [];
  for (const { pageNumber, text } of pages) {
    const result = await runOcrTask('recognizePage', { filePath, mimeType: file.mimeType, pageNumber }, shutdownSignal);
    if (result.problem) {
      return result;
    }
    batch.push({ ...result.value, pageNumber, text: mergeEmbeddedText(result.value.text, text) });
  }
  return { value: batch };
}

function saveBatch(
  { file, priority, context }: ExtractionRun,
  batch: BatchPage[],
  derivedAttributes?: DerivedAttributes,
) {
  const fileId = file.id;
  const pageNumbers = batch.map(({ pageNumber }) => pageNumber);

  return updatePendingFile(file, async (currentFile, transaction) => {
    if ((await FilePage.count({ where: { fileId, pageNumber: pageNumbers, needsOcr: false }, transaction })) > 0) {
      return;
    }
    for (const { pageNumber, text } of batch) {
      await FilePage.update({ text, needsOcr: false }, { where: { fileId, pageNumber }, transaction });
    }
    await indexFilePages(fileId, pageNumbers, transaction);
    await currentFile.update(derivedAttributes ?? {}, { transaction });

    if ((await FilePage.count({ where: { fileId, needsOcr: true }, transaction })) > 0) {
      await enqueueOcr(currentFile, priority, context, transaction);
    } else {
      await completeExtraction(currentFile, transaction);
    }
  });
}

/** Only a scan gains a text layer: an uploaded PDF can be signed. Each batch extends the PDF of the previous one. */
function recognizeText(run: ExtractionRun): Promise<void> {
  const { file, context, shutdownSignal } = run;
  const isScan = file.source === 'scan';

  return withLocalCopy(context.storage, (isScan && file.derivedStorageKey) || file.storageKey, async (filePath) => {
    const { value: batch, problem } = await recognizeBatch(run, filePath);
    if (problem) {
      return failExtraction(file, problem);
    }
    const layers = batch.flatMap(({ textLayer }) => textLayer ?? []);
    if (!isScan || layers.length === 0) {
      return saveBatch(run, batch);
    }
    const searchablePdf = await runFileTask('addTextLayers', { filePath, layers }, shutdownSignal);
    return storeDerivedFile(context.storage, file, searchablePdf, (attributes) => saveBatch(run, batch, attributes));
  });
}

/** Runs OCR on one batch of pages. The rest goes to the end of the queue, so a long file delays no other file. */
export const recognizeTextJob = defineExtractionJob('recognize-text', recognizeText);

export function enqueueOcr(
  file: DocumentFile,
  priority: number,
  { config }: ServerContext,
  transaction: Transaction,
): Promise<void> {
  const payload = { fileId: file.id, priority, concurrency: config.OCR_CONCURRENCY };
  return enqueueExtractionJob(recognizeTextJob, payload, transaction);
}

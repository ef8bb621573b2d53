import { Op, type Transaction } from 'sequelize';

import { runTransaction } from '../../../database/connection.ts';
import { DocumentFile, type UnavailableReason } from '../../../models/document-file.ts';
import { Document } from '../../../models/document.ts';
import { FilePage } from '../../../models/file-page.ts';
import { publishDocumentChange } from '../../../realtime/publish.ts';
import type { FileProblem } from '../../files/readers/file-reader.ts';

/** Locks the document, re-reads the file and calls `operation` unless the extraction ended in the meantime. */
export function updatePendingFile(
  { id, documentId }: DocumentFile,
  operation: (file: DocumentFile, transaction: Transaction) => Promise<void>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    await Document.findByPk(documentId, { attributes: ['id'], lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
    const file = await DocumentFile.findOne({ where: { id, textExtractionStatus: 'pending' }, transaction });
    if (file) {
      await operation(file, transaction);
    }
  });
}

async function saveFinalStatus(file: DocumentFile, reason: UnavailableReason | null, transaction: Transaction) {
  await file.update(
    { textExtractionStatus: reason ? 'unavailable' : 'ready', unavailableReason: reason },
    { transaction },
  );
  await publishDocumentChange(file.documentId, transaction);
}

/** Sets the final status of a file whose pages are all processed. */
export async function completeExtraction(file: DocumentFile, transaction: Transaction): Promise<void> {
  const textPageCount = await FilePage.count({ where: { fileId: file.id, text: { [Op.ne]: '' } }, transaction });
  await saveFinalStatus(file, textPageCount > 0 ? null : 'no_text', transaction);
}

export function failExtraction(file: DocumentFile, problem: FileProblem): Promise<void> {
  const isPastUploadLimit = problem === 'image_too_large' || problem === 'unpacked_file_too_large';
  const reason = isPastUploadLimit ? 'extraction_failed' : problem;
  return updatePendingFile(file, (currentFile, transaction) => saveFinalStatus(currentFile, reason, transaction));
}

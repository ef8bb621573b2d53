import type { Transaction } from 'sequelize';

import { DocumentFile } from '../../models/document-file.ts';
import type { Document } from '../../models/document.ts';
import type { StoredFile } from '../files/store-file.ts';
import { enqueueTextExtraction } from './text-extraction/extract-text-job.ts';

/** Creates the row of a stored file and, unless the file is known to be unreadable, enqueues its text extraction. */
export async function addDocumentFile(
  document: Document,
  storedFile: StoredFile & Pick<DocumentFile, 'kind'>,
  transaction: Transaction,
): Promise<DocumentFile> {
  const textExtractionStatus = storedFile.unavailableReason ? 'unavailable' : 'pending';
  const file = await DocumentFile.create(
    { ...storedFile, documentId: document.id, textExtractionStatus },
    { transaction },
  );
  if (textExtractionStatus === 'pending') {
    await enqueueTextExtraction(document, file, transaction);
  }
  return file;
}

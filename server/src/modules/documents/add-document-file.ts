import type { Transaction } from 'sequelize';

import { DocumentFile } from '../../models/document-file.ts';
import type { Document } from '../../models/document.ts';
import type { StoredFile } from '../files/store-file.ts';
import { enqueueTextExtraction } from './text-extraction/extract-text-job.ts';

/** Jobs with the default priority of 0, such as sign-in emails, run first. */
const NEW_FILE_PRIORITY = 10;
/** Imported files wait, so that a large archive delays no user's upload. */
const IMPORTED_FILE_PRIORITY = 20;

/** Creates the row of a stored file and, unless the file is known to be unreadable, enqueues its text extraction. */
export async function addDocumentFile(
  document: Document,
  { isImported, ...storedFile }: StoredFile & Pick<DocumentFile, 'kind'> & { isImported?: boolean },
  transaction: Transaction,
): Promise<DocumentFile> {
  const textExtractionStatus = storedFile.unavailableReason ? 'unavailable' : 'pending';
  const file = await DocumentFile.create(
    { ...storedFile, documentId: document.id, textExtractionStatus },
    { transaction },
  );
  if (textExtractionStatus === 'pending') {
    await enqueueTextExtraction(file, isImported ? IMPORTED_FILE_PRIORITY : NEW_FILE_PRIORITY, transaction);
  }
  return file;
}

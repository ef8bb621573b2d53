import type { Transaction } from 'sequelize';

import { DocumentFile } from '../../models/document-file.ts';
import type { Document } from '../../models/document.ts';
import type { StoredFile } from '../files/store-file.ts';

export function addDocumentFile(
  document: Document,
  file: StoredFile & Pick<DocumentFile, 'kind'>,
  transaction: Transaction,
): Promise<DocumentFile> {
  return DocumentFile.create({ ...file, documentId: document.id }, { transaction });
}

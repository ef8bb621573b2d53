import type { Transaction } from 'sequelize';

import type { DocumentType } from '../../models/document-type.ts';
import type { Document } from '../../models/document.ts';
import { Folder } from '../../models/folder.ts';
import type { User } from '../../models/user.ts';
import { getDocumentType } from '../document-types/get-document-type.ts';
import { validateMetadata } from '../document-types/validate-metadata.ts';
import { selectFolderId } from '../folders/folder-rules.ts';
import { startWorkflow } from '../workflows/stage-transitions.ts';
import type { VersionedInput } from './get-readable-document.ts';
import { lockDocumentForAction } from './lock-document-for-action.ts';
import { applyFolderChange } from './move-document.ts';
import { saveDocumentVersion } from './save-document-version.ts';
import type { DocumentWriteResult } from './schemas.ts';

async function applyFolderRules(document: Document, documentType: DocumentType, transaction: Transaction) {
  const folderId = await selectFolderId(documentType, document.metadata, transaction);
  document.set({ hasTypeChange: false });
  return applyFolderChange(document, await Folder.findByPk(folderId, { rejectOnEmpty: true, transaction }));
}

/** Starts the type's current workflow at its first stage. Only a changed type applies the folder rules again. */
export async function submitDocument(
  user: User,
  input: VersionedInput,
  transaction: Transaction,
): Promise<DocumentWriteResult> {
  const { document } = await lockDocumentForAction(user, input, 'submit', transaction);
  const documentType = await getDocumentType(document.environmentId, document.type, transaction);
  const { fields } = documentType;
  validateMetadata(fields, Object.fromEntries(fields.map(({ key }) => [key, document.metadata[key] ?? null])));

  const folderChange = document.hasTypeChange ? await applyFolderRules(document, documentType, transaction) : undefined;
  await startWorkflow(document, transaction);
  return saveDocumentVersion(user, document, { action: 'submitted', ...folderChange }, transaction);
}

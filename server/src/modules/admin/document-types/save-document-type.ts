import type { Transaction } from 'sequelize';

import { DocumentType } from '../../../models/document-type.ts';
import type { User } from '../../../models/user.ts';
import { assertReferencesExist, assertUnique } from '../input-checks.ts';
import type { RecordReference } from '../schemas.ts';
import { getRecordAtVersion, saveRecord } from '../versioned-records.ts';
import { assertFieldsCompatible } from './assert-fields-compatible.ts';
import type { DocumentTypeInput } from './schemas.ts';

async function saveDocumentType(administrator: User, documentType: DocumentType, transaction: Transaction) {
  const { environmentId, name, defaultFolderId, fields } = documentType;
  await assertReferencesExist(environmentId, { folderIds: [defaultFolderId] }, transaction);
  const documentTypes = await DocumentType.findAll({ where: { environmentId }, transaction });
  assertUnique(documentType, 'name', documentTypes);
  assertUnique(documentType, 'key', documentTypes);

  const action = documentType.isNewRecord ? 'document_type_created' : 'document_type_updated';
  const details = { name, fieldKeys: fields.map(({ key }) => key) };
  return saveRecord(administrator, documentType, { action, details }, transaction);
}

export function createDocumentType(
  administrator: User,
  input: DocumentTypeInput & { key: string },
  transaction: Transaction,
): Promise<RecordReference> {
  const documentType = DocumentType.build({ ...input, environmentId: administrator.environmentId });
  return saveDocumentType(administrator, documentType, transaction);
}

export async function updateDocumentType(
  administrator: User,
  { id, version, ...attributes }: DocumentTypeInput & RecordReference,
  transaction: Transaction,
): Promise<RecordReference> {
  const documentType = await getRecordAtVersion(DocumentType, administrator, { id, version }, transaction);
  await assertFieldsCompatible(documentType, attributes.fields, transaction);
  return saveDocumentType(administrator, documentType.set(attributes), transaction);
}

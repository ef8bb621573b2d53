import type { z } from 'zod';

import type { Document } from '../../models/document.ts';
import type { ListedDocumentType } from '../document-types/get-document-type.ts';
import type { documentSchema } from './schemas.ts';

export type SerializedDocument = z.infer<typeof documentSchema>;

export const LISTED_DOCUMENT_ATTRIBUTES = [
  'id',
  'displayId',
  'title',
  'type',
  'folderId',
  'status',
  'archivedFromStatus',
  'currentStageId',
  'dueAt',
  'metadata',
  'pageCount',
  'ownerId',
  'createdAt',
  'updatedAt',
  'version',
] as const;

export type ListedDocument = Pick<Document, (typeof LISTED_DOCUMENT_ATTRIBUTES)[number]>;

export function serializeDocument(document: ListedDocument, documentType: ListedDocumentType): SerializedDocument {
  const listFields = documentType.fields.flatMap(({ key, label, dataType, showInList }) => {
    const value = document.metadata[key];
    return showInList && value !== undefined ? [{ label, dataType, value }] : [];
  });

  return {
    id: document.id,
    displayId: document.displayId,
    title: document.title,
    type: document.type,
    typeName: documentType.name,
    folderId: document.folderId,
    status: document.status,
    archivedFromStatus: document.archivedFromStatus,
    currentStageId: document.currentStageId,
    dueAt: document.dueAt?.toISOString() ?? null,
    metadata: document.metadata,
    listFields,
    contractNumber: document.metadata.contractNumber?.toString() ?? null,
    pageCount: document.pageCount,
    ownerId: document.ownerId,
    createdAt: document.createdAt.toISOString(),
    updatedAt: document.updatedAt.toISOString(),
    version: document.version,
  };
}

import type { InferAttributes } from 'sequelize';
import type { z } from 'zod';

import type { DocumentType } from '../../models/document-type.ts';
import type { Document } from '../../models/document.ts';
import type { documentSchema } from './schemas.ts';

export type SerializedDocument = z.infer<typeof documentSchema>;

export function serializeDocument(document: InferAttributes<Document>, documentType: DocumentType): SerializedDocument {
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

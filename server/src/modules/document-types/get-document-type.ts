import type { Transaction } from 'sequelize';

import { queryPreparedRows } from '../../database/read-pool.ts';
import { ApiError } from '../../errors.ts';
import { DocumentType } from '../../models/document-type.ts';

/** The attributes of a type that a document in a list shows. */
export type ListedDocumentType = Pick<DocumentType, 'key' | 'name' | 'fields'>;

function createUnknownTypeError(key: string): ApiError {
  return new ApiError('document_type_not_found', `type must be a document type key, received ${key}`);
}

export async function getDocumentType(
  environmentId: string,
  key: string,
  transaction?: Transaction,
): Promise<DocumentType> {
  const documentType = await DocumentType.findOne({ where: { environmentId, key }, transaction });
  if (!documentType) {
    throw createUnknownTypeError(key);
  }
  return documentType;
}

/**
 * Loads the environment's types with one query, for serializing a list of documents.
 * Call it before the list's query, so that the rows are not held in memory while this one waits for a connection.
 */
export async function loadDocumentTypeLookup(environmentId: string): Promise<(key: string) => ListedDocumentType> {
  const documentTypes = await queryPreparedRows<ListedDocumentType>(
    'SELECT key, name, fields FROM document_types WHERE environment_id = $1',
    [environmentId],
  );
  return (key) => {
    const documentType = documentTypes.find((candidate) => candidate.key === key);
    if (!documentType) {
      throw createUnknownTypeError(key);
    }
    return documentType;
  };
}

import type { FindOptions, Transaction } from 'sequelize';

import { canReadFolder } from '../../access/folder-access.ts';
import { ApiError } from '../../errors.ts';
import { assertVersionCurrent } from '../../http/assert-version-current.ts';
import { Document } from '../../models/document.ts';
import { Folder } from '../../models/folder.ts';
import type { User } from '../../models/user.ts';

type ReadOptions = Pick<FindOptions, 'transaction' | 'lock'>;

async function getEnvironmentDocument(
  environmentId: string,
  documentId: string,
  { transaction, lock }: ReadOptions,
): Promise<Document> {
  const where = { id: documentId, environmentId };
  const document = await Document.findOne({ where, transaction, lock });
  if (!document) {
    throw new ApiError('not_found', `document ${documentId} does not exist`);
  }

  // A separate query: after a wait for the row lock, a join would still see the folder from before a move.
  document.folder = await Folder.findByPk(document.folderId, { rejectOnEmpty: true, transaction });
  return document;
}

/** Locks a document and loads its `folder` with no access or version check, for jobs and administrators. */
export function lockEnvironmentDocument(
  environmentId: string,
  documentId: string,
  transaction: Transaction,
): Promise<Document> {
  return getEnvironmentDocument(environmentId, documentId, { transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
}

/** Returns the document with `folder` loaded. A document of another environment is reported as missing. */
export async function getReadableDocument(
  user: User,
  documentId: string,
  options: ReadOptions = {},
): Promise<Document> {
  const document = await getEnvironmentDocument(user.environmentId, documentId, options);
  if (!canReadFolder(user, document.folder)) {
    throw new ApiError('document_read_forbidden', `user ${user.id} cannot read document ${documentId}`, { documentId });
  }
  return document;
}

export function lockReadableDocument(user: User, documentId: string, transaction: Transaction): Promise<Document> {
  return getReadableDocument(user, documentId, { transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
}

export interface VersionedInput {
  documentId: string;
  version: number;
}

/** The first step of every document write: locks the row, then checks read access and `version`. */
export async function lockDocument(user: User, input: VersionedInput, transaction: Transaction): Promise<Document> {
  const document = await lockReadableDocument(user, input.documentId, transaction);
  assertVersionCurrent(document, input.version);
  return document;
}

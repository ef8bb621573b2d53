import { randomUUID, subtle } from 'node:crypto';

import type { Transaction } from 'sequelize';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { ApiError } from '../../errors.ts';
import { findIdempotentResponse, runIdempotentTransaction } from '../../http/idempotency.ts';
import { DocumentFile, type UnavailableReason } from '../../models/document-file.ts';
import type { User } from '../../models/user.ts';

type FileDescription = Pick<DocumentFile, 'source' | 'fileName' | 'mimeType' | 'pageCount'> & {
  unavailableReason?: UnavailableReason;
};

export type NewFile = FileDescription & { content: Uint8Array };

export type StoredFile = FileDescription & Pick<DocumentFile, 'storageKey' | 'sha256' | 'byteCount'>;

/** Resolves once `content` is durable under a new random key. */
export async function writeFileContent(
  storage: FileStorage,
  { content, ...description }: NewFile,
): Promise<StoredFile> {
  const storageKey = randomUUID();
  // Unlike createHash, subtle.digest runs outside the event loop.
  const sha256 = Buffer.from(await subtle.digest('SHA-256', content)).toString('hex');
  await storage.writeFile(storageKey, content);
  return { ...description, storageKey, sha256, byteCount: content.byteLength };
}

/**
 * Stores the content, then calls `commit`, whose transaction creates the `DocumentFile` row.
 * The content is deleted after a refusal or an idempotent replay. After any other failure, such as a lost
 * connection, the transaction can still commit, so the content is left to `deleteOrphanedFilesJob`.
 */
export async function storeFile<Result>(
  storage: FileStorage,
  newFile: NewFile,
  commit: (file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const file = await writeFileContent(storage, newFile);
  const { storageKey } = file;

  const deleteUnreferencedContent = async () => {
    if ((await DocumentFile.count({ where: { storageKey } })) === 0) {
      await storage.deleteFile(storageKey);
    }
  };

  try {
    const result = await commit(file);
    await deleteUnreferencedContent();
    return result;
  } catch (error) {
    if (error instanceof ApiError) {
      await deleteUnreferencedContent();
    }
    throw error;
  }
}

/** Creates and stores the file of a request, then runs `operation` in its transaction. A replay does none of this. */
export async function storeFileOnce<Result>(
  { user, idempotencyKey, storage }: { user: User; idempotencyKey: string | undefined; storage: FileStorage },
  createFile: () => Promise<NewFile>,
  operation: (file: StoredFile, transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const storedResponse = idempotencyKey && (await findIdempotentResponse<Result>(user, idempotencyKey));
  if (storedResponse) {
    return storedResponse.result;
  }
  return storeFile(storage, await createFile(), (file) =>
    runIdempotentTransaction(user, idempotencyKey, (transaction) => operation(file, transaction)),
  );
}

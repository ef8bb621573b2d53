import { pMapIterable } from 'p-map';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { findContentProblem } from './digest-stream.ts';
import { iterateDocuments, type DocumentReference } from './iterate-documents.ts';

const CONCURRENCY = 4;

/** A derived object has no recorded checksum, so only its size is compared. */
function listStoredObjects({ storageKey, byteCount, sha256, derivedStorageKey, derivedByteCount }: DocumentFile) {
  const original = { kind: 'original', key: storageKey, byteCount, sha256 };
  if (!derivedStorageKey) {
    return [original];
  }
  return [original, { kind: 'derived', key: derivedStorageKey, byteCount: derivedByteCount }];
}

async function verifyDocument(storage: FileStorage, { id, displayId }: DocumentReference) {
  const files = await DocumentFile.findAll({ where: { documentId: id } });
  const problems: string[] = [];
  for (const { kind, key, ...expected } of files.flatMap(listStoredObjects)) {
    const problem = await findContentProblem(() => storage.openReadStream(key), expected);
    if (problem) {
      problems.push(`${displayId}, ${kind} object ${key}: ${problem}`);
    }
  }
  return { fileCount: files.length, problems };
}

/** Reads every stored file of an environment, replaced files too, and yields one result per document. */
export function verifyStorage(storage: FileStorage, environmentId: string) {
  const documents = iterateDocuments(environmentId);
  return pMapIterable(documents, (document) => verifyDocument(storage, document), { concurrency: CONCURRENCY });
}

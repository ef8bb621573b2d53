import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { min as getEarliestDate } from 'date-fns/min';
import { pMapIterable } from 'p-map';
import type { Transaction } from 'sequelize';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { queryRows, runTransaction } from '../../database/connection.ts';
import { inspectUploadedFile } from '../files/inspect-uploaded-file.ts';
import { storeFile, type NewFile, type StoredFile } from '../files/store-file.ts';
import { createDocument } from '../ingestion/create-document.ts';
import { digestStream } from './digest-stream.ts';
import { getFolderPath, type ImportPlan } from './plan-import.ts';
import { walkDirectory, type SourceEntry } from './walk-directory.ts';

/** Each file in progress is in memory. Their transactions run one at a time, on the `displayId` counter's lock. */
const CONCURRENCY = 3;

export interface ImportResult {
  relativePath: string;
  outcome: 'imported' | 'unchanged' | 'ignored' | 'failed';
  /** Why the entry was skipped, or a warning about an imported file. */
  reason?: string;
}

interface SourceFile {
  relativePath: string;
  folderId: string;
  modifiedAt: Date;
  file: NewFile;
}

async function findImportedChecksums(plan: ImportPlan, relativePath: string, transaction?: Transaction) {
  const rows = await queryRows<{ sha256: string }>(
    `SELECT sha256 FROM imported_files
     WHERE environment_id = $environmentId AND md5(relative_path) = md5($relativePath::text)`,
    { environmentId: plan.target.environment.id, relativePath },
    transaction,
  );
  return rows.map(({ sha256 }) => sha256);
}

/** Returns undefined when the content has one of `importedChecksums`. */
async function readSourceFile(plan: ImportPlan, entry: SourceEntry, importedChecksums: string[]) {
  const { filePath, relativePath } = entry;
  if (importedChecksums.length > 0) {
    const { sha256 } = await digestStream(createReadStream(filePath));
    if (importedChecksums.includes(sha256)) {
      return undefined;
    }
  }
  const folder = plan.foldersByPath.get(getFolderPath(plan.options, relativePath));
  if (!folder) {
    throw new Error('the directory was created after the import started');
  }
  const file = await inspectUploadedFile(filePath, path.basename(filePath));
  return { relativePath, folderId: folder.id, modifiedAt: (await stat(filePath)).mtime, file };
}

/** Returns false when a concurrent import created the document first. */
async function createImportedDocument(
  plan: ImportPlan,
  source: SourceFile,
  file: StoredFile,
  transaction: Transaction,
) {
  const { environment, defaultOwner, defaultType } = plan.target;
  const { relativePath, folderId } = source;
  await queryRows('SELECT pg_advisory_xact_lock(hashtextextended($relativePath, 0))', { relativePath }, transaction);
  if ((await findImportedChecksums(plan, relativePath, transaction)).includes(file.sha256)) {
    return false;
  }

  const row = plan.csv?.attributesByPath.get(relativePath);
  const input = {
    documentType: row?.documentType ?? defaultType,
    title: row?.title ?? path.parse(file.fileName).name.trim(),
    metadata: row?.metadata ?? {},
    createdAt: getEarliestDate([row?.createdAt ?? source.modifiedAt, new Date()]),
    status: 'archived' as const,
    folderId,
    file,
  };
  const document = await createDocument(row?.owner ?? defaultOwner, input, transaction);
  await queryRows(
    'INSERT INTO imported_files VALUES ($documentId, $environmentId, $relativePath, $sha256)',
    { documentId: document.id, environmentId: environment.id, relativePath, sha256: file.sha256 },
    transaction,
  );
  return true;
}

function getWarning(plan: ImportPlan, { relativePath, file }: SourceFile, isPathImported: boolean) {
  const warnings = [
    file.unavailableReason && `no preview or text search (${file.unavailableReason})`,
    plan.csv && !plan.csv.attributesByPath.has(relativePath) && 'no row in the CSV file',
    isPathImported && 'the content differs from an earlier import of this path, so this is another document',
  ];
  return warnings.filter(Boolean).join('; ') || undefined;
}

/** A fault of the source file gives a `failed` result. A fault of the database or the storage throws. */
async function importEntry(storage: FileStorage, plan: ImportPlan, entry: SourceEntry): Promise<ImportResult> {
  const { relativePath, exclusion } = entry;
  if (exclusion) {
    return { relativePath, ...exclusion };
  }
  const importedChecksums = await findImportedChecksums(plan, relativePath);
  const source = await readSourceFile(plan, entry, importedChecksums).catch((error: Error) => error.message);
  if (typeof source === 'string') {
    return { relativePath, outcome: 'failed', reason: source };
  }
  if (!source) {
    return { relativePath, outcome: 'unchanged' };
  }

  if (!plan.options.dryRun) {
    const isCreated = await storeFile(storage, source.file, (file) =>
      runTransaction((transaction) => createImportedDocument(plan, source, file, transaction)),
    );
    if (!isCreated) {
      return { relativePath, outcome: 'unchanged' };
    }
  }
  return { relativePath, outcome: 'imported', reason: getWarning(plan, source, importedChecksums.length > 0) };
}

/** Imports each file in its own transaction, and yields one result per entry in path order. */
export function importFiles(storage: FileStorage, plan: ImportPlan): AsyncIterable<ImportResult> {
  const entries = walkDirectory(plan.options);
  return pMapIterable(entries, (entry) => importEntry(storage, plan, entry), { concurrency: CONCURRENCY });
}

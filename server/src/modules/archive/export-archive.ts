import { createReadStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pMapIterable } from 'p-map';

import type { FileStorage } from '../../adapters/file-storage.ts';
import { ApiError } from '../../errors.ts';
import type { DocumentFile } from '../../models/document-file.ts';
import type { Environment } from '../../models/environment.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { findContentProblem } from './digest-stream.ts';
import { getPortableName } from './get-portable-name.ts';
import { iterateDocuments } from './iterate-documents.ts';
import { loadDocumentRecord, loadEnvironmentRecord } from './load-export-records.ts';

const CONCURRENCY = 4;

/** An export has no folder access rules, so only its owner can open its directories and files. */
const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_OPTIONS = { flag: 'wx', mode: 0o600 };

interface ExportOptions {
  outputDirectory: string;
  includePrivateDiscussions: boolean;
}

function writeJson(filePath: string, value: object): Promise<void> {
  return writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`, FILE_OPTIONS);
}

/** Copies the original content, then verifies the copy. The number keeps files with equal names apart. */
async function exportFile(storage: FileStorage, file: DocumentFile, directory: string, fileNumber: number) {
  const exportedName = `${fileNumber}-${getPortableName(file.fileName)}`;
  const filePath = path.join(directory, exportedName);
  const problem = await findContentProblem(async () => {
    await writeFile(filePath, await storage.openReadStream(file.storageKey), FILE_OPTIONS);
    return createReadStream(filePath);
  }, file);

  const { kind, source, fileName, mimeType, byteCount, sha256, createdAt, replacedAt } = file;
  return { exportedName, kind, source, fileName, mimeType, byteCount, sha256, createdAt, replacedAt, problem };
}

async function exportDocument(storage: FileStorage, documentId: string, options: ExportOptions) {
  const record = await loadDocumentRecord(documentId, options.includePrivateDiscussions);
  const folderNames = record.folderNames.map(getPortableName);
  const directory = path.join(options.outputDirectory, 'documents', ...folderNames, record.displayId);
  await mkdir(directory, DIRECTORY_OPTIONS);

  const files = [];
  for (const [index, file] of record.files.entries()) {
    files.push(await exportFile(storage, file, directory, index + 1));
  }
  await writeJson(path.join(directory, 'document.json'), { ...record, files });

  const problems = files.flatMap(({ problem }, index) =>
    problem ? `${record.displayId}, file ${index + 1}: ${problem}` : [],
  );
  return { fileCount: files.length, problems };
}

/** Yields one result per document. `environment.json` is written last, so its presence marks a finished export. */
export async function* exportArchive(storage: FileStorage, environment: Environment, options: ExportOptions) {
  const { outputDirectory, includePrivateDiscussions } = options;
  await mkdir(outputDirectory, DIRECTORY_OPTIONS);
  if ((await readdir(outputDirectory)).length > 0) {
    throw new ApiError('validation_failed', `the output directory must be empty, received ${outputDirectory}`);
  }
  await recordAuditEvent(
    { id: null, environmentId: environment.id },
    { category: 'download', action: 'archive_exported', details: { includePrivateDiscussions } },
  );

  const documents = iterateDocuments(environment.id);
  yield* pMapIterable(documents, ({ id }) => exportDocument(storage, id, options), { concurrency: CONCURRENCY });
  await writeJson(path.join(outputDirectory, 'environment.json'), await loadEnvironmentRecord(environment));
}

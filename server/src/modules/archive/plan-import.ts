import path from 'node:path';

import type { CsvEncoding } from '../../contract/csv-encodings.ts';
import { runTransaction } from '../../database/connection.ts';
import type { Environment } from '../../models/environment.ts';
import { loadImportTarget, type TargetNames } from './load-import-target.ts';
import { planFolders, saveNewFolders } from './plan-folders.ts';
import { readMetadataCsv } from './read-metadata-csv.ts';
import { walkDirectory, type ImportSource } from './walk-directory.ts';

interface ImportOptions extends ImportSource, TargetNames {
  /** The path of the folder that corresponds to `directory`. */
  folder?: string;
  encoding: CsvEncoding;
  dryRun?: boolean;
}

export type ImportPlan = Awaited<ReturnType<typeof planImport>>;

/** Without the `folder` option, the files directly in `directory` get a folder with its name. */
export function getFolderPath({ directory, folder = '' }: ImportOptions, relativePath: string): string {
  const names = [...folder.split('/').filter(Boolean), ...relativePath.split('/').slice(0, -1)];
  return (names.join('/') || path.basename(directory)).normalize('NFC');
}

/** Validates the options and the whole CSV file. Only then, and unless this is a dry run, it creates the folders. */
export async function planImport(environment: Environment, options: ImportOptions) {
  const { directory, csvPath, encoding } = options;
  const target = await loadImportTarget(environment, options);
  const csv = csvPath ? await readMetadataCsv({ directory, csvPath }, encoding, target) : undefined;

  let entryCount = 0;
  const folderPaths = new Set<string>();
  for await (const { relativePath, exclusion } of walkDirectory(options)) {
    entryCount++;
    if (!exclusion) {
      folderPaths.add(getFolderPath(options, relativePath));
    }
  }

  return runTransaction(async (transaction) => {
    const { foldersByPath, newFolders } = await planFolders(target, folderPaths, transaction);
    if (!options.dryRun) {
      await saveNewFolders(target, newFolders, transaction);
    }
    const newFolderIds = new Set(newFolders.map(({ id }) => id));
    return { options, target, csv, entryCount, foldersByPath, newFolderIds };
  });
}

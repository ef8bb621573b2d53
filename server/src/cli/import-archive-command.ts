import { opendir } from 'node:fs/promises';

import { Command, Option } from 'commander';

import type { FileStorage } from '../adapters/file-storage.ts';
import { CSV_ENCODINGS } from '../contract/csv-encodings.ts';
import { importFiles } from '../modules/archive/import-files.ts';
import { planImport, type ImportPlan } from '../modules/archive/plan-import.ts';
import { PARTIAL_FAILURE_EXIT_CODE, printLine, runWithProgressBar } from './output.ts';
import { resolveEnvironment, resolvePath } from './resolve-arguments.ts';
import { runWithStorage } from './run-with-database.ts';

const HELP = `
Each file becomes an archived document, and each subdirectory a folder. No folder
rule or workflow runs. An existing folder with the same name is used and keeps
its readers. To resume, run the command again: a file with an imported relative
path and SHA-256 is skipped.

CSV columns (English or Ukrainian headers, in any order):
  path      required; relative to <directory>, with / or \\
  title     default: the file name
  type      a key or a name; default: --type
  owner     an email; default: --owner
  created   31.12.2025 or 2025-12-31, optionally with a time; default: the file's
            modification time
  and one column per field, named by its key or label. Required fields can be empty.`;

type CommandOptions = Omit<ImportPlan['options'], 'directory' | 'csvPath'> & { host: string; csv?: string };

function appendValue(value: string, values: string[] = []): string[] {
  return [...values, value];
}

function printPlan({ csv, foldersByPath, newFolderIds, target }: ImportPlan): void {
  csv?.ignoredColumnNames.forEach((name) => printLine(`warning: CSV column ${name} matches no field and is ignored`));
  for (const [folderPath, { id }] of foldersByPath) {
    printLine(`folder: ${folderPath}: ${newFolderIds.has(id) ? 'new' : 'exists and keeps its readers'}`);
  }
  const { allowedRoles, allowedDepartments } = target.newFolderAccess;
  if (newFolderIds.size > 0 && allowedRoles.length + allowedDepartments.length === 0) {
    printLine('warning: new folders have no readers until an administrator adds them in the console');
  }
}

async function runImport(storage: FileStorage, plan: ImportPlan): Promise<void> {
  const counts = { imported: 0, unchanged: 0, ignored: 0, failed: 0 };
  await runWithProgressBar(plan.entryCount, async (bar) => {
    for await (const { relativePath, outcome, reason } of importFiles(storage, plan)) {
      if (outcome !== 'imported') {
        printLine(`${outcome}: ${relativePath}: ${reason ?? 'already imported'}`);
      } else if (reason) {
        printLine(`warning: ${relativePath}: ${reason}`);
      }
      counts[outcome]++;
      bar.increment();
    }
  });

  const skippedCounts = `unchanged ${counts.unchanged}, ignored ${counts.ignored}, failed ${counts.failed}`;
  printLine(`${plan.options.dryRun ? 'Dry run: would import' : 'Imported'} ${counts.imported}, ${skippedCounts}`);
  if (counts.failed > 0) {
    process.exitCode = PARTIAL_FAILURE_EXIT_CODE;
  }
}

export const importArchiveCommand = new Command('import-archive')
  .description('import a directory tree, with an optional CSV file of metadata')
  .argument('<directory>', 'the root of the tree', resolvePath)
  .requiredOption('--host <host>', "the environment's host")
  .requiredOption('--type <type>', 'the key or name of the default document type')
  .requiredOption('--owner <email>', 'the default owner of the documents')
  .option('--folder <path>', 'import into this folder, such as Archive/2024 (default: the top level)')
  .option('--csv <file>', 'a CSV file of metadata', resolvePath)
  .addOption(new Option('--encoding <encoding>', "the CSV file's encoding").choices(CSV_ENCODINGS).default('utf-8'))
  .option('--read-role <role>', 'a role that reads the new folders (repeatable)', appendValue)
  .option('--read-department <name>', 'a department that reads the new folders (repeatable)', appendValue)
  .option('--write-role <role>', 'a role that reads and writes the new folders (repeatable)', appendValue)
  .option('--write-department <name>', 'a department that reads and writes the new folders (repeatable)', appendValue)
  .option('--dry-run', 'check every file and row, and import nothing')
  .addHelpText('after', HELP)
  .action(async (directory: string, { host, csv: csvPath, ...options }: CommandOptions) => {
    // An unreadable root is a wrong argument, unlike an unreadable subdirectory.
    await (await opendir(directory)).close();
    await runWithStorage(async (storage) => {
      const plan = await planImport(await resolveEnvironment(host), { ...options, directory, csvPath });
      printPlan(plan);
      await runImport(storage, plan);
    });
  });

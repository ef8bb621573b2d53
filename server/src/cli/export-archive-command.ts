import { Command } from 'commander';

import { exportArchive } from '../modules/archive/export-archive.ts';
import { reportFileResults } from './report-file-results.ts';
import { resolveEnvironment, resolvePath } from './resolve-arguments.ts';
import { runWithStorage } from './run-with-database.ts';

const LAYOUT_HELP = `
Layout:
  documents/<folders>/<document ID>/document.json   fields, files, history, comments, discussions
  documents/<folders>/<document ID>/<n>-<file name> each original file, replaced ones too
  environment.json                                  users, roles, folders and types; written last`;

export const exportArchiveCommand = new Command('export-archive')
  .description('write the original files with JSON metadata, comments and history')
  .argument('<directory>', 'a new or empty output directory', resolvePath)
  .requiredOption('--host <host>', "the environment's host")
  .option('--include-private-discussions', 'also write private discussions', false)
  .addHelpText('after', LAYOUT_HELP)
  .action((outputDirectory: string, { host, ...options }: { host: string; includePrivateDiscussions: boolean }) =>
    runWithStorage(async (storage) => {
      const environment = await resolveEnvironment(host);
      await reportFileResults(environment, exportArchive(storage, environment, { ...options, outputDirectory }));
    }),
  );

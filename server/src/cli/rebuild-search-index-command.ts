import { Command } from 'commander';

import { Document } from '../models/document.ts';
import { rebuildSearchIndex } from '../modules/search-index/rebuild-search-index.ts';
import { printLine, runWithProgressBar } from './output.ts';
import { runWithDatabase } from './run-with-database.ts';

export const rebuildSearchIndexCommand = new Command('rebuild-search-index')
  .summary('index every document again')
  .description('Indexes the stored text and fields of every environment again. The server can keep running.')
  .action(() =>
    runWithDatabase(async () => {
      const documentCount = await runWithProgressBar(await Document.count(), (bar) =>
        rebuildSearchIndex(({ indexedCount, totalCount }) => {
          bar.setTotal(totalCount);
          bar.update(indexedCount);
        }),
      );
      printLine(`Indexed documents: ${documentCount}`);
    }),
  );

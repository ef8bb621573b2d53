import { Document } from '../models/document.ts';
import type { Environment } from '../models/environment.ts';
import { PARTIAL_FAILURE_EXIT_CODE, printLine, runWithProgressBar } from './output.ts';

/** Consumes one result per document of `environment`, prints the problems and the totals, and sets the exit code. */
export async function reportFileResults(
  { id: environmentId, host }: Environment,
  results: AsyncIterable<{ fileCount: number; problems: string[] }>,
): Promise<void> {
  let [documentCount, fileCount, problemCount] = [0, 0, 0];
  await runWithProgressBar(await Document.count({ where: { environmentId } }), async (bar) => {
    for await (const result of results) {
      result.problems.forEach((problem) => printLine(`failed: ${problem}`));
      fileCount += result.fileCount;
      problemCount += result.problems.length;
      bar.update(++documentCount);
    }
  });

  printLine(`${host}: documents ${documentCount}, files ${fileCount}, failed ${problemCount}`);
  if (problemCount > 0) {
    process.exitCode = PARTIAL_FAILURE_EXIT_CODE;
  }
}

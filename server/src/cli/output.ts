import { Presets, SingleBar } from 'cli-progress';

/** The command ran to its end, but some files failed. Exit code 1 means that it could not run or did not finish. */
export const PARTIAL_FAILURE_EXIT_CODE = 2;

/** Prints one line of the report, above any progress bar. A file name can hold control characters. */
export function printLine(text: string): void {
  if (process.stderr.isTTY) {
    process.stderr.clearLine(0);
    process.stderr.cursorTo(0);
  }
  process.stdout.write(`${text.replace(/\p{Cc}/gu, '?')}\n`);
}

/** Shows a bar on stderr, if that is a terminal, while `operation` runs. */
export async function runWithProgressBar<Result>(totalCount: number, operation: (bar: SingleBar) => Promise<Result>) {
  const format = '{bar} {percentage}% | {value}/{total} | {eta_formatted} left';
  const options = { format, etaBuffer: 500, forceRedraw: true, linewrap: true, clearOnComplete: true };
  const bar = new SingleBar(options, Presets.shades_classic);
  bar.start(totalCount, 0);
  try {
    return await operation(bar);
  } finally {
    bar.stop();
  }
}

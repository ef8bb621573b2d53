import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** Builds once: Vite allows one build at a time, so a watcher would make the tests' build fail. */
export async function buildConsole(): Promise<void> {
  const vitePath = fileURLToPath(new URL('bin/vite.js', import.meta.resolve('vite/package.json')));
  await promisify(execFile)(process.execPath, [vitePath, 'build'], { cwd: new URL('../console', import.meta.url) });
}

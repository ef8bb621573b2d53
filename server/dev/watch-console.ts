import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Builds the console, and again after each change to its sources, until this process exits. */
export function watchConsole(): void {
  const vitePath = fileURLToPath(new URL('bin/vite.js', import.meta.resolve('vite/package.json')));
  const child = spawn(process.execPath, [vitePath, 'build', '--watch', '--logLevel', 'warn'], {
    cwd: new URL('../console', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
}

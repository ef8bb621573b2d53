import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Config } from '../src/config.ts';
import { DEVELOPMENT_VARIABLES } from './start-development-server.ts';

const SOURCE_ARGUMENTS = ['--import', './dev/register-typescript.js', 'src/main.ts'];

/** Starts the production entry point, by default as an API process, on the database and storage of `config`. */
export async function startServerProcess(
  { DATABASE_URL, STORAGE_DIRECTORY }: Config,
  overrides?: NodeJS.ProcessEnv,
  nodeArguments = SOURCE_ARGUMENTS,
) {
  const variables = { DATABASE_URL, STORAGE_DIRECTORY, PORT: '0', PROCESS_ROLE: 'api', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, nodeArguments, {
    cwd: new URL('..', import.meta.url),
    env: { PATH: process.env.PATH, ...DEVELOPMENT_VARIABLES, ...variables, ...overrides },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines: string[] = [];
  const logReader = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  const port = await new Promise<number>((resolve, reject) => {
    logReader.on('line', (line) => line.includes('server started') && resolve(JSON.parse(line).port));
    child.once('exit', (code) => reject(new Error(`the server exited with code ${code} before it was ready`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    logLines,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

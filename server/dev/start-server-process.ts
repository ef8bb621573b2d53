import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Config } from '../src/config.ts';
import { DEVELOPMENT_VARIABLES } from './start-development-server.ts';

/** Starts the production entry point as a second API process on the database and storage of `config`. */
export async function startServerProcess({ DATABASE_URL, STORAGE_DIRECTORY }: Config) {
  const variables = { DATABASE_URL, STORAGE_DIRECTORY, PORT: '0', PROCESS_ROLE: 'api', LOG_LEVEL: 'info' };
  const child = spawn(process.execPath, ['--import', './dev/register-typescript.js', 'src/main.ts'], {
    cwd: new URL('..', import.meta.url),
    env: { PATH: process.env.PATH, ...DEVELOPMENT_VARIABLES, ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('server started') && resolve(JSON.parse(line).port),
    );
    child.once('exit', (code) => reject(new Error(`the server exited with code ${code} before it was ready`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

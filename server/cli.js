// `npm run cli`. A checkout runs the TypeScript sources; a release, which has no development packages, runs dist/.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import process from 'node:process';

const LOADER_PATH = './dev/register-typescript.js';

const isCheckout = existsSync(LOADER_PATH) && existsSync('node_modules/tsx');
const entryArguments = isCheckout ? ['--import', LOADER_PATH, 'src/cli/main.ts'] : ['dist/cli/main.js'];

const child = spawn(process.execPath, [...entryArguments, ...process.argv.slice(2)], { stdio: 'inherit' });
process.on('SIGTERM', () => child.kill());
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));

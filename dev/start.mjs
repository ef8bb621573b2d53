// `npm run dev`: starts the server, then Metro for phones and the browser preview. All three end together.
import {fork, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';

const {HOST, METRO_PORT = '8081', PREVIEW_PORT = '8082'} = process.env;
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const children = new Set();

function stopChildren() {
    children.forEach((child) => child.kill());
}

function superviseChild(child) {
    children.add(child);
    return child.on('exit', (exitCode) => {
        children.delete(child);
        process.exitCode ??= exitCode ?? 0;
        stopChildren();
        if (children.size === 0) {
            process.exit();
        }
    });
}

function startExpo(cliArguments, apiUrl) {
    const env = {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
    };
    const stdio = ['ignore', 'inherit', 'inherit'];
    superviseChild(spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...cliArguments], {env, stdio}));
}

if (!existsSync('server/node_modules')) {
    console.error('The server packages are not installed.\nRun: npm ci --prefix server');
    process.exit(1);
}
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

const execArgv = ['--import', './dev/register-typescript.js'];
const server = superviseChild(fork('dev/main.ts', {cwd: 'server', execArgv}));
const [{url: apiUrl}] = await once(server, 'message');

startExpo(['--dev-client', HOST ? '--lan' : '--localhost', '--port', METRO_PORT], apiUrl);
startExpo(['dev', '--localhost', '--port', PREVIEW_PORT], apiUrl);
console.log(`Metro:       http://${HOST ?? 'localhost'}:${METRO_PORT} (for a development build on a phone)`);
console.log(`Preview:     http://localhost:${PREVIEW_PORT} (in a browser; the first load takes a minute)`);

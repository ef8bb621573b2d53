import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createTemporaryDatabase} from '../../server/dev/database-administration';

/** The real server in a child process, with a temporary database and storage directory that outlive a kill. */
export async function createServerProcess() {
    const database = await createTemporaryDatabase();
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-faults-'));
    const variables = {DATABASE_URL: database.url, STORAGE_DIRECTORY: storageDirectory, HOST: '127.0.0.1', PORT: '0'};
    let child;
    let exit;

    const server = {
        url: '',
        killCount: 0,

        async start() {
            const execArgv = ['--import', './dev/register-typescript.js'];
            child = fork('dev/restartable-main.ts', {cwd: 'server', execArgv, env: {...process.env, ...variables}});
            exit = once(child, 'exit');
            const [message] = await Promise.race([once(child, 'message'), exit]);
            if (!message?.url) {
                throw new Error(`the server exited with code ${child.exitCode} before it was ready`);
            }
            server.url = message.url;
        },

        async kill() {
            // Another process can take the port, so nothing is sent to it again.
            server.url = '';
            server.killCount++;
            child.kill('SIGKILL');
            await exit;
        },

        async destroy() {
            await server.kill();
            await database.drop();
            await rm(storageDirectory, {recursive: true});
        },
    };
    return server;
}

import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createTemporaryDatabase} from '../../server/dev/database-administration';
import {forkServer} from '../fork_server';

/** The real server in a child process, with a temporary database and storage directory that outlive a kill. */
export async function createServerProcess() {
    const database = await createTemporaryDatabase();
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-faults-'));
    const variables = {DATABASE_URL: database.url, STORAGE_DIRECTORY: storageDirectory, HOST: '127.0.0.1', PORT: '0'};
    let serverProcess;

    const server = {
        url: '',
        killCount: 0,

        async start() {
            serverProcess = await forkServer('dev/restartable-main.ts', {variables});
            server.url = serverProcess.url;
        },

        async kill() {
            // Another process can take the port, so nothing is sent to it again.
            server.url = '';
            server.killCount++;
            await serverProcess?.stop('SIGKILL');
        },

        async destroy() {
            await server.kill();
            await database.drop();
            await rm(storageDirectory, {recursive: true});
        },
    };
    return server;
}

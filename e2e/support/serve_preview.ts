import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';

import sirv from 'sirv';

/** Builds the browser preview and serves it on a free port, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
    if (process.env.PREVIEW_URL) {
        return undefined;
    }
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'], {
        cwd: 'dev',
        env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    });

    const server = createServer(sirv('dev/dist'));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
    return () => server.close();
}

import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Runs an entry point of server/dev/ in a child process, and returns its ready message with a `stop` function. */
export async function forkServer(entryPath, {flags = [], variables = {}} = {}) {
    const execArgv = ['--import', './dev/register-typescript.js'];
    const child = fork(entryPath, flags, {cwd: 'server', execArgv, env: {...process.env, ...variables}});
    const exit = once(child, 'exit');
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (!message?.url) {
        throw new Error(`${entryPath} exited with code ${child.exitCode} before it was ready`);
    }

    return {
        ...message,
        async stop(signal = 'SIGTERM') {
            child.kill(signal);
            await exit;
        },
    };
}

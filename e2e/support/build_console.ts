import {execFileSync} from 'node:child_process';

/**
 * Runs once before the workers start, because a build empties the directory that their servers read.
 * PREVIEW_URL names a running `npm run dev`. That keeps the console built, and Vite refuses a second build beside it.
 */
export default function buildConsole() {
    if (!process.env.PREVIEW_URL) {
        execFileSync('npm', ['run', 'build', '--workspace', 'console'], {cwd: 'server'});
    }
}

import {execFileSync} from 'node:child_process';

/** Runs once before the workers start, because a build empties the directory that their servers read. */
export default function buildConsole() {
    execFileSync('npm', ['run', 'build', '--workspace', 'console'], {cwd: 'server'});
}

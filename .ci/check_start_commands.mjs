// Smoke-tests the compiled server and `npm run dev` on a temporary database.
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 300;
const POSTGRES_URL = 'postgres://paraph:paraph@127.0.0.1:5432';
const DATABASE_NAME = `paraph_smoke_${process.pid}`;

const env = {
    ...process.env,
    DATABASE_URL: `${POSTGRES_URL}/${DATABASE_NAME}`,
    STORAGE_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'paraph-smoke-')),
    SECRET_KEY: randomUUID(),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'paraph@paraph.test',
    PORT: '14000',
    METRO_PORT: '18081',
    PREVIEW_PORT: '18082',
};
const serverUrl = `http://127.0.0.1:${env.PORT}`;

const isResponding = (url) => fetch(url).then((response) => response.ok, () => false);

async function waitUntil(description, condition) {
    const deadline = Date.now() + TIMEOUT_MS;
    while (!await condition()) {
        assert.ok(Date.now() < deadline, `timeout after ${TIMEOUT_MS} ms: ${description}`);
        await setTimeout(POLL_INTERVAL_MS);
    }
}

/** Starts an npm command, checks `urls` and the demo sign-in status, then checks that SIGINT stops every listener. */
async function checkCommand(npmArguments, {urls, expectedSignInStatus}) {
    const child = spawn('npm', npmArguments, {env, detached: true, stdio: ['ignore', 'inherit', 'inherit']});
    try {
        await Promise.all(urls.map((url) => waitUntil(`${url} responds`, () => isResponding(url))));
        const response = await fetch(`${serverUrl}/auth/start`, {
            method: 'POST',
            headers: {'Content-Type': 'application/json'},
            body: JSON.stringify({host: 'demo.paraph.test', email: 'member@demo.paraph.test'}),
        });
        assert.equal(response.status, expectedSignInStatus);
    } finally {
        process.kill(-child.pid, 'SIGINT');
    }
    await Promise.all(urls.map((url) => waitUntil(`${url} stops`, async () => !await isResponding(url))));
}

const executeSql = (sql) => execFileSync('psql', [`${POSTGRES_URL}/postgres`, '--command', sql]);

executeSql(`CREATE DATABASE ${DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'`);
try {
    const serverUrls = [`${serverUrl}/health`, `${serverUrl}/console`];
    await checkCommand(['start', '--prefix', 'server'], {urls: serverUrls, expectedSignInStatus: 404});
    await checkCommand(['run', 'dev'], {
        urls: [
            ...serverUrls,
            `http://localhost:${env.METRO_PORT}/status`,
            `http://localhost:${env.PREVIEW_PORT}`,
        ],
        expectedSignInStatus: 200,
    });
} finally {
    executeSql(`DROP DATABASE ${DATABASE_NAME}`);
    rmSync(env.STORAGE_DIRECTORY, {recursive: true});
}

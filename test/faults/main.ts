// Drives the app's outbox against the real server under faults. Options: --operations, --kills, --seed.
import {setTimeout} from 'node:timers/promises';
import {parseArgs} from 'node:util';

import {expect} from '@playwright/test';

import {flushOutbox, LAST_RETRY_DELAY_MS} from '@actions/remote/outbox';
import {startSignIn, verifySignIn} from '@actions/remote/session';

import {createApiClient, createDocument} from '../../e2e/support/api';
import {DEMO_HOST, waitForSignInCode} from '../../e2e/support/sign_in';

import {countDefects} from './count_defects';
import {startLossyProxy} from './lossy_proxy';
import {createPhone} from './phone';
import {planOperations} from './plan_operations';
import {createRandom} from './random';
import {createServerProcess} from './server_process';
import {listOutboxItems, openDocument, performOperation, resolveFailedItems} from './simulated_user';

const DROP_RATE = 0.3;
const APP_KILL_RATE = 0.005;
const OFFLINE_RATE = 0.1;
const OPEN_DOCUMENT_RATE = 0.3;
const FOREGROUND_RATE = 0.3;
const MAX_OPERATION_INTERVAL_MS = 30;
const MAX_ATTEMPT_COUNT = 6;
const MAX_DRAIN_ROUND_COUNT = 200;

const {values: options} = parseArgs({
    options: {
        operations: {type: 'string', default: '1000'},
        kills: {type: 'string', default: '5'},
        seed: {type: 'string', default: '1'},
    },
});
const random = createRandom(`${options.seed}/user`);

const getSystemTime = Date.now;
let clockOffsetMs = 0;
Date.now = () => getSystemTime() + clockOffsetMs;

/** Returns to the app after the longest retry delay, so that every pending item is due and its attempt counts. */
function returnToApp(phone) {
    clockOffsetMs += LAST_RETRY_DELAY_MS;
    phone.services.setForeground(true);
}

async function waitForFlush(phone) {
    phone.services.setOnline(true);
    returnToApp(phone);
    await phone.useApp((store) => store.dispatch(flushOutbox()));
}

async function signIn(phone, server) {
    const account = {host: DEMO_HOST, email: `legal@${DEMO_HOST}`};
    await phone.useApp(async ({dispatch}) => {
        const code = await waitForSignInCode(server, account.email, () => dispatch(startSignIn(account)));
        expect((await dispatch(verifySignIn({...account, code}))).error).toBeUndefined();
    });
}

async function createTaskDocument(callOwnerApi, callAssigneeApi) {
    const {documentId} = await createDocument(callOwnerApi);
    const {id, version, currentUserTask} = await callAssigneeApi('GET', `/documents/${documentId}`);
    return {id, taskId: currentUserTask.id, shownVersion: version};
}

/** The second user's edit. It is repeated when one of the phone's queued writes arrives first. */
async function editDocument(callOwnerApi, document) {
    const path = `/documents/${document.id}`;
    const {version} = await callOwnerApi('GET', path);
    try {
        document.editedVersion = (await callOwnerApi('PATCH', path, {version, title: 'Edited contract'})).version;
    } catch (error) {
        expect(error.message).toContain('version_conflict');
        await editDocument(callOwnerApi, document);
    }
}

/** Kills the server during a flush, and keeps it down until the first items have used all their attempts. */
async function crashServer(server, phone) {
    await Promise.all([waitForFlush(phone), setTimeout(random() * MAX_OPERATION_INTERVAL_MS).then(server.kill)]);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
        await waitForFlush(phone);
    }
    await server.start();
}

async function runOperations({server, phone, callOwnerApi}, operations) {
    const killInterval = Math.ceil(operations.length / (Number(options.kills) + 1));
    for (const [index, operation] of operations.entries()) {
        phone.services.setOnline(random() >= OFFLINE_RATE);
        if (operation.document && random() < OPEN_DOCUMENT_RATE) {
            await openDocument(phone, operation.document);
        }
        if (operation.isPrecededByEdit) {
            await editDocument(callOwnerApi, operation.document);
        }
        await performOperation(phone, operation);

        if (index > 0 && index % killInterval === 0) {
            await crashServer(server, phone);
        }
        if (random() < FOREGROUND_RATE) {
            returnToApp(phone);
            await resolveFailedItems(phone, operations);
        }
        await setTimeout(random() * MAX_OPERATION_INTERVAL_MS);
    }
}

/** The faults stay active while the outbox drains. */
async function drainOutbox(phone, operations) {
    for (let round = 0; round < MAX_DRAIN_ROUND_COUNT && (await listOutboxItems(phone)).length > 0; round++) {
        await waitForFlush(phone);
        await resolveFailedItems(phone, operations);
    }
}

function printCounts(heading, counts) {
    console.log(`${heading}: ${Object.entries(counts).map(([label, count]) => `${count} ${label}`).join(', ')}`);
}

function printFaults({server, proxy, phone}, operations) {
    printCounts(`Seed ${options.seed}`, {
        operations: operations.length,
        requests: proxy.requestCount,
        'requests dropped': proxy.droppedRequestCount,
        'responses dropped': proxy.droppedResponseCount,
        'app kills': phone.killCount,
        'server kills': server.killCount,
        'edits by a second user': operations.filter((operation) => operation.isPrecededByEdit).length,
        'conflicts decided again': operations.filter((operation) => operation.hasConflict).length,
        'exhausted items retried': operations.filter((operation) => operation.hasExhaustedAttempts).length,
    });
}

/** Resolves with true when the run found no defect. */
async function runFaultTest(server) {
    await server.start();
    const proxy = await startLossyProxy(server, createRandom(`${options.seed}/proxy`));
    const phone = createPhone(proxy.url, createRandom(`${options.seed}/phone`));
    await signIn(phone, server);
    const callOwnerApi = await createApiClient(server, 'member');
    const callAssigneeApi = await createApiClient(server, 'legal');

    const plan = planOperations(Number(options.operations), random);
    const documents = [];
    while (documents.length < plan.documentCount) {
        documents.push(await createTaskDocument(callOwnerApi, callAssigneeApi));
    }
    const operations = plan.operations.map((planned) => ({...planned, document: documents[planned.documentIndex]}));

    proxy.dropRate = DROP_RATE;
    phone.killRate = APP_KILL_RATE;
    await runOperations({server, phone, callOwnerApi}, operations);
    await drainOutbox(phone, operations);

    const defectCounts = await countDefects(callAssigneeApi, operations, await listOutboxItems(phone));
    printFaults({server, proxy, phone}, operations);
    printCounts('Result', defectCounts);
    return Object.values(defectCounts).every((count) => count === 0);
}

// The killed app processes leave timers behind, so the exit is explicit.
createServerProcess()
    .then((server) => runFaultTest(server).finally(server.destroy))
    .then((hasPassed) => process.exit(hasPassed ? 0 : 1));

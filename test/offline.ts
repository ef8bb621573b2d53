import {waitFor} from '@testing-library/react-native';

import {verifySignIn} from '@actions/remote/session';
import {createEncryptedStorage} from '@store/encrypted_storage';

import {buildSession} from './factories';
import {startRuntime} from './runtime';

export const APPROVE_ROUTE = 'POST /documents/:id/tasks/:taskId/approve';

export function buildTaskAction(payloadOverrides = {}) {
    const payload = {action: 'approve', documentId: 'document-1', taskId: 'task-1', version: 1, ...payloadOverrides};
    return {kind: 'taskAction', title: 'Contract', files: [], payload};
}

export function buildFileReplacement() {
    const file = {path: 'outbox/contract', mimeType: 'application/pdf', name: 'Contract.pdf', byteCount: 1000};
    return {kind: 'fileReplacement', title: 'Contract', files: [file], payload: {documentId: 'document-1', version: 1}};
}

export function buildCommentItem(body = 'Check clause 4', documentId = 'document-1') {
    return {kind: 'comment', title: 'Contract', files: [], payload: {documentId, body}};
}

/** Stores a page file for each of `pageNames`, and returns a scan item with those files. */
export async function createScanItem(services, pageNames = ['page']) {
    const files = pageNames.map((name) => ({path: `outbox/${name}.jpg`, mimeType: 'image/jpeg'}));
    await Promise.all(files.map((file) => services.files.importFile('file:///photo.jpg', file.path)));
    return {kind: 'scan', title: 'Letter', files, payload: {type: 'letter', title: '', metadata: {}}};
}

/** A route whose requests wait until the test calls `respond` or `fail`. */
export function createDeferredRoute() {
    const route = {};
    const reply = new Promise((resolve, reject) => {
        Object.assign(route, {respond: resolve, fail: () => reject(new Error('the connection was closed'))});
    });
    return {...route, handleRequest: () => reply};
}

/** Waits until redux-persist has written the current state, then stops the runtime as a kill would. */
export async function killApp({runtime, services, store}) {
    await waitFor(async () => {
        const {session, offline} = store.getState();
        const storedState = JSON.parse(await createEncryptedStorage(services).getItem('persist:paraph'));
        expect(storedState).toMatchObject({session: JSON.stringify(session), offline: JSON.stringify(offline)});
    });
    runtime.stop();
}

/** Kills the app of `context` and returns the store of the next start. */
export async function restartApp(context) {
    await killApp(context);
    return (await startRuntime(context.services)).store;
}

export function signInAs({server, store}, user) {
    server.routes['POST /auth/verify'] = buildSession(user);
    return store.dispatch(verifySignIn({host: user.envHost, email: user.email, code: '123456'}));
}

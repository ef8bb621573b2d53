import {waitFor} from '@testing-library/react-native';

import {deleteDraft, saveDraft, submitDraft} from '@actions/local/drafts';
import {enqueueOutboxItem} from '@actions/local/outbox';
import {flushOutbox} from '@actions/remote/outbox';
import {signOut} from '@actions/remote/session';
import {selectDrafts} from '@selectors/drafts';
import {selectOutboxItems} from '@selectors/outbox';
import {selectCurrentUser} from '@selectors/session';
import {buildUser} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {
    APPROVE_ROUTE,
    buildCommentItem,
    buildTaskAction,
    createScanItem,
    killApp,
    restartApp,
    signInAs,
} from '@test/offline';
import {createTestRuntime, startRuntime} from '@test/runtime';

jest.mock('@utils/logger');

const OTHER_USER = buildUser({id: 'user-2', email: 'taras@example.test'});

async function createOfflineRuntime(routes) {
    const context = await createTestRuntime({routes});
    context.services.setOnline(false);
    return context;
}

describe('drafts', () => {
    async function createFailedScan() {
        const routes = {'POST /documents/scan': new ErrorReply(422, 'metadata_invalid')};
        const context = await createTestRuntime({routes});
        const scan = await createScanItem(context.services, ['first', 'second']);
        const {data: item} = await context.store.dispatch(enqueueOutboxItem(scan));
        await context.store.dispatch(flushOutbox());
        await context.store.dispatch(saveDraft('edit', {files: item.files}, item.id));
        return {...context, item};
    }

    it('should restore a draft after a kill', async () => {
        const context = await createTestRuntime();
        await context.store.dispatch(saveDraft('comment', {body: 'Half a sent'}));

        const store = await restartApp(context);

        expect(selectDrafts(store.getState())).toMatchObject([{value: {body: 'Half a sent'}}]);
    });

    it('should drop a draft whose item was written just before a kill', async () => {
        const context = await createOfflineRuntime();
        await context.store.dispatch(saveDraft('comment', {body: 'Agreed'}));
        jest.spyOn(context.services.storage, 'removeItem').mockRejectedValueOnce(new Error('killed'));
        await context.store.dispatch(submitDraft('comment', buildCommentItem('Agreed')));

        const state = (await restartApp(context)).getState();

        expect([...selectDrafts(state), ...selectOutboxItems(state)]).toMatchObject([{kind: 'comment'}]);
    });

    it('should keep the draft when the device is too full for its item', async () => {
        const {services, store} = await createOfflineRuntime();
        await store.dispatch(saveDraft('comment', {body: 'Agreed'}));
        const {setItem} = services.storage;
        services.storage.setItem = (key, value) => (
            key.includes('/outbox/') ? Promise.reject(new Error('database or disk is full')) : setItem(key, value)
        );

        const result = await store.dispatch(submitDraft('comment', buildCommentItem('Agreed')));

        expect(result.error).toEqual({code: 'storage_failed'});
        expect(selectDrafts(store.getState())).toHaveLength(1);
    });

    it('should replace an edited item under its id', async () => {
        const {store, item} = await createFailedScan();

        await store.dispatch(submitDraft('edit', {...item, title: 'Corrected'}, item.id));

        expect(selectOutboxItems(store.getState())).toMatchObject([{id: item.id, title: 'Corrected'}]);
    });

    it('should delete the files that an edit removed', async () => {
        const {services, store, item} = await createFailedScan();

        await store.dispatch(submitDraft('edit', {...item, files: item.files.slice(1)}, item.id));

        expect(await services.files.listDirectory('outbox')).toEqual(['second.jpg']);
    });

    it('should keep the files of an item whose edit is cancelled', async () => {
        const {services, store} = await createFailedScan();

        await store.dispatch(deleteDraft('edit'));

        expect(await services.files.listDirectory('outbox')).toEqual(['first.jpg', 'second.jpg']);
    });
});

describe('starting the app', () => {
    async function createOrphanedFile() {
        const context = await createOfflineRuntime();
        const {services, store} = context;
        await store.dispatch(enqueueOutboxItem(await createScanItem(services, ['queued'])));
        await store.dispatch(saveDraft('scan', await createScanItem(services, ['unfinished'])));
        await createScanItem(services, ['orphaned']);
        return context;
    }

    it('should delete only the files that no user refers to', async () => {
        const context = await createOrphanedFile();
        await context.store.dispatch(signOut());

        await restartApp(context);

        expect(await context.services.files.listDirectory('outbox')).toEqual(['queued.jpg', 'unfinished.jpg']);
    });

    it('should delete no file while a row is unreadable', async () => {
        const context = await createOrphanedFile();
        await context.services.storage.setItem('row/docs.example.test/user-2/outbox/item-1', 'unreadable');

        await restartApp(context);

        expect(await context.services.files.listDirectory('outbox')).toHaveLength(3);
    });

    it.each(['storage', 'secureStorage'])('should keep the stored state when reading %s fails', async (serviceName) => {
        const context = await createTestRuntime();
        await killApp(context);
        jest.spyOn(context.services[serviceName], 'getItem').mockRejectedValueOnce(new Error('the device is locked'));
        await expect(startRuntime(context.services)).rejects.toThrow('the device is locked');

        const {store} = await startRuntime(context.services);

        expect(selectCurrentUser(store.getState())).toEqual(buildUser());
    });

    it('should start signed out when the key does not decrypt the stored state', async () => {
        const context = await createTestRuntime();
        await killApp(context);
        jest.spyOn(context.services.cipher, 'decryptText').mockRejectedValue(new Error('authentication tag mismatch'));

        const {store} = await startRuntime(context.services);

        expect(selectCurrentUser(store.getState())).toBeUndefined();
    });
});

describe('ending a session', () => {
    async function expireSession() {
        const context = await createTestRuntime({
            routes: {
                [APPROVE_ROUTE]: new ErrorReply(401, 'unauthenticated'),
                'POST /auth/refresh': new ErrorReply(401, 'refresh_token_invalid'),
            },
        });
        await context.store.dispatch(saveDraft('comment', {body: 'Confidential'}));
        await context.store.dispatch(enqueueOutboxItem(buildTaskAction()));
        await waitFor(() => expect(selectCurrentUser(context.store.getState())).toBeUndefined());
        const approveTask = jest.fn(() => ({documentId: 'document-1', version: 2}));
        context.server.routes[APPROVE_ROUTE] = approveTask;
        return {...context, approveTask};
    }

    it('should remember the account after a refused refresh', async () => {
        const {store} = await expireSession();

        const {lastAccount} = store.getState().session;
        expect(lastAccount).toMatchObject({host: 'docs.example.test', email: 'olena@example.test'});
    });

    it('should send the kept outbox when its owner signs in again', async () => {
        const context = await expireSession();

        await signInAs(context, buildUser());

        await waitFor(() => expect(context.approveTask).toHaveBeenCalledTimes(1));
    });

    it('should show another user no item or draft', async () => {
        const context = await expireSession();

        await signInAs(context, OTHER_USER);

        const state = context.store.getState();
        expect([...selectOutboxItems(state), ...selectDrafts(state)]).toEqual([]);
    });

    it('should send no item in the session of another user', async () => {
        const context = await expireSession();

        await signInAs(context, OTHER_USER);
        await context.store.dispatch(flushOutbox());

        expect(context.approveTask).not.toHaveBeenCalled();
    });

    it('should leave no readable text in storage', async () => {
        const {services} = await expireSession();

        expect([...services.storage.values.values()].join()).not.toMatch(/Confidential|document-1|olena/);
    });
});

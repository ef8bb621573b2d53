import {waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem} from '@actions/local/outbox';
import {signOut} from '@actions/remote/session';
import {api} from '@client/rest/api';
import '@client/rest/filters';
import {buildDocumentDetail, buildNotification, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {createTestRuntime, startRuntime} from '@test/runtime';

async function createBackgroundRuntime(notifications) {
    const context = await createTestRuntime({
        routes: {'GET /notifications': buildPage(notifications), 'GET /notifications/unread-count': {unreadCount: 3}},
    });
    context.services.setForeground(false);
    return {...context, centre: context.services.notifications.state};
}

function waitForPresentationRecord(services, {id}) {
    return waitFor(async () => expect((await services.storage.getAllKeys()).join()).toContain(id));
}

describe('live updates', () => {
    it.each([
        ['getInbox', 'inbox_changed', 'GET /tasks'],
        ['getInbox', 'connected', 'GET /tasks'],
        ['getDocument', 'document_changed', 'GET /documents/:id'],
        ['getDocument', 'connected', 'GET /documents/:id'],
        ['getDocument', 'access_changed', 'GET /documents/:id'],
        ['getFolders', 'access_changed', 'GET /folders'],
        ['getFilters', 'document_changed', 'GET /filters'],
    ])('should refetch %s after %s', async (endpointName, type, routeKey) => {
        const document = buildDocumentDetail();
        const routes = {[routeKey]: buildPage(), 'GET /documents/:id': document};
        const {server, services, store} = await createTestRuntime({routes});
        await store.dispatch(api.endpoints[endpointName].initiate(document.id));
        const requestCount = server.getRequests(routeKey).length;

        services.pushGateway.emitMessage({type, documentId: document.id});

        await waitFor(() => expect(server.getRequests(routeKey).length).toBeGreaterThan(requestCount));
    });
});

describe('system notifications', () => {
    it('should show only the text of each unread notification', async () => {
        const unread = buildNotification();
        const {runtime, centre} = await createBackgroundRuntime([unread, buildNotification({read: true})]);

        await runtime.runBackgroundSync();

        const url = `paraph://documents/${unread.documentId}?notificationId=${unread.id}`;
        expect(centre.displayed).toEqual([{id: unread.id, text: 'New task: DOC-2025-00412 · Legal review', url}]);
    });

    it('should not show a notification again after a restart', async () => {
        const {runtime, services, centre} = await createBackgroundRuntime([buildNotification()]);
        await runtime.runBackgroundSync();
        runtime.stop();

        await (await startRuntime(services)).runBackgroundSync();

        expect(centre.displayed).toHaveLength(1);
    });

    it.each(['notification_created', 'connected'])('should not show what the open app got with %s', async (type) => {
        const notification = buildNotification();
        const {runtime, services, centre} = await createBackgroundRuntime([notification]);
        services.setForeground(true);
        services.pushGateway.emitMessage({type, notification});
        await waitForPresentationRecord(services, notification);
        services.setForeground(false);

        await runtime.runBackgroundSync();

        expect(centre.displayed).toEqual([]);
    });

    it('should put the unread count on the app icon', async () => {
        const {runtime, centre} = await createBackgroundRuntime([]);

        await runtime.runBackgroundSync();

        expect(centre.badgeCount).toBe(3);
    });

    it('should clear the notification centre at sign-out', async () => {
        const {runtime, store, centre} = await createBackgroundRuntime([buildNotification()]);
        await runtime.runBackgroundSync();

        await store.dispatch(signOut());

        await waitFor(() => expect(centre).toMatchObject({displayed: [], badgeCount: 0}));
    });

    it('should report a failed outbox item without its content', async () => {
        const {server, store, centre} = await createBackgroundRuntime([]);
        server.routes['POST /documents/:id/tasks/:taskId/approve'] = new ErrorReply(409, 'version_conflict');
        const payload = {action: 'approve', documentId: 'document-1', taskId: 'task-1', version: 1};

        await store.dispatch(enqueueOutboxItem({kind: 'taskAction', title: 'Salary review', files: [], payload}));

        const text = 'An item was not sent. Open the outbox to retry or edit it.';
        await waitFor(() => expect(centre.displayed).toMatchObject([{text, url: 'paraph://outbox'}]));
    });
});

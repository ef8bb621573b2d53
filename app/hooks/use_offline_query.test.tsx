import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {cacheDocument} from '@actions/local/document_cache';
import {enqueueOutboxItem} from '@actions/local/outbox';
import {flushOutbox} from '@actions/remote/outbox';
import {invalidateDocument} from '@client/rest/documents';
import {tasksApi} from '@client/rest/tasks';
import {QueryView} from '@components/query_view';
import {buildDocumentDetail, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {APPROVE_ROUTE, buildTaskAction, createDeferredRoute, killApp} from '@test/offline';
import {renderWithProviders} from '@test/render';
import {createTestRuntime} from '@test/runtime';

import {useDocument} from './use_document';
import {useInbox} from './use_inbox';

const DOCUMENT = buildDocumentDetail({id: 'document-1'});

function TaskCount() {
    return <QueryView query={useInbox()}>{(tasks) => <Text>{`Tasks: ${tasks.length}`}</Text>}</QueryView>;
}

function DocumentTitle() {
    return <QueryView query={useDocument(DOCUMENT.id)}>{({title}) => <Text>{title}</Text>}</QueryView>;
}

async function createRuntimeWithStoredData() {
    const routes = {'GET /tasks': buildPage([DOCUMENT.currentUserTask]), [APPROVE_ROUTE]: {version: 2}};
    const context = await createTestRuntime({routes});
    await context.store.dispatch(tasksApi.endpoints.getInbox.initiate());
    await context.store.dispatch(cacheDocument(DOCUMENT, {openedAt: 1}));
    return context;
}

async function renderAfterRestart(Screen, context, routes) {
    await killApp(context);
    const {storage, secureStorage} = context.services;
    return renderWithProviders(Screen, {user: null, routes, services: {storage, secureStorage}});
}

describe('useInbox', () => {
    it('should show the stored Inbox, marked as saved data, before any response arrives', async () => {
        const route = createDeferredRoute();

        await renderAfterRestart(TaskCount, await createRuntimeWithStoredData(), {'GET /tasks': route.handleRequest});

        expect(screen.getByText('Tasks: 1')).toBeVisible();
        expect(await screen.findByText('Refreshing… Showing saved data.')).toBeVisible();
        await act(async () => route.fail());
    });

    it('should hide a stored task that was decided before the restart', async () => {
        const context = await createRuntimeWithStoredData();
        context.server.routes['GET /tasks'] = new ErrorReply(500, 'internal_error');
        await context.store.dispatch(enqueueOutboxItem(buildTaskAction({taskId: DOCUMENT.currentUserTask.id})));
        await context.store.dispatch(flushOutbox());

        await renderAfterRestart(TaskCount, context);

        expect(await screen.findByText('Tasks: 0')).toBeVisible();
    });
});

describe('useDocument', () => {
    it('should show the stored copy, marked as saved data, when the server is unreachable', async () => {
        await renderAfterRestart(DocumentTitle, await createRuntimeWithStoredData());

        expect(await screen.findByText(DOCUMENT.title)).toBeVisible();
        expect(await screen.findByText('Could not refresh. Showing saved data.')).toBeVisible();
    });

    it('should keep a forbidden document hidden when a later request fails', async () => {
        const {server, store} = await renderWithProviders(DocumentTitle, {routes: {'GET /documents/:id': DOCUMENT}});
        await screen.findByText(DOCUMENT.title);

        for (const [status, code] of [[403, 'document_read_forbidden'], [500, 'internal_error']]) {
            server.routes['GET /documents/:id'] = new ErrorReply(status, code, {documentId: DOCUMENT.id});
            await act(async () => store.dispatch(invalidateDocument(DOCUMENT.id)));
            await screen.findByText('You do not have access to this document.');
        }

        expect(screen.queryByText(DOCUMENT.title)).toBeNull();
    });
});

import {enqueueOutboxItem} from '@actions/local/outbox';
import {signOut} from '@actions/remote/session';
import {documentsApi} from '@client/rest/documents';
import {tasksApi} from '@client/rest/tasks';
import {MAX_DOCUMENT_ROW_BYTES, MIN_FREE_BYTES, PREFETCHED_FILES_BUDGET_BYTES} from '@constants/cache_limits';
import {selectCacheEntries, selectIsDocumentHidden, selectRecentDocuments} from '@selectors/document_cache';
import {buildDocumentDetail, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {APPROVE_ROUTE, buildTaskAction, createDeferredRoute, restartApp} from '@test/offline';
import {createTestRuntime} from '@test/runtime';

const VIEW_ROUTE = 'GET /documents/:id';
const PREFETCH_ROUTE = 'GET /offline/documents/:id';
const REVALIDATE_ROUTE = 'POST /offline/revalidate';
const FILE = {id: 'file-1', previewKind: 'pdf', byteCount: 1000, pageCount: 1};
const DOCUMENT = buildDocumentDetail({id: 'document-1', commentCount: 0, files: [FILE]});
const OVERSIZED_DOCUMENT = {...DOCUMENT, title: 'a'.repeat(MAX_DOCUMENT_ROW_BYTES)};
const REFETCH = {subscribe: false, forceRefetch: true};

const waitForSync = () => jest.advanceTimersByTimeAsync(10);

async function createCache() {
    const context = await createTestRuntime({routes: {'GET /documents/:id/files/:fileId/preview': 'PDF'}});
    const {server, services, store} = context;
    return {
        ...context,
        getCachedIds: () => selectCacheEntries(store.getState()).map((entry) => entry.id),
        listRowKeys: () => [...services.storage.values.keys()].filter((key) => key.includes('/document/')),
        listFileIds: () => services.files.listDirectory(`cache/${DOCUMENT.id}`),
        async openDocument(reply, documentId = reply.id) {
            server.routes[VIEW_ROUTE] = reply;
            store.dispatch(documentsApi.endpoints.getDocument.initiate(documentId, REFETCH));
            await waitForSync();
        },
        async loadInbox(documents) {
            server.routes['GET /tasks'] = buildPage(documents.map((document) => document.currentUserTask));
            server.routes[PREFETCH_ROUTE] = ({path}) => documents.find((document) => path.endsWith(document.id));
            store.dispatch(tasksApi.endpoints.getInbox.initiate(undefined, REFETCH));
            await waitForSync();
        },
        async reconnectWith(revisions) {
            server.routes[REVALIDATE_ROUTE] = {items: revisions};
            services.setOnline(false);
            services.setOnline(true);
            await waitForSync();
        },
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('opened documents', () => {
    it('should keep an opened document after a restart', async () => {
        const cache = await createCache();
        await cache.openDocument(DOCUMENT);

        const store = await restartApp(cache);
        await waitForSync();

        expect(selectRecentDocuments(store.getState())).toEqual([DOCUMENT]);
    });

    it('should download the files of an opened document', async () => {
        const {openDocument, listFileIds} = await createCache();

        await openDocument(DOCUMENT);

        expect(await listFileIds()).toEqual([FILE.id]);
    });

    it('should keep the viewed files of a document that is too large to store', async () => {
        const {services, openDocument, listFileIds} = await createCache();
        await waitForSync();
        await services.files.importFile('file:///preview.pdf', `cache/${DOCUMENT.id}/${FILE.id}/preview`);

        await openDocument(OVERSIZED_DOCUMENT);

        expect(await listFileIds()).toEqual([FILE.id]);
    });

    it('should show a document that is too large to store once access returns', async () => {
        const {store, openDocument} = await createCache();
        await openDocument(new ErrorReply(403, 'document_read_forbidden', {documentId: DOCUMENT.id}), DOCUMENT.id);

        await openDocument(OVERSIZED_DOCUMENT);

        expect(selectIsDocumentHidden(store.getState(), DOCUMENT.id)).toBe(false);
    });

    it('should keep only the last 50', async () => {
        const {openDocument, getCachedIds, listRowKeys} = await createCache();
        const documents = Array.from({length: 51}, () => buildDocumentDetail());

        for (const document of documents) {
            await openDocument(document);
        }

        expect(getCachedIds()).toEqual(documents.slice(1).reverse().map((document) => document.id));
        expect(listRowKeys()).toHaveLength(50);
    });

    it.each([[0.9, 2], [1.1, 0]])('should store of three documents at %d of the row limit %i', async (share, count) => {
        const {openDocument, listRowKeys} = await createCache();

        for (const id of ['a', 'b', 'c']) {
            await openDocument({...DOCUMENT, id, title: 'x'.repeat(MAX_DOCUMENT_ROW_BYTES * share)});
        }

        expect(listRowKeys()).toHaveLength(count);
    });
});

describe('prefetching', () => {
    it('should store the document of an open task without requesting a view', async () => {
        const {server, loadInbox, getCachedIds} = await createCache();
        server.routes[VIEW_ROUTE] = DOCUMENT;

        await loadInbox([DOCUMENT]);

        expect(getCachedIds()).toEqual([DOCUMENT.id]);
        expect(server.getRequests(VIEW_ROUTE)).toEqual([]);
    });

    it('should leave a prefetched document out of Recent', async () => {
        const {store, loadInbox} = await createCache();

        await loadInbox([DOCUMENT]);

        expect(selectRecentDocuments(store.getState())).toEqual([]);
    });

    it('should evict a prefetched document when its task closes', async () => {
        const {loadInbox, listRowKeys} = await createCache();
        await loadInbox([DOCUMENT]);

        await loadInbox([]);

        expect(listRowKeys()).toEqual([]);
    });

    it('should skip a file that exceeds the budget', async () => {
        const {loadInbox, listFileIds} = await createCache();
        const largeFile = {...FILE, id: 'large', byteCount: PREFETCHED_FILES_BUDGET_BYTES + 1};

        await loadInbox([{...DOCUMENT, files: [largeFile, FILE]}]);

        expect(await listFileIds()).toEqual([FILE.id]);
    });

    it('should download no file when the device is nearly full', async () => {
        const {services, loadInbox, listFileIds} = await createCache();
        services.files.getFreeByteCount = async () => MIN_FREE_BYTES;

        await loadInbox([DOCUMENT]);

        expect(await listFileIds()).toEqual([]);
    });
});

describe('revalidation', () => {
    it.each([
        [{}, 0],
        [{version: 2}, 1],
        [{commentCount: 1}, 1],
    ])('should answer the change %j with %i requests', async (change, expectedCount) => {
        const {server, openDocument, reconnectWith} = await createCache();
        await openDocument(DOCUMENT);
        server.routes[PREFETCH_ROUTE] = {...DOCUMENT, ...change};

        await reconnectWith([{...DOCUMENT, ...change}]);

        expect(server.getRequests(PREFETCH_ROUTE)).toHaveLength(expectedCount);
    });

    it('should report a view that happened offline', async () => {
        const {server, loadInbox, openDocument, reconnectWith} = await createCache();
        await loadInbox([DOCUMENT]);
        await openDocument(() => Promise.reject(new Error('offline')), DOCUMENT.id);
        server.routes[VIEW_ROUTE] = jest.fn(() => DOCUMENT);

        await reconnectWith([DOCUMENT]);
        await reconnectWith([DOCUMENT]);

        expect(server.routes[VIEW_ROUTE]).toHaveBeenCalledTimes(1);
    });
});

describe('eviction', () => {
    const FORBIDDEN = new ErrorReply(403, 'document_read_forbidden', {documentId: DOCUMENT.id});

    it.each([
        ['a document_read_forbidden response', (cache) => cache.openDocument(FORBIDDEN, DOCUMENT.id)],
        ['a revalidation that omits it', (cache) => cache.reconnectWith([])],
        ['sign-out', (cache) => cache.store.dispatch(signOut())],
    ])('should delete a document with its files after %s', async (_cause, causeEviction) => {
        const cache = await createCache();
        await cache.openDocument(DOCUMENT);

        await causeEviction(cache);

        expect([...cache.getCachedIds(), ...cache.listRowKeys(), ...await cache.listFileIds()]).toEqual([]);
    });

    it('should keep a document after a refused write', async () => {
        const {server, store, openDocument, getCachedIds} = await createCache();
        await openDocument(DOCUMENT);
        server.routes[APPROVE_ROUTE] = new ErrorReply(403, 'task_not_assigned', {documentId: DOCUMENT.id});

        await store.dispatch(enqueueOutboxItem(buildTaskAction()));
        await waitForSync();

        expect(getCachedIds()).toEqual([DOCUMENT.id]);
    });

    it('should drop a response that arrives after sign-out', async () => {
        const {server, store} = await createCache();
        const route = createDeferredRoute();
        server.routes['GET /tasks'] = route.handleRequest;
        store.dispatch(tasksApi.endpoints.getInbox.initiate());
        await waitForSync();
        await store.dispatch(signOut());

        route.respond(buildPage([DOCUMENT.currentUserTask]));
        await waitForSync();

        expect(store.getState().offline).toEqual({});
    });

    it('should clear the cache to make room for an outbox item', async () => {
        const {services, store, openDocument, listRowKeys} = await createCache();
        await openDocument(DOCUMENT);
        const {setItem} = services.storage;
        services.storage.setItem = (key, value) => (
            listRowKeys().length > 0 ? Promise.reject(new Error('database or disk is full')) : setItem(key, value)
        );

        const result = await store.dispatch(enqueueOutboxItem(buildTaskAction()));

        expect(result.error).toBeUndefined();
    });
});

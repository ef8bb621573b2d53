import {discardOutboxItem, enqueueOutboxItem, retryOutboxItem} from '@actions/local/outbox';
import {isEditableItem, selectDecidedTaskIds, selectOutboxItems} from '@selectors/outbox';
import {buildSession} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {
    APPROVE_ROUTE,
    buildCommentItem,
    buildFileReplacement,
    buildTaskAction,
    createDeferredRoute,
    createScanItem,
    killApp,
    restartApp,
} from '@test/offline';
import {createTestRuntime, startRuntime} from '@test/runtime';

const SUPPLEMENT_ROUTE = 'POST /documents/:id/tasks/:taskId/supplement';
const SCAN_ROUTE = 'POST /documents/scan';
const FILE_ROUTE = 'POST /documents/:id/file';
const SUPPLEMENT = buildTaskAction({action: 'supplement', metadata: {amount: 1}});
const WRITE_RESULT = {documentId: 'document-1', version: 2};
const SERVER_ERROR = new ErrorReply(500, 'internal_error');
const CONFLICT = new ErrorReply(409, 'version_conflict');
const HOUR_MS = 3_600_000;

async function createOutbox(routes) {
    const context = await createTestRuntime({routes});
    return {
        ...context,
        getItems: () => selectOutboxItems(context.store.getState()),
        getStates: () => selectOutboxItems(context.store.getState()).map((item) => item.state),
        async enqueueItems(...items) {
            await Promise.all(items.map((item) => context.store.dispatch(enqueueOutboxItem(item))));
            await jest.advanceTimersByTimeAsync(0);
        },
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('outbox retries', () => {
    it.each([[SERVER_ERROR, 6], [CONFLICT, 1]])('should fail an item on %j after %i attempts', async (reply, count) => {
        const {server, enqueueItems, getStates} = await createOutbox({[APPROVE_ROUTE]: reply});

        await enqueueItems(buildTaskAction());
        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(server.getRequests(APPROVE_ROUTE)).toHaveLength(count);
        expect(getStates()).toEqual(['failed']);
    });

    it.each([[SERVER_ERROR, false], [CONFLICT, true]])('should allow an edit after %j: %s', async (reply, expected) => {
        const {enqueueItems, getItems} = await createOutbox({[APPROVE_ROUTE]: reply});

        await enqueueItems(buildTaskAction());
        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(isEditableItem(getItems()[0])).toBe(expected);
    });

    it('should make no attempt while offline', async () => {
        const {server, services, enqueueItems} = await createOutbox({[APPROVE_ROUTE]: WRITE_RESULT});
        services.setOnline(false);

        await enqueueItems(buildTaskAction());
        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(server.getRequests(APPROVE_ROUTE)).toEqual([]);
    });

    it('should not count an attempt during which the connection dropped', async () => {
        const route = createDeferredRoute();
        const {services, enqueueItems, getItems} = await createOutbox({[APPROVE_ROUTE]: route.handleRequest});
        await enqueueItems(buildTaskAction());

        services.setOnline(false);
        route.fail();
        await jest.advanceTimersByTimeAsync(0);

        expect(getItems()).toMatchObject([{state: 'pending', attempts: 0}]);
    });

    it('should not count a 401 response', async () => {
        const routes = {[APPROVE_ROUTE]: new ErrorReply(401, 'unauthenticated'), 'POST /auth/refresh': buildSession()};
        const {enqueueItems, getItems} = await createOutbox(routes);

        await enqueueItems(buildTaskAction());

        expect(getItems()).toMatchObject([{state: 'pending', attempts: 0, error: {status: 401}}]);
    });

    it('should make an uncounted attempt when the app returns to the foreground', async () => {
        const {server, services, enqueueItems, getItems} = await createOutbox({[APPROVE_ROUTE]: SERVER_ERROR});
        await enqueueItems(buildTaskAction());

        services.setForeground(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(server.getRequests(APPROVE_ROUTE)).toHaveLength(2);
        expect(getItems()).toMatchObject([{attempts: 1}]);
    });

    it('should repeat the same version and key on Retry', async () => {
        const {server, store, enqueueItems, getItems} = await createOutbox({[APPROVE_ROUTE]: CONFLICT});
        await enqueueItems(buildTaskAction());

        await store.dispatch(retryOutboxItem(getItems()[0]));
        await jest.advanceTimersByTimeAsync(0);

        const expected = {body: {version: 1}, headers: {'idempotency-key': getItems()[0].id}};
        expect(server.getRequests(APPROVE_ROUTE)).toMatchObject([expected, expected]);
    });

    it.each([[413, 'failed'], [502, 'pending']])('should treat a %i from a proxy as %s', async (status, state) => {
        const {services, enqueueItems, getStates} = await createOutbox();
        services.uploadMultipart = async () => ({status, bodyText: '<html></html>'});

        await enqueueItems(await createScanItem(services));

        expect(getStates()).toEqual([state]);
    });

    it.each([[15_000, undefined], [25_000, 'request_timeout']])(
        'should give an upload with progress every %i ms the error %s',
        async (intervalMs, expectedCode) => {
            const uploadSlowly = ({signal, onProgress}) => new Promise((_resolve, reject) => {
                setInterval(() => onProgress(0.5), intervalMs);
                signal.addEventListener('abort', reject);
            });
            const {services, enqueueItems, getItems} = await createOutbox({[SCAN_ROUTE]: uploadSlowly});

            await enqueueItems(await createScanItem(services));
            await jest.advanceTimersByTimeAsync(60_000);

            expect(getItems()[0].error?.code).toBe(expectedCode);
        },
    );
});

describe('outbox order', () => {
    it('should give concurrent items increasing sequence numbers', async () => {
        const {enqueueItems, getItems} = await createOutbox();

        await enqueueItems(buildCommentItem('First'), buildCommentItem('Second'));

        expect(getItems().map((item) => item.sequenceNumber)).toEqual([1, 2]);
    });

    it('should delay only the later items of the same document', async () => {
        const {enqueueItems, getStates} = await createOutbox({'POST /comments': createDeferredRoute().handleRequest});

        await enqueueItems(buildCommentItem('A'), buildCommentItem('B'), buildCommentItem('C', 'document-2'));

        expect(getStates()).toEqual(['sending', 'pending', 'sending']);
    });

    it('should let only a comment pass a failed task action', async () => {
        const routes = {[SUPPLEMENT_ROUTE]: CONFLICT, 'POST /comments': createDeferredRoute().handleRequest};
        const {enqueueItems, getStates} = await createOutbox(routes);

        await enqueueItems(SUPPLEMENT, buildTaskAction(), buildCommentItem());

        expect(getStates()).toEqual(['failed', 'pending', 'sending']);
    });

    it('should not approve the old file after its replacement failed', async () => {
        const {enqueueItems, getStates} = await createOutbox({[FILE_ROUTE]: CONFLICT, [APPROVE_ROUTE]: WRITE_RESULT});

        await enqueueItems(buildFileReplacement(), buildTaskAction());

        expect(getStates()).toEqual(['failed', 'pending']);
    });

    it('should run two uploads at a time without delaying a decision', async () => {
        const {handleRequest} = createDeferredRoute();
        const outbox = await createOutbox({[SCAN_ROUTE]: handleRequest, [APPROVE_ROUTE]: handleRequest});
        const scan = await createScanItem(outbox.services);

        await outbox.enqueueItems(scan, scan, scan, buildTaskAction());

        expect(outbox.getStates()).toEqual(['sending', 'sending', 'pending', 'sending']);
    });
});

describe('outbox versions', () => {
    const routes = {[SUPPLEMENT_ROUTE]: WRITE_RESULT, [APPROVE_ROUTE]: {...WRITE_RESULT, version: 3}};

    it('should send a queued action with the version that the earlier action returned', async () => {
        const {server, enqueueItems} = await createOutbox(routes);

        await enqueueItems(SUPPLEMENT, buildTaskAction());

        expect(server.getRequests(APPROVE_ROUTE)).toMatchObject([{body: {version: 2}}]);
    });

    it('should send a decision with the version that a file replacement returned', async () => {
        const {server, enqueueItems} = await createOutbox({...routes, [FILE_ROUTE]: WRITE_RESULT});

        await enqueueItems(buildFileReplacement(), buildTaskAction());

        expect(server.getRequests(APPROVE_ROUTE)).toMatchObject([{body: {version: 2}}]);
    });

    it('should send a file replacement with the version that a supplement returned', async () => {
        const {server, enqueueItems} = await createOutbox({...routes, [FILE_ROUTE]: WRITE_RESULT});

        await enqueueItems(SUPPLEMENT, buildFileReplacement());

        expect(server.getRequests(FILE_ROUTE)).toMatchObject([{fields: {version: '2'}}]);
    });

    it('should apply an own write from before a restart to an action on the stored version', async () => {
        const outbox = await createOutbox(routes);
        await outbox.enqueueItems(SUPPLEMENT);
        const store = await restartApp(outbox);

        await store.dispatch(enqueueOutboxItem(buildTaskAction({version: 1})));
        await jest.advanceTimersByTimeAsync(0);

        expect(outbox.server.getRequests(APPROVE_ROUTE)).toMatchObject([{body: {version: 2}}]);
    });

    it.each([[buildTaskAction(), ['task-1']], [SUPPLEMENT, []]])(
        'should remember after a restart which tasks were decided (case %#)',
        async (item, expectedTaskIds) => {
            const outbox = await createOutbox(routes);
            await outbox.enqueueItems(item);

            const store = await restartApp(outbox);

            expect(selectDecidedTaskIds(store.getState())).toEqual(expectedTaskIds);
        },
    );
});

describe('outbox storage', () => {
    it('should finish the background sync only when the stored items are sent', async () => {
        const outbox = await createOutbox({[SUPPLEMENT_ROUTE]: WRITE_RESULT, [APPROVE_ROUTE]: WRITE_RESULT});
        outbox.services.setOnline(false);
        await outbox.enqueueItems(SUPPLEMENT, buildTaskAction());
        await killApp(outbox);
        outbox.services.setOnline(true);
        const runtime = await startRuntime(outbox.services);

        const remainingItems = runtime.runBackgroundSync().then(() => selectOutboxItems(runtime.store.getState()));
        await jest.advanceTimersByTimeAsync(1000);

        expect(await remainingItems).toEqual([]);
        expect(outbox.server.getRequests(APPROVE_ROUTE)).toHaveLength(1);
    });

    it('should delete the files of a sent item', async () => {
        const {services, enqueueItems} = await createOutbox({[SCAN_ROUTE]: WRITE_RESULT});

        await enqueueItems(await createScanItem(services));

        expect(await services.files.listDirectory('outbox')).toEqual([]);
    });

    it('should hold back an approval whose preceding supplement is discarded', async () => {
        const routes = {[SUPPLEMENT_ROUTE]: new ErrorReply(422, 'metadata_invalid'), [APPROVE_ROUTE]: WRITE_RESULT};
        const {server, store, enqueueItems, getItems} = await createOutbox(routes);
        await enqueueItems(SUPPLEMENT, buildTaskAction());

        await store.dispatch(discardOutboxItem(getItems()[0]));
        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(server.getRequests(APPROVE_ROUTE)).toEqual([]);
        expect(getItems()).toMatchObject([{state: 'failed', error: {code: 'preceding_item_discarded'}}]);
    });

    it('should not discard an item that is being sent', async () => {
        const outbox = await createOutbox({[APPROVE_ROUTE]: createDeferredRoute().handleRequest});
        await outbox.enqueueItems(buildTaskAction());

        await outbox.store.dispatch(discardOutboxItem(outbox.getItems()[0]));

        expect(outbox.getStates()).toEqual(['sending']);
    });
});

import {waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem} from '@actions/local/outbox';
import {selectOutboxItems} from '@selectors/outbox';
import {ErrorReply} from '@test/fake_server';
import {createTestRuntime, startRuntime} from '@test/runtime';

const APPROVE_ROUTE = 'POST /documents/:id/tasks/:taskId/approve';
const APPROVAL = {
    kind: 'taskAction',
    title: 'Contract',
    files: [],
    payload: {action: 'approve', documentId: 'document-1', taskId: 'task-1', version: 1},
};
const HOUR_MS = 3_600_000;

describe('the outbox manager', () => {
    afterEach(() => jest.useRealTimers());

    it('should send an item that was queued offline before a restart', async () => {
        const routes = {[APPROVE_ROUTE]: {documentId: 'document-1', version: 2}};
        const {server, services, runtime, store} = await createTestRuntime({routes});
        services.setOnline(false);
        const {data: item} = await store.dispatch(enqueueOutboxItem(APPROVAL));
        await waitFor(() => expect(services.storage.values.has('persist:paraph')).toBe(true));
        runtime.stop();

        await startRuntime(services);
        services.setOnline(true);

        await waitFor(() => {
            expect(server.getRequests(APPROVE_ROUTE)).toMatchObject([{headers: {'idempotency-key': item.id}}]);
        });
    });

    it.each([
        [500, 'internal_error', 6],
        [409, 'version_conflict', 1],
    ])('should fail an item on %i %s after %i attempts', async (status, code, attempts) => {
        const {server, store} = await createTestRuntime({routes: {[APPROVE_ROUTE]: new ErrorReply(status, code)}});
        jest.useFakeTimers();

        await store.dispatch(enqueueOutboxItem(APPROVAL));
        await jest.advanceTimersByTimeAsync(HOUR_MS);

        expect(server.getRequests(APPROVE_ROUTE)).toHaveLength(attempts);
        expect(selectOutboxItems(store.getState())).toMatchObject([{state: 'failed', error: {code}}]);
    });
});

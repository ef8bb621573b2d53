import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem} from '@actions/local/outbox';
import {ErrorReply} from '@test/fake_server';
import {APPROVE_ROUTE, buildCommentItem, buildTaskAction, createDeferredRoute, createScanItem} from '@test/offline';
import {renderWithProviders} from '@test/render';

import {OutboxScreen} from './outbox';

const SCAN_ROUTE = 'POST /documents/scan';
const WRITE_RESULT = {documentId: 'document-1', version: 1};
const REFUSING_ROUTES = {
    [SCAN_ROUTE]: new ErrorReply(422, 'metadata_invalid'),
    [APPROVE_ROUTE]: new ErrorReply(409, 'version_conflict'),
    'POST /comments': new ErrorReply(422, 'validation_failed'),
};

async function openFailedItem(createItem) {
    const context = await renderWithProviders(OutboxScreen, {routes: REFUSING_ROUTES});
    const newItem = await createItem(context.services);
    const {data: item} = await act(() => context.store.dispatch(enqueueOutboxItem(newItem)));
    fireEvent.press(await screen.findByText('Not sent'));
    await screen.findByTestId('outbox_item.sheet');
    return {...context, item};
}

describe('OutboxScreen', () => {
    it('should show the empty state', async () => {
        await renderWithProviders(OutboxScreen);

        expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    });

    it('should say why an item waits', async () => {
        const {services, store} = await renderWithProviders(OutboxScreen);
        act(() => services.setOnline(false));

        await act(() => store.dispatch(enqueueOutboxItem(buildTaskAction())));

        expect(await screen.findByText('Will be sent when you are connected.')).toBeVisible();
    });

    it('should announce a restored connection', async () => {
        const {services} = await renderWithProviders(OutboxScreen);
        await act(async () => services.setOnline(false));

        await act(async () => services.setOnline(true));

        expect(screen.getByText('Connection restored.')).toBeVisible();
    });

    it('should show the progress of an upload', async () => {
        const route = createDeferredRoute();
        const routes = {[SCAN_ROUTE]: route.handleRequest};
        const {server, services, store} = await renderWithProviders(OutboxScreen, {routes});
        await act(async () => store.dispatch(enqueueOutboxItem(await createScanItem(services))));

        act(() => server.getRequests(SCAN_ROUTE)[0].onProgress(0.42));

        expect(await screen.findByText('42%')).toBeVisible();
        await act(async () => route.respond(WRITE_RESULT));
    });

    it('should send a failed item on Retry', async () => {
        const {server} = await openFailedItem(createScanItem);
        server.routes[SCAN_ROUTE] = WRITE_RESULT;

        fireEvent.press(screen.getByText('Retry'));

        expect(await screen.findByText('Everything is sent')).toBeVisible();
    });

    it('should offer no Retry for a decision on a changed document', async () => {
        await openFailedItem(() => buildTaskAction());

        expect(screen.queryByText('Retry')).toBeNull();
    });

    it('should delete the files of an item once Discard is confirmed', async () => {
        const {services} = await openFailedItem(createScanItem);

        fireEvent.press(screen.getByText('Discard'));
        fireEvent.press(await screen.findByTestId('confirm_sheet.confirm.button'));

        await waitFor(async () => expect(await services.files.listDirectory('outbox')).toEqual([]));
    });

    it('should open the scan form on Edit', async () => {
        const {item, onNavigate} = await openFailedItem(createScanItem);

        fireEvent.press(screen.getByText('Edit'));

        expect(onNavigate.mock.lastCall[0]).toMatchObject({name: 'Scan', params: {outboxItemId: item.id}});
    });

    it('should send the edited text of a comment', async () => {
        const {server} = await openFailedItem(() => buildCommentItem());

        fireEvent.press(screen.getByText('Edit'));
        fireEvent.changeText(await screen.findByTestId('outbox_item.text.input'), 'Check clause 5');
        fireEvent.press(screen.getByText('Send again'));

        await waitFor(() => expect(server.getRequests('POST /comments').at(-1).body.body).toBe('Check clause 5'));
    });
});

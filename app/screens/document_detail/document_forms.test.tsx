import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem} from '@actions/local/outbox';
import {endSession} from '@actions/local/session';
import {selectDraft} from '@selectors/drafts';
import {buildDocumentDetail, buildDocumentType, buildField, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {EditDocumentScreen} from './edit_document';
import {SupplementTaskScreen} from './supplement_task';

const DETAIL_ROUTE = 'GET /documents/:id';
const PATCH_ROUTE = 'PATCH /documents/:id';
const SUPPLEMENT_ROUTE = 'POST /documents/:id/tasks/:taskId/supplement';
const DATE_FIELD = buildField('signedOn', {label: 'Signed on', dataType: 'date', editableAfterApproval: true});

async function renderForm(Screen, {allowedActions = ['edit', 'edit_content'], params, routes, services} = {}) {
    const document = buildDocumentDetail({allowedActions, fields: [...buildDocumentType().fields, DATE_FIELD]});
    const writeResult = {documentId: document.id, version: 2};
    const context = await renderWithProviders(Screen, {
        params: {documentId: document.id, ...params},
        routes: {[DETAIL_ROUTE]: document, [PATCH_ROUTE]: writeResult, [SUPPLEMENT_ROUTE]: writeResult, ...routes},
        services,
    });
    await screen.findByLabelText('Signed on');
    return {...context, document};
}

/** Presses Save and returns the PATCH requests once the response has been handled. */
async function saveForm(server) {
    await fireEventAsync.press(screen.getByTestId('edit_document.save.button'));
    await waitFor(() => expect(screen.getByTestId('edit_document.save.button')).not.toBeBusy());
    return server.getRequests(PATCH_ROUTE);
}

async function saveAmountWithConflict() {
    const routes = {[PATCH_ROUTE]: new ErrorReply(409, 'version_conflict')};
    const {server, document} = await renderForm(EditDocumentScreen, {routes});
    server.routes[DETAIL_ROUTE] = {...document, version: 2, title: 'Renamed contract'};
    await fireEventAsync.changeText(screen.getByLabelText('Amount'), '7');
    await saveForm(server);
    await screen.findByDisplayValue('Renamed contract');
    return server;
}

describe.each([EditDocumentScreen, SupplementTaskScreen])('%p', (Screen) => {
    it('should offer a retry when the document fails to load', async () => {
        const routes = {[DETAIL_ROUTE]: new ErrorReply(500, 'internal_error')};

        await renderWithProviders(Screen, {params: {documentId: 'document-1'}, routes});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });
});

describe('EditDocumentScreen', () => {
    it('should send only the changed field', async () => {
        const {server} = await renderForm(EditDocumentScreen);

        await fireEventAsync.changeText(screen.getByLabelText('Amount'), '2 500,50');
        const [{body}] = await saveForm(server);

        expect(body).toEqual({version: 1, metadata: {amount: 2500.5}});
    });

    it('should send nothing for the same amount in another notation', async () => {
        const {server} = await renderForm(EditDocumentScreen);

        await fireEventAsync.changeText(screen.getByLabelText('Amount'), '1 000,20');

        expect(await saveForm(server)).toEqual([]);
    });

    it('should show a problem beside its field', async () => {
        const {server} = await renderForm(EditDocumentScreen);

        await fireEventAsync.changeText(screen.getByLabelText('Amount'), 'many');
        await saveForm(server);

        expect(screen.getByText('Enter a number, such as 1000.20.')).toBeOnTheScreen();
    });

    it('should send the date from the picker as a calendar date', async () => {
        const datePicker = {presentation: 'dialog', pickDate: async () => '2025-03-01'};
        const {server} = await renderForm(EditDocumentScreen, {services: {datePicker}});

        await fireEventAsync.press(screen.getByLabelText('Open the calendar'));

        expect(await saveForm(server)).toMatchObject([{body: {metadata: {signedOn: '2025-03-01'}}}]);
    });

    it('should hide the fields that an approval covers', async () => {
        await renderForm(EditDocumentScreen, {allowedActions: ['edit']});

        expect(screen.queryByLabelText('Amount')).toBeNull();
    });

    it('should send the new type of a draft', async () => {
        const routes = {'GET /document-types': buildPage([buildDocumentType({key: 'letter', name: 'Letter'})])};
        const {server} = await renderForm(EditDocumentScreen, {routes, allowedActions: ['edit', 'change_type']});

        await fireEventAsync.press(await screen.findByTestId('edit_document.type.select'));
        await fireEventAsync.press(await screen.findByText('Letter'));

        expect(await saveForm(server)).toMatchObject([{body: {type: 'letter'}}]);
    });

    it('should repeat the Idempotency-Key after a transient failure', async () => {
        const routes = {[PATCH_ROUTE]: new ErrorReply(500, 'internal_error')};
        const {server} = await renderForm(EditDocumentScreen, {routes});
        await fireEventAsync.changeText(screen.getByLabelText('Amount'), '7');
        await saveForm(server);

        const [first, second] = await saveForm(server);

        expect(second.headers['idempotency-key']).toMatch(first.headers['idempotency-key']);
    });

    it('should keep the typed text after a conflict', async () => {
        await saveAmountWithConflict();

        expect(screen.getByText('Document changed by someone else.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
    });

    it('should send the new version after a conflict is acknowledged', async () => {
        const server = await saveAmountWithConflict();

        await fireEventAsync.press(screen.getByTestId('change_notice.acknowledge.button'));

        expect((await saveForm(server)).at(-1).body).toEqual({version: 2, metadata: {amount: 7}});
    });
});

describe('SupplementTaskScreen', () => {
    it('should disable the button until something is added', async () => {
        await renderForm(SupplementTaskScreen);

        expect(screen.getByTestId('supplement.submit.button')).toBeDisabled();
    });

    it('should keep no draft of a value that was typed and then restored', async () => {
        const {store, document} = await renderForm(SupplementTaskScreen);
        await fireEventAsync.changeText(screen.getByLabelText('Amount'), '1000.2');

        await screen.unmountAsync();

        expect(selectDraft(store.getState(), `supplement/${document.id}`)).toBeUndefined();
    });

    it('should report a change that is newer than its restored draft', async () => {
        const {services, runtime, document} = await renderForm(SupplementTaskScreen);
        await fireEventAsync.changeText(screen.getByLabelText('Amount'), '7');
        await screen.unmountAsync();
        await runtime.store.dispatch(endSession());

        await renderForm(SupplementTaskScreen, {
            params: {documentId: document.id},
            routes: {[DETAIL_ROUTE]: {...document, version: 2}},
            services: {storage: services.storage, secureStorage: services.secureStorage},
        });

        expect(await screen.findByText('Document changed by someone else.')).toBeOnTheScreen();
    });

    it('should reopen a refused supplement with its file', async () => {
        const routes = {[SUPPLEMENT_ROUTE]: new ErrorReply(409, 'version_conflict')};
        const {store, document} = await renderForm(SupplementTaskScreen, {routes, params: {outboxItemId: 'item-1'}});
        const attachment = {path: 'outbox/1', mimeType: 'application/pdf', name: 'Estimate.pdf', byteCount: 10};
        const payload = {action: 'supplement', metadata: {}, attachment, documentId: document.id, taskId: 'task-1'};
        const item = {kind: 'taskAction', payload, files: [attachment]};

        await act(() => store.dispatch(enqueueOutboxItem(item, 'item-1')));

        expect(await screen.findByText('Estimate.pdf')).toBeOnTheScreen();
    });

    it('should upload the attachment with the changed fields', async () => {
        const {server} = await renderForm(SupplementTaskScreen);

        await fireEventAsync.press(screen.getByText('Attach a file'));
        await fireEventAsync.changeText(screen.getByLabelText('Amount'), '7');
        await fireEventAsync.press(screen.getByTestId('supplement.submit.button'));

        await waitFor(() => expect(server.getRequests(SUPPLEMENT_ROUTE)).toMatchObject([{
            fields: {version: '1', fileName: 'Appendix.pdf', metadata: '{"amount":7}'},
            files: [{fieldName: 'file'}],
        }]));
    });
});

import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem, saveWriteReceipt} from '@actions/local/outbox';
import * as listRowModule from '@components/list_row';
import * as listModule from '@components/refreshable_list';
import {RecentDocumentsScreen} from '@screens/recent_documents/recent_documents';
import {documentSelected} from '@store/selection';
import {buildDocument, buildDocumentType, buildFolder, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {buildTaskAction} from '@test/offline';
import {renderWithProviders} from '@test/render';

import {DocumentsScreen} from './documents';

const FOLDERS = [
    buildFolder({id: 'contracts', name: 'Contracts', totalDocumentCount: 7}),
    buildFolder({id: 'key-contracts', name: 'Key contracts', parentId: 'contracts'}),
];
const DOCUMENTS = ['Lease', 'Supply', 'Audit'].map((title) => buildDocument({id: title, title, version: 4}));

function renderDocuments(routes = {}) {
    const defaultRoutes = {
        'GET /folders': buildPage(FOLDERS),
        'GET /documents': ({query}) => buildPage(query.folderId === 'contracts' ? DOCUMENTS : []),
        'GET /document-types': buildPage([buildDocumentType()]),
        'POST /bulk': ({body}) => ({results: body.items.map(({documentId}) => ({documentId, ok: true, version: 5}))}),
    };
    return renderWithProviders(DocumentsScreen, {routes: {...defaultRoutes, ...routes}});
}

async function pressTexts(...texts) {
    for (const text of texts) {
        await fireEventAsync.press(await screen.findByText(text));
    }
}

async function openContracts(routes) {
    const context = await renderDocuments(routes);
    await pressTexts('Contracts');
    return context;
}

async function selectTwoDocuments(routes) {
    const context = await openContracts(routes);
    await fireEventAsync(await screen.findByText('Lease'), 'longPress');
    await pressTexts('Supply');
    return context;
}

/** Submits the Bulk action sheet and returns the request bodies. */
async function submitBulkSheet(server) {
    await fireEventAsync.press(await screen.findByTestId('bulk_sheet.submit.button'));
    await screen.findByTestId('bulk_results');
    return server.getRequests('POST /bulk').map(({body}) => body);
}

afterEach(() => jest.restoreAllMocks());

describe('DocumentsScreen', () => {
    it('should count the documents of subfolders', async () => {
        await renderDocuments();

        expect(await screen.findByText('7 documents')).toBeOnTheScreen();
    });

    it('should explain that the user has no folders', async () => {
        await renderDocuments({'GET /folders': buildPage()});

        expect(await screen.findByText('No folders for you yet')).toBeOnTheScreen();
    });

    it('should show the empty state of a folder', async () => {
        await openContracts();

        await pressTexts('Key contracts');

        expect(await screen.findByText('No documents here yet')).toBeOnTheScreen();
    });

    it('should offer a retry when a folder fails to load', async () => {
        await openContracts({'GET /documents': new ErrorReply(500, 'internal_error')});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('should say that a folder is unavailable offline', async () => {
        const {services} = await openContracts({'GET /documents': () => Promise.reject(new Error('offline'))});

        await act(async () => services.setOnline(false));

        expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
    });

    it('should open an ancestor from the breadcrumbs', async () => {
        await openContracts();

        await pressTexts('Key contracts', 'Contracts');

        expect(await screen.findByText('Lease')).toBeOnTheScreen();
    });

    it('should request the chosen sort order', async () => {
        const {server} = await openContracts();

        await fireEventAsync.press(screen.getByLabelText('Sort by'));
        await pressTexts('Title');

        await waitFor(() => expect(server.getRequests('GET /documents').at(-1).query.sort).toBe('title'));
    });

    it('should load the next page at the end of the list', async () => {
        const getPage = ({query}) => (query.cursor ? buildPage([DOCUMENTS[1]]) : buildPage([DOCUMENTS[0]], 'next'));

        await openContracts({'GET /documents': getPage});

        expect(await screen.findByText('Supply')).toBeOnTheScreen();
    });

    it('should mount fewer than 60 rows of 10,000 documents', async () => {
        await openContracts({'GET /documents': buildPage(Array.from({length: 10_000}, () => buildDocument()))});

        expect((await screen.findAllByTestId('document.row')).length).toBeLessThan(60);
    });
});

describe('selection', () => {
    it('should render only the selected row again', async () => {
        const renderList = jest.spyOn(listModule, 'RefreshableList');
        const renderRow = jest.spyOn(listRowModule, 'ListRow');
        await openContracts();
        const row = await screen.findByText('Lease');
        renderList.mockClear();
        renderRow.mockClear();

        await fireEventAsync(row, 'longPress');

        expect(renderRow.mock.calls.map(([{title}]) => title)).toEqual(['Lease']);
        expect(renderList).not.toHaveBeenCalled();
    });

    it('should persist across folders', async () => {
        await selectTwoDocuments();

        await pressTexts('Key contracts');

        expect(await screen.findByText('2 selected')).toBeOnTheScreen();
    });

    it('should offer no actions for one document', async () => {
        await selectTwoDocuments();

        await pressTexts('Supply');

        expect(screen.getByTestId('selection.actions.button')).toBeDisabled();
    });

    it('should refuse a 51st document', async () => {
        const {store} = await openContracts();
        await act(async () => Array.from({length: 50}, () => store.dispatch(documentSelected(buildDocument()))));

        await pressTexts('Lease');

        expect(await screen.findByText('You can select up to 50 documents.')).toBeOnTheScreen();
    });
});

describe('BulkSheet', () => {
    it('should send the versions that the rows showed', async () => {
        const {server} = await selectTwoDocuments();
        await pressTexts('Actions', 'Update a field', 'Field', 'Amount');

        await fireEventAsync.changeText(await screen.findByTestId('metadata.amount.input'), '1 000,20');

        const items = [{documentId: 'Lease', version: 4}, {documentId: 'Supply', version: 4}];
        expect(await submitBulkSheet(server)).toEqual([{action: 'update', items, metadata: {amount: 1000.2}}]);
    });

    it('should send the version that the user\'s own write produced', async () => {
        const {server, store} = await selectTwoDocuments();
        await act(() => store.dispatch(saveWriteReceipt({documentId: 'Lease', sentVersion: 4, newVersion: 5})));
        await pressTexts('Actions', 'Update a field', 'Field', 'Amount');

        expect(await submitBulkSheet(server)).toMatchObject([{items: [{version: 5}, {version: 4}]}]);
    });

    it('should not forward a document that has a queued decision', async () => {
        const {server, store} = await selectTwoDocuments({'POST /bulk/forward-groups': {groups: []}});
        await act(() => store.dispatch(enqueueOutboxItem(buildTaskAction({documentId: 'Lease'}))));

        await pressTexts('Actions', 'Forward');
        await screen.findByTestId('bulk_sheet.submit.button');

        expect(server.getRequests('POST /bulk/forward-groups')).toMatchObject([{body: {documentIds: ['Supply']}}]);
    });

    it('should give the reason for a failure', async () => {
        const failure = {documentId: 'Supply', ok: false, error: {code: 'locked_by_final_approval'}};
        const results = [{documentId: 'Lease', ok: true}, failure];
        const {server} = await selectTwoDocuments({'POST /bulk': {results}});
        await pressTexts('Actions', 'Update a field', 'Field', 'Amount');

        await submitBulkSheet(server);

        expect(screen.getByTestId('bulk_results.failure.row')).toHaveTextContent(/Supply.*after the final approval/);
    });

    it('should forward each stage of a mixed selection to its own target', async () => {
        const assignees = [{id: 'user-3', displayName: 'Iryna Bondar'}];
        const groups = ['Lease', 'Supply'].map((documentId, index) => ({
            stageId: `stage-${index}`,
            stageName: `Stage ${index}`,
            documentIds: [documentId],
            targets: [{stageId: `target-${index}`, stageName: `Target ${index}`, assignees}],
        }));
        const {server} = await selectTwoDocuments({'POST /bulk/forward-groups': {groups}});

        await pressTexts('Actions', 'Forward');

        expect(await submitBulkSheet(server)).toMatchObject([
            {stageId: 'target-0', items: [{documentId: 'Lease'}]},
            {stageId: 'target-1', items: [{documentId: 'Supply'}]},
        ]);
    });
});

describe('RecentDocumentsScreen', () => {
    it('should show the empty state', async () => {
        await renderWithProviders(RecentDocumentsScreen);

        expect(await screen.findByText('No recent documents')).toBeOnTheScreen();
    });
});

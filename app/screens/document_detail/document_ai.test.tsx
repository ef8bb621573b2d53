import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {invalidateDocument} from '@client/rest/documents';
import {buildDocumentDetail, buildField} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {AiSections} from './components/ai/ai_sections';

const OVERVIEW_ROUTE = 'GET /ai/overview';
const UPDATE_ROUTE = 'PATCH /documents/:id';

const DOCUMENT = buildDocumentDetail({
    fields: [buildField('contractNumber', {label: 'Number'}), buildField('counterparty', {label: 'Counterparty'})],
    metadata: {contractNumber: 'A-1'},
    allowedActions: ['edit', 'edit_content'],
});
const PROGRESS = {documentId: DOCUMENT.id, fileId: 'file-1', state: 'done', createdAt: '2025-03-15T10:00:00Z'};
const SENTENCE = {text: 'The price is UAH 500.', pageNumber: 7, topic: 'amount'};
const SUMMARY = {...PROGRESS, version: 1, method: 'key_sentences', text: SENTENCE.text, sentences: [SENTENCE]};
const ACTION = {id: 'action-1', name: 'Clean up', engine: 'text_cleanup', outputMode: 'text'};
const RUN = {
    ...PROGRESS,
    id: 'run-1',
    actionId: ACTION.id,
    actionName: ACTION.name,
    method: 'text_cleanup',
    outputMode: 'text',
};
const PROPOSALS = [
    {fieldKey: 'contractNumber', value: 'K-118', source: {text: 'Agreement No. K-118', pageNumber: 1}},
    {fieldKey: 'counterparty', value: 'Acme Ltd', source: null},
];

function buildOverview(overrides = {}) {
    return {summary: null, actions: [ACTION], runs: [], ...overrides};
}

function renderSections(overview = {}, {routes = {}, services = {}, document = DOCUMENT} = {}) {
    return renderWithProviders(() => <AiSections document={document}/>, {
        services,
        routes: {[OVERVIEW_ROUTE]: buildOverview(overview), 'POST /ai/run': RUN, ...routes},
    });
}

async function pressButton(name) {
    await fireEventAsync.press(await screen.findByRole('button', {name, disabled: false}));
}

async function openProposals({document = DOCUMENT, updateReply = {documentId: DOCUMENT.id, version: 2}} = {}) {
    const run = {...RUN, method: 'field_extraction', outputMode: 'metadata', proposals: PROPOSALS};
    const routes = {'GET /ai/runs/:id': run, [UPDATE_ROUTE]: updateReply};
    const context = await renderSections({runs: [run]}, {routes, document});
    await pressButton('Review');
    await screen.findByText('Page 1: Agreement No. K-118');
    return context;
}

describe('SummarySection', () => {
    it('should open the page of a key sentence', async () => {
        const {onNavigate} = await renderSections({summary: SUMMARY});

        await fireEventAsync.press(await screen.findByText(SENTENCE.text));

        const params = {documentId: DOCUMENT.id, fileId: 'file-1', pageNumber: 7};
        expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({name: 'Viewer', params}));
    });

    it('should show the summary when a live update reports it', async () => {
        const {server, store} = await renderSections({summary: {...SUMMARY, state: 'running'}});
        await screen.findByText('Summarising. You can leave this screen.');

        server.routes[OVERVIEW_ROUTE] = buildOverview({summary: SUMMARY});
        await act(async () => store.dispatch(invalidateDocument(DOCUMENT.id)));

        expect(await screen.findByText('Key sentences')).toBeVisible();
    });

    it('should explain the page limit', async () => {
        await renderSections({}, {routes: {'POST /ai/summary': new ErrorReply(422, 'document_too_long')}});

        await pressButton('Summarise');

        expect(await screen.findByText(/This document is too long. AI works with up to 200 pages/)).toBeVisible();
    });
});

describe('ActionsSection', () => {
    it('should start the action chosen in the menu', async () => {
        const {server} = await renderSections();

        await pressButton('Run an action');
        await pressButton(/Clean up/);

        const body = {documentId: DOCUMENT.id, actionId: ACTION.id};
        await waitFor(() => expect(server.getRequests('POST /ai/run')).toMatchObject([{body}]));
    });

    it('should give the reason of a failed run', async () => {
        await renderSections({runs: [{...RUN, state: 'failed', error: 'model_timeout'}]});

        expect(await screen.findByText('The language model took too long to answer.')).toBeVisible();
    });

    it('should queue a failed run again on Retry', async () => {
        const {server} = await renderSections({runs: [{...RUN, state: 'failed', error: 'model_timeout'}]});
        await screen.findByText('Failed');
        server.routes[OVERVIEW_ROUTE] = buildOverview({runs: [{...RUN, state: 'queued'}]});

        await pressButton('Retry');

        expect(await screen.findByText('Queued')).toBeVisible();
    });

    it('should copy the whole of a long text', async () => {
        const output = 'Long text. '.repeat(1000);
        const copyText = jest.fn(async () => true);
        await renderSections({runs: [RUN]}, {routes: {'GET /ai/runs/:id': {...RUN, output}}, services: {copyText}});

        await pressButton('Show text');
        await pressButton('Copy text');

        expect(copyText).toHaveBeenCalledWith(output);
    });

    it('should open a created draft', async () => {
        const run = {...RUN, outputMode: 'new_document', createdDocumentId: 'draft-1'};
        const {onNavigate} = await renderSections({runs: [run]});

        await pressButton('Open draft');

        expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({params: {documentId: 'draft-1'}}));
    });
});

describe('ProposalForm', () => {
    it('should save only the values of empty fields by default', async () => {
        const {server} = await openProposals();

        await pressButton('Save selected values');

        expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({version: 1, metadata: {counterparty: 'Acme Ltd'}});
    });

    it('should replace a current value that the user checks', async () => {
        const {server} = await openProposals();

        await fireEventAsync.press(screen.getByText('Current value: A-1'));
        await pressButton('Save selected values');

        expect(server.getRequests(UPDATE_ROUTE)[0].body.metadata.contractNumber).toBe('K-118');
    });

    it('should report a version conflict', async () => {
        await openProposals({updateReply: new ErrorReply(409, 'version_conflict')});

        await pressButton('Save selected values');

        expect(await screen.findByText('Document changed by someone else.')).toBeOnTheScreen();
    });

    it('should offer no checkbox for a field that an approval has locked', async () => {
        await openProposals({document: {...DOCUMENT, allowedActions: ['edit']}});

        expect(screen.queryByRole('checkbox')).toBeNull();
    });
});

describe('AiSections', () => {
    it.each([
        ['Summarise', 'Summaries need a connection.'],
        ['Run an action', 'AI actions need a connection.'],
    ])('should disable %s with a reason while offline', async (name, reason) => {
        const {services} = await renderSections({summary: SUMMARY});
        await screen.findByText(SENTENCE.text);

        await act(async () => services.setOnline(false));

        expect(screen.getByText(reason)).toBeVisible();
        expect(screen.getByRole('button', {name})).toBeDisabled();
    });
});

import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {buildDocumentDetail} from '@test/factories';
import {renderWithProviders} from '@test/render';

import {DocumentDetailScreen} from './document_detail';

const REJECT_ROUTE = 'POST /documents/:id/tasks/:taskId/reject';

function renderDetail(document = buildDocumentDetail()) {
    const routes = {'GET /documents/:id': document, [REJECT_ROUTE]: {documentId: document.id, version: 2}};
    return renderWithProviders(DocumentDetailScreen, {params: {documentId: document.id}, routes});
}

async function rejectDocument(reason) {
    await fireEventAsync.press(await screen.findByTestId('document_detail.reject.button'));
    await fireEventAsync.changeText(await screen.findByLabelText('Reason'), reason);
    await fireEventAsync.press(screen.getByTestId('task_sheet.submit.button'));
}

describe('DocumentDetailScreen', () => {
    it('should show the actor and time of an event', async () => {
        await renderDetail();

        expect(await screen.findByText('Taras Shevchuk · 1 Mar 2025, 09:30')).toBeOnTheScreen();
    });

    it('should block a rejection with a short reason', async () => {
        const {server} = await renderDetail();

        await rejectDocument('No');

        expect(screen.getByText('Give a reason of at least 5 characters.')).toBeOnTheScreen();
        expect(server.getRequests(REJECT_ROUTE)).toEqual([]);
    });

    it('should send a rejection with the shown version', async () => {
        const {server} = await renderDetail();

        await rejectDocument('Missing signature');

        await waitFor(() => {
            expect(server.getRequests(REJECT_ROUTE)).toMatchObject([{body: {version: 1, reason: 'Missing signature'}}]);
        });
    });
});

import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {buildDocumentDetail} from '@test/factories';
import {renderWithProviders} from '@test/render';

import {ApprovalSheetRow} from './approval_sheet_row';

const ROW_TEST_ID = 'document_detail.approval_sheet.row';

function renderRow(overrides = {}) {
    const document = buildDocumentDetail({displayId: 'DOC-2025-00007', status: 'approved', ...overrides});
    const routes = {'GET /documents/:id/approval-sheet': () => new Response('%PDF-1.7')};
    return renderWithProviders(() => <ApprovalSheetRow document={document}/>, {routes});
}

describe('ApprovalSheetRow', () => {
    it.each([
        [1, 'approved', null],
        [1, 'archived', 'approved'],
        [0, 'archived', 'rejected'],
        [0, 'archived', null],
        [0, 'in_process', null],
    ])('should show %i rows for status %s after status %s', async (expectedCount, status, archivedFromStatus) => {
        await renderRow({status, archivedFromStatus});

        expect(screen.queryAllByTestId(ROW_TEST_ID)).toHaveLength(expectedCount);
    });

    it('should open the sheet', async () => {
        const {onNavigate} = await renderRow();

        await fireEventAsync.press(screen.getByTestId(ROW_TEST_ID));

        expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({name: 'ApprovalSheet'}));
    });

    it('should share the sheet under a name with the display id', async () => {
        const {services} = await renderRow();
        const shareFile = jest.spyOn(services.files, 'shareFile');

        await fireEventAsync.press(screen.getByTestId('file.download.button'));

        await waitFor(() => expect(shareFile.mock.lastCall[1].fileName).toBe('Approval sheet DOC-2025-00007.pdf'));
    });
});

import {screen} from '@testing-library/react-native';

import {buildDocumentType, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {RulesScreen} from './rules';

const CONTRACT_TYPE = buildDocumentType({
    defaultFolderId: 'folder-1',
    rules: [{
        conditions: [
            {field: 'contractNumber', op: 'contains', value: 'K-'},
            {field: 'amount', op: 'gt', value: '5000'},
        ],
        targetFolderId: 'folder-2',
    }],
    stages: [
        {name: 'Review', assigneeRole: 'legal', dueHours: 24, nextStageIndexes: [1]},
        {name: 'Signing', assigneeRole: 'legal', dueHours: 1, nextStageIndexes: []},
    ],
});

function renderRules(documentTypesReply) {
    const routes = {
        'GET /admin/document-types': documentTypesReply,
        'GET /admin/folders': buildPage([{id: 'folder-1', name: 'Contracts'}, {id: 'folder-2', name: 'Key contracts'}]),
        'GET /admin/roles': buildPage([{key: 'legal', name: 'Counsel'}]),
    };
    return renderWithProviders(RulesScreen, {routes});
}

describe('RulesScreen', () => {
    it.each([
        'If Contract number contains “K-” and Amount is more than 5,000, the document goes to “Key contracts”.',
        'Otherwise it goes to “Contracts”.',
        'Review: someone with the role “Counsel” decides within 24 hours. Approval sends it to “Signing”.',
        'decides within 1 hour. This approval is final.',
    ])('should say: %s', async (expectedText) => {
        await renderRules(buildPage([CONTRACT_TYPE]));

        expect(await screen.findByText(expectedText, {exact: false})).toBeOnTheScreen();
    });

    it('should show the empty state', async () => {
        await renderRules(buildPage());

        expect(await screen.findByText('No rules yet')).toBeOnTheScreen();
    });

    it('should offer a retry after a failure', async () => {
        await renderRules(new ErrorReply(500, 'internal_error'));

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });
});

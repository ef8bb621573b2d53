import {fireEventAsync, screen} from '@testing-library/react-native';

import {buildDocument, buildFolder, buildPage} from '@test/factories';
import {renderWithProviders} from '@test/render';

import {DocumentsScreen} from './documents';

describe('DocumentsScreen', () => {
    it('should list the documents of an opened folder', async () => {
        const routes = {'GET /folders': buildPage([buildFolder()]), 'GET /documents': buildPage([buildDocument()])};
        await renderWithProviders(DocumentsScreen, {routes});

        await fireEventAsync.press(await screen.findByText('Contracts'));

        expect(await screen.findByText('Cable supply contract')).toBeOnTheScreen();
    });
});

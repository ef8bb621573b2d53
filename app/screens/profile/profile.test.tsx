import {fireEventAsync, screen} from '@testing-library/react-native';

import {renderWithProviders} from '@test/render';

import {ProfileScreen} from './profile';

describe('ProfileScreen', () => {
    it('should delete the tokens on sign-out', async () => {
        const {services} = await renderWithProviders(ProfileScreen);

        await fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

        expect(await services.secureStorage.getItem('paraph.credentials')).toBeNull();
    });
});

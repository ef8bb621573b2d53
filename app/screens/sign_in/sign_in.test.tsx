import {fireEventAsync, screen} from '@testing-library/react-native';

import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {SignInScreen} from './sign_in';
import {SignInCodeScreen} from './sign_in_code';

const ACCOUNT = {host: 'docs.example.test', email: 'olena@example.test'};

async function submitAccount(reply, {host, email} = ACCOUNT) {
    const context = await renderWithProviders(SignInScreen, {user: null, routes: {'POST /auth/start': reply}});
    await fireEventAsync.changeText(screen.getByLabelText('Environment address'), host);
    await fireEventAsync.changeText(screen.getByLabelText('Work email'), email);
    await fireEventAsync.press(screen.getByRole('button', {name: 'Continue'}));
    return context;
}

describe('SignInScreen', () => {
    it('should send the normalized account', async () => {
        const pastedAccount = {host: ' HTTPS://Docs.example.test/ ', email: 'Olena@example.test '};

        const {server} = await submitAccount({method: 'code'}, pastedAccount);

        expect(server.getRequests('POST /auth/start')).toMatchObject([{body: ACCOUNT}]);
    });

    it('should show a field error for an incomplete email', async () => {
        await submitAccount({method: 'code'}, {...ACCOUNT, email: 'olena'});

        expect(screen.getByText('Enter an email, such as name@example.com.')).toBeOnTheScreen();
    });

    it.each([
        [404, 'environment_not_found', /no environment at this address/],
        [403, 'account_disabled', /account is disabled/],
        [503, 'environment_inactive', /no active environment/],
    ])('should explain a %i response with a retry', async (status, code, expectedText) => {
        await submitAccount(new ErrorReply(status, code));

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });
});

describe('SignInCodeScreen', () => {
    it('should explain a refused code', async () => {
        const routes = {'POST /auth/verify': new ErrorReply(422, 'sign_in_code_invalid')};
        await renderWithProviders(SignInCodeScreen, {user: null, params: ACCOUNT, routes});

        await fireEventAsync.changeText(screen.getByLabelText('Code'), '123 456');

        expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
    });
});

import '@test/native_modules';

import {createHash} from 'node:crypto';

import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

import {SignInSsoScreen} from '@screens/sign_in/sign_in_sso';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {generateProofKey} from './proof_key';
import {SsoWebView} from './sso_web_view';

const ACCOUNT = {host: 'docs.example.test', email: 'olena@example.test'};
const SUCCESS_URL = 'paraph://sso?exchangeCode=code-1';

function renderSsoScreen(routes = {}) {
    const params = {account: ACCOUNT, url: 'https://login.example.test/1', codeVerifier: 'verifier-1'};
    return renderWithProviders(SignInSsoScreen, {user: null, params, routes, services: {SsoWebView, generateProofKey}});
}

const getWebViewProps = () => screen.getByTestId('web_view').props;

function startNavigation(url) {
    return act(async () => getWebViewProps().onShouldStartLoadWithRequest({url}));
}

function emitEvent(eventName, nativeEvent = {}) {
    return fireEventAsync(screen.getByTestId('web_view'), eventName, {nativeEvent});
}

describe('SignInSsoScreen on the native web view', () => {
    it('should open the login page in incognito mode', async () => {
        await renderSsoScreen();

        expect(getWebViewProps()).toMatchObject({incognito: true, source: {uri: 'https://login.example.test/1'}});
    });

    it('should show a spinner until the page has loaded', async () => {
        await renderSsoScreen();
        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

        await emitEvent('load');

        expect(screen.queryByLabelText('Loading')).toBeNull();
    });

    it.each([
        ['https://login.example.test/password', true],
        [SUCCESS_URL, false],
    ])('should answer a navigation to %s with %s', async (url, isAllowed) => {
        await renderSsoScreen();

        expect(await startNavigation(url)).toBe(isAllowed);
    });

    it.each([
        ['is intercepted', () => startNavigation(SUCCESS_URL)],
        ['fails to load', () => emitEvent('error', {url: SUCCESS_URL})],
    ])('should redeem the exchange code when the return URL %s', async (_description, reachReturnUrl) => {
        const {server} = await renderSsoScreen();

        await reachReturnUrl();

        const body = {host: ACCOUNT.host, exchangeCode: 'code-1', codeVerifier: 'verifier-1'};
        expect(server.getRequests('POST /auth/verify')).toMatchObject([{body}]);
    });

    it.each([
        [/no account in Paraph/, () => startNavigation('paraph://sso?error=sso_account_not_found')],
        [/did not finish/, () => startNavigation(SUCCESS_URL)],
        [/not responding/, () => emitEvent('error')],
        [/not responding/, () => emitEvent('httpError', {statusCode: 503})],
    ])('should explain a failure with %s', async (expectedText, causeFailure) => {
        await renderSsoScreen({'POST /auth/verify': new ErrorReply(422, 'sso_failed')});

        await causeFailure();

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('should keep a login page that answers a wrong password with 401', async () => {
        await renderSsoScreen();

        await emitEvent('httpError', {statusCode: 401});

        expect(screen.getByTestId('web_view')).toBeOnTheScreen();
    });

    it('should send the verifier of the new challenge after a retry', async () => {
        const {server} = await renderSsoScreen({'POST /auth/start': {method: 'sso', url: 'https://example.test'}});
        await emitEvent('error');

        await fireEventAsync.press(screen.getByRole('button', {name: 'Retry'}));
        await screen.findByTestId('web_view');
        await startNavigation(SUCCESS_URL);

        const {codeChallenge} = server.getRequests('POST /auth/start')[0].body;
        const {codeVerifier} = server.getRequests('POST /auth/verify')[0].body;
        expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(codeChallenge);
    });

    it('should go back on Cancel', async () => {
        const {onNavigate} = await renderSsoScreen();
        await emitEvent('error');

        await fireEventAsync.press(screen.getByRole('button', {name: 'Cancel'}));

        expect(onNavigate).toHaveBeenCalledWith({type: 'GO_BACK'});
    });

    it('should clear the provider\'s cookies when the web view closes', async () => {
        await renderSsoScreen();
        NativeModules.Networking.clearCookies.mockClear();

        await screen.unmountAsync();

        expect(NativeModules.Networking.clearCookies).toHaveBeenCalled();
    });
});

import {buildSession} from '@test/factories';
import {createFakeServer, ErrorReply} from '@test/fake_server';
import {createFakeServices} from '@test/fake_services';

import {createClient} from './create_client';
import {createCredentialStorage} from './credential_storage';
import {REQUEST_TIMEOUT_MS} from './transport';

const CREDENTIALS = {host: 'docs.example.test', userId: 'user-1', accessToken: 'expired', refreshToken: 'refresh'};

function refuseExpiredToken({headers}) {
    return headers.authorization === 'Bearer expired' ? new ErrorReply(401, 'unauthenticated') : {id: 'user-1'};
}

async function createTestClient(routes) {
    const server = createFakeServer({'GET /me': refuseExpiredToken, ...routes});
    const services = createFakeServices(server);
    const credentialStorage = createCredentialStorage(services.secureStorage);
    await credentialStorage.saveCredentials(CREDENTIALS);
    const onSessionExpired = jest.fn();
    const client = createClient({services, credentialStorage, onSessionExpired});
    return {server, onSessionExpired, getUser: () => client.sendRequest((http) => http.GET('/me'))};
}

describe('createClient', () => {
    afterEach(() => jest.useRealTimers());

    it('should call the environment host over HTTPS', async () => {
        const {server, getUser} = await createTestClient({'GET /me': {}});

        await getUser();

        expect(server.getRequests('GET /me')[0].origin).toBe('https://docs.example.test');
    });

    it('should share one refresh between concurrent 401 responses', async () => {
        const {server, getUser} = await createTestClient({'POST /auth/refresh': buildSession()});

        const results = await Promise.all([getUser(), getUser(), getUser()]);

        expect(results).toEqual(Array(3).fill({data: {id: 'user-1'}}));
        expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
    });

    it.each([
        [401, 'refresh_token_invalid', 1],
        [403, 'account_disabled', 1],
        [500, 'internal_error', 0],
    ])('should answer a refresh error %i %s with %i sign-outs', async (status, code, expectedCount) => {
        const routes = {'POST /auth/refresh': new ErrorReply(status, code)};
        const {onSessionExpired, getUser} = await createTestClient(routes);

        await getUser();

        expect(onSessionExpired).toHaveBeenCalledTimes(expectedCount);
    });

    it('should time out after 20 seconds', async () => {
        const waitForAbort = ({signal}) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
        const {getUser} = await createTestClient({'GET /me': waitForAbort});
        jest.useFakeTimers();

        const result = getUser();
        await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

        expect(await result).toEqual({error: {code: 'request_timeout'}});
    });
});

import {signOut} from '@actions/remote/session';
import {selectCurrentUser} from '@selectors/session';
import {buildSession} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {createTestRuntime, startRuntime} from '@test/runtime';

beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
});

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

/** Signs in with the real gateway, on sockets that the test opens and closes. */
async function startGateway(routes = {}) {
    const sockets = [];
    function openWebSocket(url) {
        sockets.push({url, send: jest.fn(), close: jest.fn(), createdAt: Date.now()});
        return sockets.at(-1);
    }
    const context = await createTestRuntime({
        routes: {'POST /devices': {}, ...routes},
        services: {pushGateway: undefined, openWebSocket},
    });
    await jest.advanceTimersByTimeAsync(0);
    return {...context, sockets};
}

/** Closes the newest socket and returns the whole seconds until the next one opens. */
async function measureReconnectDelay(sockets) {
    const socket = sockets.at(-1);
    const closeTime = Date.now();
    socket.onclose();
    while (sockets.at(-1) === socket) {
        await jest.advanceTimersByTimeAsync(1000);
    }
    return Math.round((sockets.at(-1).createdAt - closeTime) / 1000);
}

describe('createPushGateway', () => {
    it('should send the access token in a message instead of the URL', async () => {
        const session = buildSession();
        const {sockets: [socket]} = await startGateway({'POST /auth/verify': session});

        socket.onopen();

        expect(socket.url).toBe('wss://docs.example.test/devices/events');
        expect(socket.send).toHaveBeenCalledWith(JSON.stringify({authorization: `Bearer ${session.accessToken}`}));
    });

    it('should register the same installation id after a restart', async () => {
        const {server, services, runtime} = await startGateway();
        await jest.advanceTimersByTimeAsync(1000);
        runtime.stop();

        await startRuntime(services);
        await jest.advanceTimersByTimeAsync(0);

        const [firstRequest, secondRequest] = server.getRequests('POST /devices');
        expect(secondRequest.body).toEqual({token: firstRequest.body.token});
    });

    it('should double the reconnect delay up to a minute', async () => {
        const {sockets} = await startGateway();
        jest.spyOn(Math, 'random').mockReturnValue(0.9999);
        const delays = [];

        while (delays.length < 8) {
            delays.push(await measureReconnectDelay(sockets));
        }

        expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    });

    it('should reset the delay after a successful connection', async () => {
        const {sockets} = await startGateway();
        await measureReconnectDelay(sockets);

        sockets.at(-1).onmessage({data: '{"type":"connected"}'});

        expect(await measureReconnectDelay(sockets)).toBe(1);
    });

    it('should replace a socket that misses a heartbeat', async () => {
        const {sockets} = await startGateway();
        sockets[0].onmessage({data: '{"type":"connected"}'});

        await jest.advanceTimersByTimeAsync(60_000);

        expect(sockets).toHaveLength(2);
    });

    it('should reconnect at once when the app returns to the foreground', async () => {
        const {sockets, services} = await startGateway();

        services.setForeground(false);
        services.setForeground(true);
        await jest.advanceTimersByTimeAsync(0);

        expect(sockets).toHaveLength(2);
    });

    it('should sign out when the server closes the socket of a revoked session', async () => {
        const {sockets, server, store} = await startGateway();
        server.routes['POST /devices'] = new ErrorReply(401, 'unauthenticated');
        server.routes['POST /auth/refresh'] = new ErrorReply(401, 'refresh_token_invalid');

        sockets[0].onclose();
        await jest.advanceTimersByTimeAsync(2000);

        expect(selectCurrentUser(store.getState())).toBeUndefined();
    });

    it('should stay disconnected after sign-out', async () => {
        const {sockets, store} = await startGateway();

        await store.dispatch(signOut());
        await jest.advanceTimersByTimeAsync(60_000);

        expect(sockets).toHaveLength(1);
        expect(sockets[0].close).toHaveBeenCalled();
    });
});

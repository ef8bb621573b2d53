import {receiveSocketMessages} from './receive_socket_messages';

import type {ApiClient} from '../create_client';
import type {PushGateway, PushMessage} from '@typings/platform/notifications';
import type {Services} from '@typings/platform/services';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads the reconnects of all phones after a server restart. */
function getReconnectDelayMs(failureCount: number) {
    const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * (2 ** failureCount), MAX_RECONNECT_DELAY_MS);
    return maxDelayMs * (0.5 + (Math.random() / 2));
}

/** The client of the server's `/devices` endpoint and its socket. It reconnects until `unregister` is called. */
export function createPushGateway(client: ApiClient, openWebSocket: Services['openWebSocket']): PushGateway {
    const listeners = new Set<(message: PushMessage) => void>();
    let registration: {token: string; controller: AbortController} | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function onMessage(message: PushMessage) {
        failureCount = 0;
        listeners.forEach((listener) => listener(message));
    }

    async function runConnection(token: string, signal: AbortSignal) {
        // This request also refreshes an expired access token, or ends a revoked session, before the socket opens.
        const {error} = await client.sendRequest((http) => http.POST('/devices', {body: {token}}));
        if (!error && !signal.aborted) {
            await client.sendWithAccessToken(async (connection) => (
                {data: await receiveSocketMessages(connection, {openWebSocket, onMessage, signal})}
            ));
        }
        if (!signal.aborted) {
            reconnectTimer = setTimeout(() => runConnection(token, signal), getReconnectDelayMs(failureCount));
            failureCount += 1;
        }
    }

    function abortConnection() {
        clearTimeout(reconnectTimer);
        registration?.controller.abort();
        registration = undefined;
        failureCount = 0;
    }

    return {
        register(token) {
            abortConnection();
            registration = {token, controller: new AbortController()};
            runConnection(token, registration.controller.signal);
        },

        unregister() {
            const token = registration?.token;
            abortConnection();
            if (token) {
                client.sendRequest((http) => http.DELETE('/devices/{token}', {params: {path: {token}}}));
            }
        },

        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

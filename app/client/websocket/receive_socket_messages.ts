import {HEARTBEAT_INTERVAL_MS, SOCKET_PATH, type SocketAuthentication} from '@contract/socket-protocol';

import {REQUEST_TIMEOUT_MS, type Connection} from '../transport';

import type {PushMessage} from '@typings/platform/notifications';
import type {Services} from '@typings/platform/services';

const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS;

type SocketOptions = {
    openWebSocket: Services['openWebSocket'];
    onMessage: (message: PushMessage) => void;
    signal: AbortSignal;
};

/** Opens one socket and reports its messages. Resolves when it closes, misses a heartbeat or is aborted. */
export function receiveSocketMessages({baseUrl, headers}: Connection, options: SocketOptions) {
    const {openWebSocket, onMessage, signal} = options;

    return new Promise<void>((resolve) => {
        const socket = openWebSocket(baseUrl.replace(/^http/, 'ws') + SOCKET_PATH);
        let timer = setTimeout(closeSocket, REQUEST_TIMEOUT_MS);

        // A dead connection never completes the closing handshake, so this does not wait for `onclose`.
        function closeSocket() {
            clearTimeout(timer);
            signal.removeEventListener('abort', closeSocket);
            socket.onopen = null;
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
            resolve();
        }

        signal.addEventListener('abort', closeSocket);
        socket.onclose = closeSocket;
        socket.onopen = () => {
            const authentication: SocketAuthentication = {authorization: headers.Authorization ?? ''};
            socket.send(JSON.stringify(authentication));
        };
        socket.onmessage = ({data}) => {
            clearTimeout(timer);
            timer = setTimeout(closeSocket, IDLE_TIMEOUT_MS);
            onMessage(JSON.parse(data));
        };
    });
}

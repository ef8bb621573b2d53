import type {PushGateway, PushMessage} from '@typings/platform/notifications';

/** A gateway without a server. A test scripts its messages with `emitMessage`, which needs a registration. */
export function createFakePushGateway(): PushGateway & {emitMessage(message: PushMessage): void} {
    const listeners = new Set<(message: PushMessage) => void>();
    let isRegistered = false;

    return {
        register() {
            isRegistered = true;
        },
        unregister() {
            isRegistered = false;
        },
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emitMessage(message) {
            if (isRegistered) {
                listeners.forEach((listener) => listener(message));
            }
        },
    };
}

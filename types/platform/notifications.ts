import type {Notification} from '../api';
import type {SocketEvent} from '@contract/socket-protocol';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = {

    /** A notification replaces a displayed one with the same id. */
    id: string;

    /** Appears on the lock screen, so it holds no document title or content. */
    text: string;

    /** The `paraph://` link that a tap opens. */
    url: string;
};

/** The system's notification centre. Without permission, `showNotification` displays nothing. */
export type NotificationService = {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    showNotification(notification: LocalNotification): Promise<void>;
    setBadgeCount(count: number): Promise<void>;
    dismissAllNotifications(): Promise<void>;
};

export type PushMessage = SocketEvent<Notification>;

export type PushGateway = {

    /** Starts delivery, or restarts it at once. `token` is a random installation id. */
    register(token: string): void;
    unregister(): void;

    /** Returns the function that removes `listener`. */
    onMessage(listener: (message: PushMessage) => void): () => void;
};

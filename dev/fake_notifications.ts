import type {LocalNotification, NotificationPermission, NotificationService} from '@typings/platform/notifications';

type FakeState = {permission: NotificationPermission; displayed: LocalNotification[]; badgeCount: number};

/** A notification centre in memory. Its user grants the permission when asked. */
export function createFakeNotifications(permission: NotificationPermission): NotificationService & {state: FakeState} {
    const state: FakeState = {permission, displayed: [], badgeCount: 0};

    return {
        state,
        getPermission: async () => state.permission,
        async requestPermission() {
            state.permission = state.permission === 'denied' ? 'denied' : 'granted';
            return state.permission;
        },
        async showNotification(notification) {
            if (state.permission === 'granted') {
                state.displayed.push(notification);
            }
        },
        async setBadgeCount(count) {
            state.badgeCount = count;
        },
        async dismissAllNotifications() {
            state.displayed = [];
        },
    };
}

/** Returns a `subscribeToLinks` service for an app that was started by `initialUrl`, or without a link. */
export function createFakeLinks(initialUrl: string | null) {
    return (listener: (url: string) => void) => {
        if (initialUrl) {
            listener(initialUrl);
        }
        return () => undefined;
    };
}

export function parsePermission(text: string | null): NotificationPermission {
    return text === 'granted' || text === 'denied' ? text : 'undetermined';
}

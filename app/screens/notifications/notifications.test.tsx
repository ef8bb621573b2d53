import {randomUUID} from 'node:crypto';

import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {PermissionPrompt} from '@screens/inbox/components/permission_prompt';
import {buildNotification, buildPage} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';
import {parseLink} from '@utils/parse_link';

import {createFakeNotifications} from '../../../dev/fake_notifications';

import {NotificationsScreen} from './notifications';

const documentId = randomUUID();
const discussionId = randomUUID();

function renderScreen(notifications, {routes, permission = 'granted'} = {}) {
    const countUnread = () => ({unreadCount: notifications.filter(({read}) => !read).length});
    function markAllRead() {
        notifications.forEach((notification) => Object.assign(notification, {read: true}));
        return countUnread();
    }
    return renderWithProviders(NotificationsScreen, {
        services: {notifications: createFakeNotifications(permission)},
        routes: {
            'GET /notifications': () => buildPage(notifications),
            'GET /notifications/unread-count': countUnread,
            'POST /notifications/read-all': markAllRead,
            [`POST /notifications/${notifications[0]?.id}/read`]: markAllRead,
            ...routes,
        },
    });
}

describe('NotificationsScreen', () => {
    it('should offer a retry when loading fails', async () => {
        await renderScreen([], {routes: {'GET /notifications': new ErrorReply(500, 'internal_error')}});

        expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('should show the empty state', async () => {
        await renderScreen([]);

        expect(await screen.findByText('No notifications yet')).toBeVisible();
    });

    it('should list notifications when the permission is denied', async () => {
        await renderScreen([buildNotification()], {permission: 'denied'});

        expect(await screen.findByText('Cable supply contract')).toBeVisible();
        expect(screen.getByRole('button', {name: 'Open settings'})).toBeVisible();
    });

    it('should load the next page', async () => {
        const firstPage = buildPage([buildNotification()], 'next');
        const secondPage = buildPage([buildNotification({documentTitle: 'Office lease'})]);

        await renderScreen([], {routes: {'GET /notifications': ({query}) => (query.cursor ? secondPage : firstPage)}});

        expect(await screen.findByText('Office lease')).toBeVisible();
    });

    it('should add a notification that arrives live', async () => {
        const notifications = [];
        const {services} = await renderScreen(notifications);
        await screen.findByText('No notifications yet');

        const notification = buildNotification();
        notifications.push(notification);
        await act(async () => services.pushGateway.emitMessage({type: 'notification_created', notification}));

        expect(await screen.findByText('Cable supply contract')).toBeVisible();
    });

    it.each([
        ['DocumentDetail', 'task', {documentId}],
        ['Comments', 'comment', {documentId}],
        ['Discussion', 'comment', {documentId, discussionId}],
    ])('should open %s for a %s notification', async (name, kind, params) => {
        const {onNavigate} = await renderScreen([buildNotification({kind, ...params})]);

        await fireEventAsync.press(await screen.findByTestId('notifications.row'));

        expect(onNavigate).toHaveBeenCalledWith({type: 'PUSH', name, params});
    });

    it.each([
        'notifications.row',
        'notifications.mark_read.button',
        'notifications.mark_all_read.button',
    ])('should mark a notification as read with %s', async (testID) => {
        await renderScreen([buildNotification()]);
        await screen.findByLabelText('Mark as read');
        await waitFor(() => expect(screen.getByTestId(testID)).toBeEnabled());

        await fireEventAsync.press(screen.getByTestId(testID));

        await waitFor(() => expect(screen.queryByLabelText('Mark as read')).not.toBeOnTheScreen());
    });

    it('should report a failure to mark as read', async () => {
        const notification = buildNotification();
        const routes = {[`POST /notifications/${notification.id}/read`]: new ErrorReply(500, 'internal_error')};
        await renderScreen([notification], {routes});

        await fireEventAsync.press(await screen.findByLabelText('Mark as read'));

        expect(await screen.findByTestId('snack_bar')).toBeVisible();
    });
});

describe('PermissionPrompt', () => {
    it.each([
        ['Turn on', 'granted'],
        ['Not now', 'undetermined'],
    ])('should close after "%s" with the permission %s', async (name, expectedPermission) => {
        const notifications = createFakeNotifications('undetermined');
        await renderWithProviders(PermissionPrompt, {services: {notifications}});

        await fireEventAsync.press(await screen.findByRole('button', {name}));

        expect(screen.queryByTestId('notification_permission.notice')).not.toBeOnTheScreen();
        expect(notifications.state.permission).toBe(expectedPermission);
    });
});

describe('parseLink', () => {
    it.each([
        `https://example.test/documents/${documentId}`,
        'paraph://documents/..',
        'paraph://documents/%',
        'paraph://unknown',
        'paraph://',
    ])('should ignore %s', (url) => {
        expect(parseLink(url)).toBeUndefined();
    });

    it('should not pass query parameters to the screen', () => {
        expect(parseLink(`paraph://documents/${documentId}?documentId=other`).route.params).toEqual({documentId});
    });
});

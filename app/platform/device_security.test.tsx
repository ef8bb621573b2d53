import '@test/native_modules';

import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, NativeModules, Platform, TextInput} from 'react-native';

import {presentNotification} from '@actions/local/notifications';
import {signOut} from '@actions/remote/session';
import {NotificationOverlay} from '@navigation/notification_overlay';
import {SecurityGroup} from '@screens/profile/components/security_group';
import {selectIsAppLocked, selectIsAppLockEnabled} from '@selectors/app_lock';
import {selectCurrentUser} from '@selectors/session';
import {buildNotification, buildUser} from '@test/factories';
import {authenticateAsync, getEnrolledLevelAsync, SecurityLevel} from '@test/native/expo_local_authentication';
import {windowState} from '@test/native/expo_screen_capture';
import {restartApp} from '@test/offline';
import {renderWithProviders} from '@test/render';

import {deviceSecurity} from './device_security';

function SampleScreen() {
    const [text, setText] = useState('');
    return (
        <>
            <TextInput
                aria-label='Reason'
                value={text}
                onChangeText={setText}
            />
            <SecurityGroup/>
            <NotificationOverlay/>
        </>
    );
}

function renderApp(policy = {}) {
    const user = buildUser({environment: {...buildUser().environment, ...policy}});
    return renderWithProviders(SampleScreen, {user, services: {deviceSecurity}});
}

async function returnFromBackground(services, elapsedMs) {
    const startMs = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(startMs);
    await act(async () => services.setForeground(false));
    clock.mockReturnValue(startMs + elapsedMs);
    await act(async () => services.setForeground(true));
    clock.mockRestore();
}

async function renderLockedApp() {
    const context = await renderApp({requireAppLock: true});
    await fireEventAsync.changeText(screen.getByLabelText('Reason'), 'Missing signature');
    await returnFromBackground(context.services, 60_000);
    return context;
}

async function renderWithOwnLock() {
    const context = await renderApp();
    authenticateAsync.mockResolvedValueOnce({success: true});
    await fireEventAsync.press(screen.getByTestId('profile.app_lock.row'));
    return context;
}

beforeEach(() => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockReset().mockResolvedValue({success: false, error: 'user_cancel'});
});

describe('app lock', () => {
    it.each([
        {requireAppLock: true, elapsedMs: 59_000, isLocked: false},
        {requireAppLock: true, elapsedMs: 60_000, isLocked: true},
        {requireAppLock: true, elapsedMs: -1000, isLocked: true},
        {requireAppLock: false, elapsedMs: 60_000, isLocked: false},
    ])('should return from the background with %j', async ({requireAppLock, elapsedMs, isLocked}) => {
        const {services} = await renderApp({requireAppLock});

        await returnFromBackground(services, elapsedMs);

        expect(screen.queryByText('Paraph is locked') !== null).toBe(isLocked);
    });

    it('should be locked after a restart', async () => {
        const context = await renderWithOwnLock();

        const store = await act(() => restartApp(context));

        expect(selectIsAppLocked(store.getState())).toBe(true);
    });

    it('should hide the content from screen readers', async () => {
        await renderLockedApp();

        expect(screen.queryByLabelText('Reason')).toBeNull();
    });

    it('should hide the content in the app switcher', async () => {
        const {services} = await renderApp({requireAppLock: true});

        await act(async () => services.setForeground(false));

        expect(screen.getByLabelText('Reason', {includeHiddenElements: true})).not.toBeVisible();
    });

    it('should keep typed text', async () => {
        await renderLockedApp();
        authenticateAsync.mockResolvedValue({success: true});

        await fireEventAsync.press(screen.getByRole('button', {name: 'Unlock'}));

        expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Missing signature');
    });

    it('should not repeat a cancelled prompt', async () => {
        const {services} = await renderLockedApp();

        await returnFromBackground(services, 1000);

        expect(authenticateAsync).toHaveBeenCalledTimes(1);
    });

    it('should not announce a notification while locked', async () => {
        const {store} = await renderLockedApp();

        await act(() => store.dispatch(presentNotification(buildNotification())));

        expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
    });

    it('should name no document in a system notification', async () => {
        const {store, services} = await renderApp({requireAppLock: true});
        const showNotification = jest.spyOn(services.notifications, 'showNotification');
        await act(async () => services.setForeground(false));

        await act(() => store.dispatch(presentNotification(buildNotification())));

        expect(showNotification.mock.calls[0][0].text).toBe('You have a new notification. Open Paraph to read it.');
    });

    it('should explain a failed authentication', async () => {
        authenticateAsync.mockResolvedValue({success: false, error: 'lockout'});

        await renderLockedApp();

        expect(screen.getByText(/could not confirm that it is you/)).toBeOnTheScreen();
    });

    it('should ask for a passcode when the lock is required', async () => {
        getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

        await renderLockedApp();

        expect(screen.getByText(/needs a passcode/)).toBeOnTheScreen();
    });

    it('should turn the user\'s own lock off when the passcode was removed', async () => {
        const {services, store} = await renderWithOwnLock();
        getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

        await returnFromBackground(services, 60_000);

        expect(selectIsAppLockEnabled(store.getState())).toBe(false);
    });

    it('should stay on when the prompt to turn it off is cancelled', async () => {
        const {store} = await renderWithOwnLock();

        await fireEventAsync.press(screen.getByTestId('profile.app_lock.row'));

        expect(selectIsAppLockEnabled(store.getState())).toBe(true);
    });

    it('should sign out without an unlock', async () => {
        const {store} = await renderLockedApp();

        await fireEventAsync.press(screen.getByRole('button', {name: 'Sign out'}));

        expect(selectCurrentUser(store.getState())).toBeUndefined();
    });
});

describe('screen protection', () => {
    it.each([true, false])('should follow blockScreenCapture: %s', async (blockScreenCapture) => {
        await renderApp({blockScreenCapture});

        expect(windowState.isCaptureBlocked).toBe(blockScreenCapture);
    });

    it('should use the platform\'s app switcher protection with the app lock', async () => {
        await renderApp({requireAppLock: true});

        expect(windowState).toEqual(Platform.select({
            ios: {isCaptureBlocked: false, blurIntensity: 1},
            android: {isCaptureBlocked: true, blurIntensity: 0},
        }));
    });
});

describe('signOut', () => {
    it('should end the screen protection', async () => {
        const {store} = await renderApp({blockScreenCapture: true});

        await act(() => store.dispatch(signOut()));

        expect(windowState).toEqual({isCaptureBlocked: false, blurIntensity: 0});
    });

    it('should clear the cookies', async () => {
        const {store} = await renderApp();
        NativeModules.Networking.clearCookies.mockClear();

        await act(() => store.dispatch(signOut()));

        expect(NativeModules.Networking.clearCookies).toHaveBeenCalled();
    });
});

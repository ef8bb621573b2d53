import {authenticateAsync, getEnrolledLevelAsync, SecurityLevel} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import {Networking, Platform} from 'react-native';

import type {DeviceSecurityService} from '@typings/platform/device_security';

declare module 'react-native' {

    /** A public export that the default type declarations omit. */
    export const Networking: {clearCookies(callback: () => void): void};
}

const MAX_BLUR_INTENSITY = 1;
const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

function setCaptureBlocked(isBlocked: boolean) {
    return isBlocked ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}

export const deviceSecurity: DeviceSecurityService = {
    async authenticateOwner(texts) {
        if (await getEnrolledLevelAsync() === SecurityLevel.NONE) {
            return 'no_passcode';
        }
        const result = await authenticateAsync(texts);
        if (result.success) {
            return 'authenticated';
        }
        return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },

    async setScreenProtection({isCaptureBlocked, isHiddenInAppSwitcher}) {
        // Android has one window flag for both.
        if (Platform.OS === 'android') {
            await setCaptureBlocked(isCaptureBlocked || isHiddenInAppSwitcher);
            return;
        }

        // Each enable call adds observers, so the previous ones are removed first. The native calls run in order.
        await Promise.all([
            setCaptureBlocked(isCaptureBlocked),
            ScreenCapture.disableAppSwitcherProtectionAsync(),
            isHiddenInAppSwitcher && ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        ]);
    },

    clearCookies: () => Networking.clearCookies(() => undefined),
};

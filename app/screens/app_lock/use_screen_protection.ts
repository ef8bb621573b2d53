import {useEffect, useEffectEvent} from 'react';

import {useServices} from '@context/services';
import {useAppSelector} from '@hooks/store';
import {selectIsForeground} from '@selectors/device';
import {logError} from '@utils/logger';

import type {ScreenProtection} from '@typings/platform/device_security';

/** Applies `protection` to the app's window. */
export function useScreenProtection({isCaptureBlocked, isHiddenInAppSwitcher}: ScreenProtection) {
    const {deviceSecurity} = useServices();
    const isForeground = useAppSelector(selectIsForeground);
    const applyProtection = useEffectEvent((protection: ScreenProtection) => {
        deviceSecurity.setScreenProtection(protection).catch((cause) => logError('screen protection failed', cause));
    });

    // The call fails without a visible window, so it is repeated on each return to the foreground.
    useEffect(() => {
        if (isForeground) {
            applyProtection({isCaptureBlocked, isHiddenInAppSwitcher});
        }
    }, [isCaptureBlocked, isHiddenInAppSwitcher, isForeground]);

    // Android can replace the window while JavaScript keeps running. Without a reset, the new one counts as protected.
    useEffect(() => () => applyProtection({isCaptureBlocked: false, isHiddenInAppSwitcher: false}), []);
}

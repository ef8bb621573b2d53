import {setupListeners} from '@reduxjs/toolkit/query/react';

import {selectIsOnline} from '@selectors/device';
import {connectivityChanged, foregroundChanged} from '@store/device';

import type {ManagerContext} from './manager';

/** Reports connectivity and foreground changes to the store and to RTK Query, which refetches on both. */
export function startDeviceManager({dispatch, getState, services}: ManagerContext) {
    return setupListeners(dispatch, (_dispatch, {onOnline, onOffline, onFocus, onFocusLost}) => {
        const unsubscribeFromConnectivity = services.subscribeToConnectivity((isOnline) => {
            if (isOnline !== selectIsOnline(getState())) {
                dispatch(connectivityChanged(isOnline));
                dispatch(isOnline ? onOnline() : onOffline());
            }
        });
        const unsubscribeFromForeground = services.subscribeToForeground((isForeground) => {
            dispatch(foregroundChanged(isForeground));
            dispatch(isForeground ? onFocus() : onFocusLost());
        });

        return () => {
            unsubscribeFromConnectivity();
            unsubscribeFromForeground();
        };
    });
}

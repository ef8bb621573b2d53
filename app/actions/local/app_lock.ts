import {commonMessages} from '@i18n/common_messages';
import {getIntl} from '@i18n/get_intl';
import {selectLanguage} from '@selectors/session';
import {appUnlocked} from '@store/app_lock';
import {settingsChanged} from '@store/settings';
import {logError} from '@utils/logger';

import type {AppThunk} from '@store/create_store';
import type {AuthenticationResult} from '@typings/platform/device_security';
import type {AppError} from '@typings/result';

const ERRORS_BY_RESULT: Partial<Record<AuthenticationResult, AppError>> = {
    failed: {code: 'unlock_failed'},
    no_passcode: {code: 'passcode_missing'},
};

function authenticateOwner(): AppThunk<AuthenticationResult> {
    return async (dispatch, getState, {services}) => {
        const intl = getIntl(selectLanguage(getState(), services.getDeviceLanguage()));
        const result = await services.deviceSecurity.authenticateOwner({
            promptMessage: intl.formatMessage({id: 'app_lock.prompt', defaultMessage: 'Confirm that it is you'}),
            cancelLabel: intl.formatMessage(commonMessages.cancel),
        }).catch((cause) => {
            logError('authenticating the device owner failed', cause);
            return 'failed' as const;
        });

        if (result === 'authenticated') {
            dispatch(appUnlocked());
        } else if (result === 'no_passcode') {
            // Only the owner can remove the passcode, so that ends the user's own lock. A required lock stays.
            dispatch(settingsChanged({isAppLockEnabled: false}));
        }
        return result;
    };
}

/** Returns the error to show. A cancelled prompt has none. */
export function unlockApp(): AppThunk<AppError | undefined> {
    return async (dispatch) => ERRORS_BY_RESULT[await dispatch(authenticateOwner())];
}

/** Turning the lock on proves that the user can pass it. Turning it off needs the owner too. */
export function setAppLockEnabled(isAppLockEnabled: boolean): AppThunk<AppError | undefined> {
    return async (dispatch) => {
        const result = await dispatch(authenticateOwner());
        if (result === 'authenticated') {
            dispatch(settingsChanged({isAppLockEnabled}));
        }
        return ERRORS_BY_RESULT[result];
    };
}

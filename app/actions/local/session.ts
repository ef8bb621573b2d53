import {api} from '@client/rest/api';
import {selectCurrentUser} from '@selectors/session';
import {sessionEnded, sessionStarted} from '@store/session';

import {loadOutbox} from './outbox';

import type {AppThunk} from '@store/create_store';
import type {User} from '@typings/api';
import type {AppError} from '@typings/result';

/** Loads the user's stored rows, then shows the signed-in app. Runs after sign-in and on each start. */
export function startSession(user: User): AppThunk {
    return async (dispatch) => {
        await dispatch(loadOutbox(user));
        dispatch(sessionStarted(user));
    };
}

/** Clears the tokens and the cache. The outbox rows stay on the device. */
export function endSession(cause?: AppError): AppThunk {
    return async (dispatch, _getState, {credentialStorage}) => {
        dispatch(sessionEnded(cause));
        await credentialStorage.clearCredentials().finally(() => dispatch(api.util.resetApiState()));
    };
}

/** The iOS keychain outlives an uninstall, so the stored user and the stored tokens must agree. */
export function restoreSession(): AppThunk {
    return async (dispatch, getState, {credentialStorage}) => {
        await credentialStorage.loadCredentials();
        const user = selectCurrentUser(getState());
        const credentials = credentialStorage.getCredentials();

        if (user && user.id === credentials?.userId) {
            await dispatch(startSession(user));
        } else if (user || credentials) {
            await dispatch(endSession());
        }
    };
}

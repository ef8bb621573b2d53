import {api} from '@client/rest/api';
import {selectCurrentUser} from '@selectors/session';
import {sessionEnded, sessionStarted} from '@store/session';
import {logError} from '@utils/logger';

import {clearDocumentCache} from './document_cache';
import {loadDrafts} from './drafts';
import {loadOutbox} from './outbox';
import {deleteOrphanedFiles} from './outbox_files';

import type {AppThunk} from '@store/create_store';
import type {User} from '@typings/api';
import type {AppError} from '@typings/result';

/** Loads the user's stored rows, then shows the signed-in app. Runs after sign-in and on each start. */
export function startSession(user: User): AppThunk {
    return async (dispatch) => {
        await dispatch(loadOutbox(user));
        await dispatch(loadDrafts(user));
        dispatch(sessionStarted(user));
    };
}

/** Clears the tokens, the cache and the cookies. Outbox items and drafts stay on the device. */
export function endSession(cause?: AppError): AppThunk {
    return async (dispatch, _getState, {credentialStorage, services}) => {
        dispatch(sessionEnded(cause));
        await credentialStorage.clearCredentials().catch((error) => logError('deleting the tokens failed', error));
        dispatch(api.util.resetApiState());
        await dispatch(clearDocumentCache()).catch((error) => logError('clearing the cache failed', error));
        services.deviceSecurity.clearCookies();
    };
}

/** The iOS keychain outlives an uninstall, so the stored user and the stored tokens must agree. */
export function restoreSession(): AppThunk {
    return async (dispatch, getState, {credentialStorage}) => {
        await dispatch(deleteOrphanedFiles()).catch((cause) => logError('deleting orphaned files failed', cause));
        await credentialStorage.loadCredentials();
        const user = selectCurrentUser(getState());
        const credentials = credentialStorage.getCredentials();

        if (user && user.id === credentials?.userId) {
            await dispatch(startSession(user));
        } else {
            // This also completes a sign-out that a kill interrupted.
            await dispatch(endSession());
        }
    };
}

import {selectCurrentUser} from '@selectors/session';
import {userChanged} from '@store/session';

import type {AppThunk} from '@store/create_store';
import type {ProfileChanges, User} from '@typings/api';
import type {Result} from '@typings/result';

export function refreshCurrentUser(): AppThunk {
    return async (dispatch, getState, {client}) => {
        const storedUser = selectCurrentUser(getState());
        const {data: user} = await client.sendRequest((http) => http.GET('/me'));

        // A setting that changed during the request is newer than the response.
        if (user && selectCurrentUser(getState()) === storedUser) {
            dispatch(userChanged(user));
        }
    };
}

function applyChanges(userId: string, changes: ProfileChanges): AppThunk {
    return async (dispatch, getState) => {
        const user = selectCurrentUser(getState());
        if (user?.id === userId) {
            dispatch(userChanged({...user, ...changes, notifyPrefs: {...user.notifyPrefs, ...changes.notifyPrefs}}));
        }
    };
}

/** Applies `changes` at once, and restores `previousValues` if the server does not store them. */
export function updateProfile(changes: ProfileChanges, previousValues: ProfileChanges): AppThunk<Result<User>> {
    return async (dispatch, getState, {client}) => {
        const user = selectCurrentUser(getState());
        if (!user) {
            return {error: {code: 'unauthenticated'}};
        }

        dispatch(applyChanges(user.id, changes));
        const result = await client.sendRequest((http) => http.PATCH('/me', {body: changes}));
        if (result.error) {
            dispatch(applyChanges(user.id, previousValues));
        }
        return result;
    };
}

import {isAnyOf} from '@reduxjs/toolkit';

import {refreshCurrentUser} from '@actions/remote/profile';
import {selectIsForeground, selectIsOnline} from '@selectors/device';
import {selectCurrentUser} from '@selectors/session';
import {connectivityChanged, foregroundChanged} from '@store/device';
import {sessionStarted} from '@store/session';

import type {ManagerContext} from './manager';

/** Keeps the stored user current, because administrators change roles, departments and environment policies. */
export function startProfileManager({dispatch, getState, startListening}: ManagerContext) {
    return startListening({
        matcher: isAnyOf(sessionStarted, foregroundChanged, connectivityChanged),
        effect() {
            const state = getState();
            if (selectCurrentUser(state) && selectIsOnline(state) && selectIsForeground(state)) {
                dispatch(refreshCurrentUser());
            }
        },
    });
}

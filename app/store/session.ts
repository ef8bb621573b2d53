import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {User} from '@typings/api';
import type {AppError} from '@typings/result';

type SessionState = {
    user?: User;

    /** Fills in the sign-in form and keeps its language after a session ends. */
    lastAccount?: {host: string; email: string; language: User['language']};

    /** Why the last session ended, unless the user signed out. */
    endCause?: AppError;
};

const initialState: SessionState = {};

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionStarted: (_state, {payload: user}: PayloadAction<User>) => ({user}),
        userChanged(state, {payload: user}: PayloadAction<User>) {
            if (state.user?.id === user.id) {
                state.user = user;
            }
        },
        sessionEnded: ({user, lastAccount}, {payload: endCause}: PayloadAction<AppError | undefined>) => ({
            lastAccount: user ? {host: user.envHost, email: user.email, language: user.language} : lastAccount,
            endCause,
        }),
    },
});

export const {sessionStarted, userChanged, sessionEnded} = sessionSlice.actions;

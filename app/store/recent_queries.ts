import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

const MAX_RECENT_QUERY_COUNT = 5;

const initialState: string[] = [];

/** The signed-in user's last search queries, newest first. */
export const recentQueriesSlice = createSlice({
    name: 'recentQueries',
    initialState,
    reducers: {
        recentQueryAdded(queries, {payload}: PayloadAction<string>) {
            return [...new Set([payload, ...queries])].slice(0, MAX_RECENT_QUERY_COUNT);
        },
        recentQueryRemoved: (queries, {payload}: PayloadAction<string>) => queries.filter((query) => query !== payload),
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
    },
});

export const {recentQueryAdded, recentQueryRemoved} = recentQueriesSlice.actions;

import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

import type {Draft} from '@typings/offline';

export const draftsAdapter = createEntityAdapter<Draft>();

/** Mirrors the signed-in user's draft rows. */
export const draftsSlice = createSlice({
    name: 'drafts',
    initialState: draftsAdapter.getInitialState(),
    reducers: {
        draftsLoaded: draftsAdapter.setAll,
        draftSaved: draftsAdapter.setOne,
        draftDeleted: draftsAdapter.removeOne,
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => draftsAdapter.getInitialState());
    },
});

export const {draftsLoaded, draftSaved, draftDeleted} = draftsSlice.actions;

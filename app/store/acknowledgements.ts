import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

type Acknowledgement = {documentId: string; version: number; eventCount: number};

const initialState: Record<string, Acknowledgement> = {};

/** The last acknowledged change of each document, so that a form and the screen under it ask only once. */
export const acknowledgementsSlice = createSlice({
    name: 'acknowledgements',
    initialState,
    reducers: {
        changeAcknowledged(state, {payload}: PayloadAction<Acknowledgement>) {
            state[payload.documentId] = payload;
        },
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
    },
});

export const {changeAcknowledged} = acknowledgementsSlice.actions;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

import type {Document} from '@typings/api';

const initialState: Document[] = [];

/** The documents selected for a bulk action, each with the version that its row showed at that moment. */
export const selectionSlice = createSlice({
    name: 'selection',
    initialState,
    reducers: {
        documentSelected: (documents, {payload}: PayloadAction<Document>) => [...documents, payload],
        documentDeselected: (documents, {payload}: PayloadAction<string>) => documents.filter(({id}) => id !== payload),
        selectionCleared: () => initialState,
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
    },
});

export const {documentSelected, documentDeselected, selectionCleared} = selectionSlice.actions;

import {createSlice} from '@reduxjs/toolkit';

import {documentTypesApi} from '@client/rest/document_types';
import {tasksApi} from '@client/rest/tasks';

import {sessionEnded} from './session';

import type {Page} from '@client/rest/api';
import type {DocumentType, InboxTask} from '@typings/api';

/** Keeps the persisted state well under Android's limit of 2 MB per AsyncStorage row. */
const MAX_STORED_TASK_COUNT = 200;

export type OfflineResponses = {
    inbox?: InboxTask[];
    documentTypes?: Page<DocumentType>;
};

const initialState: OfflineResponses = {};

/** The last response of each endpoint that works offline. `useOfflineQuery` reads it. */
export const offlineSlice = createSlice({
    name: 'offline',
    initialState,
    reducers: {},
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
        builder.addMatcher(tasksApi.endpoints.getInbox.matchFulfilled, (state, {payload}) => {
            state.inbox = payload.slice(0, MAX_STORED_TASK_COUNT);
        });
        builder.addMatcher(documentTypesApi.endpoints.getDocumentTypes.matchFulfilled, (state, {payload}) => {
            state.documentTypes = payload;
        });
    },
});

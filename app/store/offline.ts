import {createSlice} from '@reduxjs/toolkit';

import {documentTypesApi} from '@client/rest/document_types';
import {filtersApi} from '@client/rest/filters';
import {foldersApi} from '@client/rest/folders';
import {tasksApi} from '@client/rest/tasks';
import {MAX_STORED_RESPONSE_BYTES} from '@constants/cache_limits';
import {takeWithinBudget} from '@utils/byte_budget';

import {documentHidden} from './document_cache';
import {sessionEnded} from './session';

import type {Page} from '@client/rest/api';
import type {DocumentType, Folder, InboxTask, SavedFilter} from '@typings/api';

export type OfflineResponses = {
    inbox?: InboxTask[];
    documentTypes?: Page<DocumentType>;
    folders?: Page<Folder>;
    filters?: Page<SavedFilter>;
};

const initialState: OfflineResponses = {};

function limitPage<Item>(page: Page<Item>) {
    return {...page, items: takeWithinBudget(page.items, MAX_STORED_RESPONSE_BYTES)};
}

/** The last response of each endpoint that works offline. `useOfflineQuery` reads it. */
export const offlineSlice = createSlice({
    name: 'offline',
    initialState,
    reducers: {},
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
        builder.addCase(documentHidden, (state, {payload: documentId}) => {
            state.inbox = state.inbox?.filter((task) => task.documentId !== documentId);
        });
        builder.addMatcher(tasksApi.endpoints.getInbox.matchFulfilled, (state, {payload}) => {
            state.inbox = takeWithinBudget(payload, MAX_STORED_RESPONSE_BYTES);
        });
        builder.addMatcher(documentTypesApi.endpoints.getDocumentTypes.matchFulfilled, (state, {payload}) => {
            state.documentTypes = limitPage(payload);
        });
        builder.addMatcher(foldersApi.endpoints.getFolders.matchFulfilled, (state, {payload}) => {
            state.folders = limitPage(payload);
        });
        builder.addMatcher(filtersApi.endpoints.getFilters.matchFulfilled, (state, {payload}) => {
            state.filters = limitPage(payload);
        });
    },
});

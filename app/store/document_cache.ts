import {createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {documentsApi} from '@client/rest/documents';

import {sessionEnded} from './session';

import type {CachedDocument} from '@typings/offline';

export type CacheEntry = CachedDocument & {

    /** The size of the stored row before encryption. */
    rowByteCount: number;
};

/** Orders the most recently opened document first and the prefetched ones last. */
export const documentCacheAdapter = createEntityAdapter<CacheEntry>({
    sortComparer: (left, right) => (right.openedAt ?? 0) - (left.openedAt ?? 0),
});

type CacheState = {
    isLoaded: boolean;

    /** Documents that the server refused to show. RTK Query keeps the data of a query whose refetch failed. */
    hiddenDocumentIds: string[];
};

const initialState = documentCacheAdapter.getInitialState<CacheState>({isLoaded: false, hiddenDocumentIds: []});

function unhideDocument(state: CacheState, documentId: string) {
    state.hiddenDocumentIds = state.hiddenDocumentIds.filter((id) => id !== documentId);
}

/** Mirrors the signed-in user's cached document rows. */
export const documentCacheSlice = createSlice({
    name: 'documentCache',
    initialState,
    reducers: {

        // A document that was opened while the rows were loading keeps its newer entry.
        documentCacheLoaded(state, {payload: entries}: PayloadAction<CacheEntry[]>) {
            documentCacheAdapter.addMany(state, entries);
            state.isLoaded = true;
        },
        documentCached(state, {payload: entry}: PayloadAction<CacheEntry>) {
            documentCacheAdapter.setOne(state, entry);
            unhideDocument(state, entry.id);
        },
        documentHidden(state, {payload: documentId}: PayloadAction<string>) {
            state.hiddenDocumentIds.push(documentId);
        },
        documentsEvicted: documentCacheAdapter.removeMany,
        documentCacheCleared: documentCacheAdapter.removeAll,
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);

        // A document that is too large for a row is never cached.
        builder.addMatcher(documentsApi.endpoints.getDocument.matchFulfilled, (state, {payload: document}) => {
            unhideDocument(state, document.id);
        });
    },
});

export const {
    documentCacheLoaded,
    documentCached,
    documentHidden,
    documentsEvicted,
    documentCacheCleared,
} = documentCacheSlice.actions;

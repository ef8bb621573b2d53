import {createSelector} from '@reduxjs/toolkit';

import {MAX_PREFETCHED_TASK_COUNT} from '@constants/cache_limits';
import {documentCacheAdapter} from '@store/document_cache';

import type {RootState} from '@store/create_store';

export const {
    selectAll: selectCacheEntries,
    selectById: selectCacheEntry,
} = documentCacheAdapter.getSelectors((state: RootState) => state.documentCache);

export const selectIsCacheLoaded = (state: RootState) => state.documentCache.isLoaded;

export function selectIsDocumentHidden(state: RootState, documentId: string) {
    return state.documentCache.hiddenDocumentIds.includes(documentId);
}

/** The opened documents, most recent first. */
export const selectRecentDocuments = createSelector(selectCacheEntries, (entries) => (
    entries.filter((entry) => entry.openedAt !== undefined).map((entry) => entry.document)
));

export function selectTasksToPrefetch(state: RootState) {
    return state.offline.inbox?.slice(0, MAX_PREFETCHED_TASK_COUNT) ?? [];
}

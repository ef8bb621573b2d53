import {cacheDocument, evictDocuments, hideDocument, loadDocumentCache} from '@actions/local/document_cache';
import {invalidateDocument} from '@client/rest/documents';
import {tasksApi} from '@client/rest/tasks';
import {MAX_PAGE_SIZE} from '@contract/limits';
import {selectCacheEntries, selectCacheEntry, selectTasksToPrefetch} from '@selectors/document_cache';
import {isTransientError} from '@utils/errors';
import {hasPageImages} from '@utils/files';

import type {AppThunk} from '@store/create_store';
import type {DocumentRevision} from '@typings/api';
import type {CachedDocument} from '@typings/offline';

/** Evicts the prefetched documents that were never opened and no longer have a task. */
function evictUnneededDocuments(): AppThunk {
    return (dispatch, getState) => {
        const taskDocumentIds = selectTasksToPrefetch(getState()).map((task) => task.documentId);
        const prefetchedIds = selectCacheEntries(getState()).filter((entry) => !entry.openedAt).map(({id}) => id);
        return dispatch(evictDocuments(prefetchedIds.filter((id) => !taskDocumentIds.includes(id))));
    };
}

function isOutdated({document}: CachedDocument, revision: DocumentRevision) {
    // A file without page images is read through its text, whose extraction does not change the version.
    const lacksText = document.files.some((file) => !hasPageImages(file) && file.textExtractionStatus === 'pending');
    return lacksText || document.version !== revision.version || document.commentCount !== revision.commentCount;
}

/** Removes the cached documents that the user can no longer read, and returns the ids of those to fetch again. */
function revalidateDocuments(): AppThunk<string[]> {
    return async (dispatch, getState, {client}) => {
        const entries = selectCacheEntries(getState()).slice(0, MAX_PAGE_SIZE);
        if (entries.length === 0) {
            return [];
        }
        const body = {documentIds: entries.map((entry) => entry.id)};
        const {data, error} = await client.sendRequest((http) => http.POST('/offline/revalidate', {body}));
        if (error) {
            return [];
        }

        const outdatedIds: string[] = [];
        for (const entry of entries) {
            const revision = data.items.find(({id}) => id === entry.id);
            if (!revision) {
                await dispatch(hideDocument(entry.id));
                dispatch(invalidateDocument(entry.id));
            } else if (isOutdated(entry, revision) || entry.hasUnreportedView) {
                outdatedIds.push(entry.id);
            }
        }
        return outdatedIds;
    };
}

/** Fetches one document at a time, and stops when the server is unreachable. */
function fetchDocuments(documentIds: Set<string>): AppThunk {
    return async (dispatch, getState, {client}) => {
        for (const id of documentIds) {
            // The regular route records in the audit log the view that happened offline.
            const hasUnreportedView = selectCacheEntry(getState(), id)?.hasUnreportedView;
            const path = hasUnreportedView ? '/documents/{id}' : '/offline/documents/{id}';
            const {data, error} = await client.sendRequest((http) => http.GET(path, {params: {path: {id}}}));

            if (!error) {
                await dispatch(cacheDocument(data, {hasUnreportedView: false}));
            } else if (isTransientError(error) || error.status === 401) {
                return;
            }
        }
    };
}

/** Brings the cached documents up to date, and adds those behind open tasks. */
export function syncCachedDocuments(): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(evictUnneededDocuments());
        const outdatedIds = await dispatch(revalidateDocuments());

        // A reassignment opens a task without changing the document's version.
        const uncachedTasks = selectTasksToPrefetch(getState()).filter((task) => (
            selectCacheEntry(getState(), task.documentId)?.document.currentUserTask?.id !== task.id
        ));
        await dispatch(fetchDocuments(new Set([...uncachedTasks.map((task) => task.documentId), ...outdatedIds])));
    };
}

/** Stores the current Inbox and its documents. Files wait for the foreground: a background task gets about 30 s. */
export function refreshStoredInbox(): AppThunk {
    return async (dispatch) => {
        await dispatch(tasksApi.endpoints.getInbox.initiate(undefined, {subscribe: false, forceRefetch: true}));
        await dispatch(loadDocumentCache());
        await dispatch(syncCachedDocuments());
    };
}

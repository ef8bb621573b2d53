import {api} from '@client/rest/api';
import {DOCUMENT_ROWS_BUDGET_BYTES, MAX_DOCUMENT_ROW_BYTES, MAX_RECENT_DOCUMENT_COUNT} from '@constants/cache_limits';
import {
    selectCacheEntries,
    selectCacheEntry,
    selectIsCacheLoaded,
    selectIsDocumentHidden,
} from '@selectors/document_cache';
import {selectCurrentUser, selectIsSignedInAs} from '@selectors/session';
import {
    documentCacheCleared,
    documentCached,
    documentCacheLoaded,
    documentHidden,
    documentsEvicted,
    type CacheEntry,
} from '@store/document_cache';
import {getJsonByteCount, takeWithinBudget} from '@utils/byte_budget';
import {CACHE_DIRECTORY, getDocumentCacheDirectory} from '@utils/cache_paths';

import type {AppThunk} from '@store/create_store';
import type {DocumentDetail} from '@typings/api';
import type {CachedDocument} from '@typings/offline';

type EntryChanges = Omit<CachedDocument, 'id' | 'document'>;

export function evictDocuments(documentIds: string[]): AppThunk {
    return async (dispatch, getState, {rows, services}) => {
        const owner = selectCurrentUser(getState());
        if (!owner || documentIds.length === 0) {
            return;
        }
        dispatch(documentsEvicted(documentIds));
        await Promise.all(documentIds.flatMap((documentId) => [
            rows.deleteRow(owner, 'document', documentId),
            services.files.deleteDirectory(getDocumentCacheDirectory(documentId)),
        ]));
    };
}

/** Loads the rows, and deletes the files that an interrupted eviction or a late download left without a row. */
export function loadDocumentCache(): AppThunk {
    return async (dispatch, getState, {rows, services}) => {
        const owner = selectCurrentUser(getState());
        if (!owner || selectIsCacheLoaded(getState())) {
            return;
        }
        const directoryNames = await services.files.listDirectory(CACHE_DIRECTORY);
        const entries = await rows.readRows(owner, 'document');
        if (selectIsSignedInAs(getState(), owner)) {
            dispatch(documentCacheLoaded(entries));
            await dispatch(evictDocuments(directoryNames.filter((name) => !selectCacheEntry(getState(), name))));
        }
    };
}

/** Deletes the cached documents and files of every user. */
export function clearDocumentCache(): AppThunk {
    return async (dispatch, _getState, {rows, services}) => {
        dispatch(documentCacheCleared());
        await Promise.all([rows.deleteRowsOfAllOwners('document'), services.files.deleteDirectory(CACHE_DIRECTORY)]);
    };
}

/** Removes a document that the user may no longer read. */
export function hideDocument(documentId: string): AppThunk {
    return async (dispatch, getState) => {
        if (!selectIsDocumentHidden(getState(), documentId)) {
            dispatch(documentHidden(documentId));
            dispatch(api.util.invalidateTags(['Inbox', 'Folders', 'DocumentList']));
        }
        await dispatch(evictDocuments([documentId]));
    };
}

function findExcessEntryIds(entries: CacheEntry[]) {
    const candidates = entries.filter(({openedAt}, index) => index < MAX_RECENT_DOCUMENT_COUNT || !openedAt);
    const keptEntries = takeWithinBudget(candidates, DOCUMENT_ROWS_BUDGET_BYTES, (entry) => entry.rowByteCount);
    return entries.filter((entry) => !keptEntries.includes(entry)).map((entry) => entry.id);
}

/** Stores a document and evicts the entries that exceed the limits. A late response never replaces a newer version. */
export function cacheDocument(received: DocumentDetail, changes: EntryChanges): AppThunk {
    return async (dispatch, getState, {rows}) => {
        const owner = selectCurrentUser(getState());
        const stored = selectCacheEntry(getState(), received.id);
        const document = stored && stored.document.version > received.version ? stored.document : received;
        const entry = {...stored, ...changes, id: document.id, document, rowByteCount: getJsonByteCount(document)};
        if (!owner || entry.rowByteCount > MAX_DOCUMENT_ROW_BYTES) {
            // Evicting on each refetch would delete the files that are on screen.
            await dispatch(evictDocuments(stored ? [stored.id] : []));
            return;
        }

        dispatch(documentCached(entry));
        await Promise.all([
            rows.writeRow(owner, 'document', entry),
            dispatch(evictDocuments(findExcessEntryIds(selectCacheEntries(getState())))),
        ]);
    };
}

/** Repeats a failed `write` once after clearing the cache, because unsent work cannot be downloaded again. */
export function writeWithCacheEviction(write: () => Promise<void>): AppThunk {
    return (dispatch) => write().catch(async () => {
        await dispatch(clearDocumentCache());
        await write();
    });
}

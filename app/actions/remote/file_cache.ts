import {MIN_FREE_BYTES, PREFETCHED_FILES_BUDGET_BYTES, RECENT_FILES_BUDGET_BYTES} from '@constants/cache_limits';
import {selectCacheEntries, selectCacheEntry} from '@selectors/document_cache';
import {takeWithinBudget} from '@utils/byte_budget';
import {getDocumentCacheDirectory} from '@utils/cache_paths';

import {cacheFileForOffline} from './files';

import type {AppThunk} from '@store/create_store';
import type {CachedDocument} from '@typings/offline';

function takeFiles(entries: CachedDocument[], budgetBytes: number) {
    const files = entries.flatMap(({document}) => document.files.map((file) => ({documentId: document.id, file})));
    return takeWithinBudget(files, budgetBytes, ({file}) => file.byteCount);
}

function listFilesWithinBudgets(entries: CachedDocument[]) {
    return [
        ...takeFiles(entries.filter((entry) => entry.openedAt), RECENT_FILES_BUDGET_BYTES),
        ...takeFiles(entries.filter((entry) => !entry.openedAt), PREFETCHED_FILES_BUDGET_BYTES),
    ];
}

/** Deletes the files that were replaced or no longer fit a budget. The last opened document may still be on screen. */
function deleteExcessFiles(): AppThunk {
    return async (_dispatch, getState, {services: {files}}) => {
        const entries = selectCacheEntries(getState());
        const keptFileIds = new Set(listFilesWithinBudgets(entries).map(({file}) => file.id));

        await Promise.all(entries.slice(1).map(async (entry) => {
            const directory = getDocumentCacheDirectory(entry.id);
            const excessFileIds = (await files.listDirectory(directory)).filter((id) => !keptFileIds.has(id));
            await Promise.all(excessFileIds.map((fileId) => files.deleteDirectory(`${directory}/${fileId}`)));
        }));
    };
}

/** Downloads the files of the cached documents one at a time, and stops when the server is unreachable. */
export function syncCachedFiles(): AppThunk {
    return async (dispatch, getState, {services}) => {
        await dispatch(deleteExcessFiles());

        for (const {documentId, file} of listFilesWithinBudgets(selectCacheEntries(getState()))) {
            const hasSpace = await services.files.getFreeByteCount() - file.byteCount >= MIN_FREE_BYTES;
            if (hasSpace && selectCacheEntry(getState(), documentId)) {
                const {error} = await dispatch(cacheFileForOffline(documentId, file));
                if (error && error.status === undefined) {
                    return;
                }
            }
        }
    };
}

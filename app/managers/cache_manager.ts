import {isAnyOf, isRejectedWithValue, type PayloadAction} from '@reduxjs/toolkit';

import {cacheDocument, hideDocument, loadDocumentCache} from '@actions/local/document_cache';
import {syncCachedDocuments} from '@actions/remote/document_cache';
import {syncCachedFiles} from '@actions/remote/file_cache';
import {documentsApi} from '@client/rest/documents';
import {tasksApi} from '@client/rest/tasks';
import {selectIsForeground, selectIsOnline} from '@selectors/device';
import {selectCacheEntry, selectIsCacheLoaded} from '@selectors/document_cache';
import {connectivityChanged} from '@store/device';
import {documentCacheLoaded} from '@store/document_cache';
import {outboxItemSaved} from '@store/outbox';
import {sessionStarted} from '@store/session';
import {isTransientError, toAppError} from '@utils/errors';
import {logError} from '@utils/logger';

import type {ManagerContext} from './manager';
import type {AppError} from '@typings/result';

const {getDocument} = documentsApi.endpoints;

function isFailedRequest(action: unknown): action is PayloadAction<AppError> {
    return isRejectedWithValue(action);
}

/** Returns a function that starts `run`. All the calls that arrive during a run cause one more run after it. */
function createRunScheduler(run: () => Promise<void>) {
    let lastRun = Promise.resolve();
    let isScheduled = false;

    return function scheduleRun() {
        if (isScheduled) {
            return;
        }
        isScheduled = true;
        lastRun = lastRun.then(() => {
            isScheduled = false;
            return run();
        }).catch((cause) => logError('synchronizing the document cache failed', cause));
    };
}

/** Keeps the opened documents, and those behind open tasks, available offline. */
export function startCacheManager({dispatch, getState, startListening}: ManagerContext) {
    let isStopped = false;

    function canSync() {
        const state = getState();
        return !isStopped && selectIsOnline(state) && selectIsForeground(state) && selectIsCacheLoaded(state);
    }

    // Files have their own scheduler, so that a long download never delays a revalidation.
    const scheduleFileSync = createRunScheduler(async () => {
        if (canSync()) {
            await dispatch(syncCachedFiles());
        }
    });
    const scheduleDocumentSync = createRunScheduler(async () => {
        if (canSync()) {
            await dispatch(syncCachedDocuments());
            scheduleFileSync();
        }
    });

    async function hideForbiddenDocument(error: AppError | undefined) {
        if (error?.code === 'document_read_forbidden' && error.details?.documentId) {
            await dispatch(hideDocument(String(error.details.documentId)));
        }
    }

    startListening({actionCreator: sessionStarted, effect: () => dispatch(loadDocumentCache())});
    startListening({
        matcher: isAnyOf(documentCacheLoaded, connectivityChanged, tasksApi.endpoints.getInbox.matchFulfilled),
        effect: scheduleDocumentSync,
    });
    startListening({
        matcher: getDocument.matchFulfilled,
        async effect({payload: document}) {
            await dispatch(cacheDocument(document, {openedAt: Date.now(), hasUnreportedView: false}));
            scheduleFileSync();
        },
    });
    startListening({
        matcher: getDocument.matchRejected,
        async effect({payload: error, meta}) {
            const entry = selectCacheEntry(getState(), meta.arg.originalArgs);
            if (entry && error && isTransientError(toAppError(error))) {
                await dispatch(cacheDocument(entry.document, {openedAt: Date.now(), hasUnreportedView: true}));
            }
        },
    });
    startListening({matcher: isFailedRequest, effect: ({payload: error}) => hideForbiddenDocument(error)});
    startListening({actionCreator: outboxItemSaved, effect: ({payload: item}) => hideForbiddenDocument(item.error)});

    return () => {
        isStopped = true;
    };
}

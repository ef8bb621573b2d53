import {
    combineSlices,
    configureStore,
    createListenerMiddleware,
    type ThunkAction,
    type ThunkDispatch,
    type TypedStartListening,
    type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';

import {api} from '@client/rest/api';
import {logError} from '@utils/logger';

import {acknowledgementsSlice} from './acknowledgements';
import {appLockSlice} from './app_lock';
import {deviceSlice} from './device';
import {documentCacheSlice} from './document_cache';
import {draftsSlice} from './drafts';
import {notificationsSlice} from './notifications';
import {offlineSlice} from './offline';
import {outboxSlice} from './outbox';
import {previewProgressSlice} from './preview_progress';
import {recentQueriesSlice} from './recent_queries';
import {selectionSlice} from './selection';
import {sessionSlice} from './session';
import {settingsSlice} from './settings';

import type {PersistStorage} from './persist_storage';
import type {RowStorage} from './row_storage';
import type {ApiClient} from '@client/create_client';
import type {CredentialStorage} from '@client/credential_storage';
import type {Services} from '@typings/platform/services';

const PERSISTED_SCHEMA_VERSION = 1;

const rootReducer = combineSlices(
    api,
    acknowledgementsSlice,
    appLockSlice,
    deviceSlice,
    documentCacheSlice,
    draftsSlice,
    notificationsSlice,
    offlineSlice,
    outboxSlice,
    previewProgressSlice,
    recentQueriesSlice,
    selectionSlice,
    sessionSlice,
    settingsSlice,
);

export type ThunkExtra = {
    client: ApiClient;
    credentialStorage: CredentialStorage;
    rows: RowStorage;
    services: Services;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Promise<Value>, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

export function createStore(extra: ThunkExtra, storage: PersistStorage) {
    const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({extra});
    const reducer = persistReducer<RootState>({
        key: 'paraph',
        version: PERSISTED_SCHEMA_VERSION,
        storage,
        whitelist: [sessionSlice.name, settingsSlice.name, offlineSlice.name, recentQueriesSlice.name],

        // With its default timeout of 5 s, redux-persist overwrites slowly read data with the initial state.
        timeout: 0,
        writeFailHandler: (cause) => logError('persisting the store failed', cause),
    }, rootReducer);

    const store = configureStore({
        reducer,

        // The two development checks traverse the whole cache on every action.
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({
            thunk: {extraArgument: extra},
            immutableCheck: false,
            serializableCheck: false,
        }).prepend(listeners.middleware).concat(api.middleware),
    });
    return {store, listeners};
}

export type AppStore = ReturnType<typeof createStore>['store'];

import {useEffect} from 'react';

import {documentTypesApi} from '@client/rest/document_types';
import {filtersApi} from '@client/rest/filters';
import {foldersApi} from '@client/rest/folders';
import {selectIsOnline} from '@selectors/device';

import {useAppDispatch, useAppSelector} from './store';

/** Loads the stored responses at sign-in and on reconnect, so that a screen works offline before its first visit. */
export function useOfflinePrefetch() {
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);

    useEffect(() => {
        if (isOnline) {
            dispatch(documentTypesApi.util.prefetch('getDocumentTypes', undefined, {force: true}));
            dispatch(filtersApi.util.prefetch('getFilters', undefined, {force: true}));
            dispatch(foldersApi.util.prefetch('getFolders', undefined, {force: true}));
        }
    }, [dispatch, isOnline]);
}

import {useGetDocumentQuery} from '@client/rest/documents';
import {selectCacheEntry, selectIsDocumentHidden} from '@selectors/document_cache';

import {useAppSelector} from './store';

import type {AppError} from '@typings/result';

const FORBIDDEN_ERROR: AppError = {code: 'document_read_forbidden', status: 403};

/** Returns the live document or, until that arrives, the stored copy. A hidden document has an error and no data. */
export function useDocument(documentId: string) {
    const {currentData, error, isFetching, refetch} = useGetDocumentQuery(documentId);
    const storedDocument = useAppSelector((state) => selectCacheEntry(state, documentId)?.document);
    const wasHidden = useAppSelector((state) => selectIsDocumentHidden(state, documentId));

    if (wasHidden || error?.code === FORBIDDEN_ERROR.code) {
        return {data: undefined, error: FORBIDDEN_ERROR, isFetching, refetch};
    }
    return {data: currentData ?? storedDocument, isStored: currentData === undefined, error, isFetching, refetch};
}

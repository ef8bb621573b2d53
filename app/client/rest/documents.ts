import {api, callApi} from './api';

import type {DocumentDetail} from '@typings/api';

export const documentsApi = api.injectEndpoints({
    endpoints: (build) => ({
        getDocument: build.query<DocumentDetail, string>({
            queryFn: (id, queryApi) => callApi(queryApi, (http) => http.GET('/documents/{id}', {params: {path: {id}}})),
            providesTags: (_document, _error, id) => [{type: 'Document', id}],
        }),
    }),
});

export const {useGetDocumentQuery} = documentsApi;

/** Returns the action that refetches the documents and the lists that show them. */
export function invalidateDocuments(documentIds: string[]) {
    const documentTags = documentIds.map((id) => ({type: 'Document' as const, id}));
    return api.util.invalidateTags(['Inbox', 'Folders', 'DocumentList', ...documentTags]);
}

export function invalidateDocument(documentId: string) {
    return invalidateDocuments([documentId]);
}

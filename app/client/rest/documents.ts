import {api, callApi} from './api';

import type {DocumentDetail} from '@typings/api';

const documentsApi = api.injectEndpoints({
    endpoints: (build) => ({
        getDocument: build.query<DocumentDetail, string>({
            queryFn: (id, queryApi) => callApi(queryApi, (http) => http.GET('/documents/{id}', {params: {path: {id}}})),
            providesTags: (_document, _error, id) => [{type: 'Document', id}],
        }),
    }),
});

export const {useGetDocumentQuery} = documentsApi;

/** Returns the action that refetches a document and the lists that show it. */
export function invalidateDocument(documentId: string) {
    return api.util.invalidateTags(['Inbox', 'Folders', 'DocumentList', {type: 'Document', id: documentId}]);
}

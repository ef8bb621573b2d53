import {api, callApi, CURSOR_PAGING, type Page} from './api';

import type {Document, DocumentSort, Folder} from '@typings/api';

export const foldersApi = api.injectEndpoints({
    endpoints: (build) => ({
        getFolders: build.query<Page<Folder>, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/folders')),
            providesTags: ['Folders'],
        }),
        getFolderDocuments: build.infiniteQuery<Page<Document>, {folderId: string; sort: DocumentSort}, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg, pageParam}, queryApi) {
                const query = {...queryArg, cursor: pageParam};
                return callApi(queryApi, (http) => http.GET('/documents', {params: {query}}));
            },
            providesTags: ['DocumentList'],

            // A folder reopens at its top, where refetching every page of the last visit would be wasted.
            keepUnusedDataFor: 0,
        }),
    }),
});

export const {useGetFoldersQuery, useGetFolderDocumentsInfiniteQuery} = foldersApi;

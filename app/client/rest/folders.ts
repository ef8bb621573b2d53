import {api, callApi, CURSOR_PAGING, type Page} from './api';

import type {Document, Folder} from '@typings/api';

const foldersApi = api.injectEndpoints({
    endpoints: (build) => ({
        getFolders: build.query<Page<Folder>, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/folders')),
            providesTags: ['Folders'],
        }),
        getFolderDocuments: build.infiniteQuery<Page<Document>, {folderId: string}, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg, pageParam}, queryApi) {
                const query = {...queryArg, cursor: pageParam};
                return callApi(queryApi, (http) => http.GET('/documents', {params: {query}}));
            },
            providesTags: ['DocumentList'],
        }),
    }),
});

export const {useGetFoldersQuery, useGetFolderDocumentsInfiniteQuery} = foldersApi;

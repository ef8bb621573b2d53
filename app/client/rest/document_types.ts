import {api, callApi, type Page} from './api';

import type {DocumentType} from '@typings/api';

export const documentTypesApi = api.injectEndpoints({
    endpoints: (build) => ({
        getDocumentTypes: build.query<Page<DocumentType>, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/document-types')),
        }),
    }),
});

export const {useGetDocumentTypesQuery} = documentTypesApi;

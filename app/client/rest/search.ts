import {SEARCH_PAGE_SIZE} from '@contract/limits';

import {api, callApi, CURSOR_PAGING, type Page} from './api';

import type {DepartmentOption, SearchCriteria, SearchResult} from '@typings/api';

const searchApi = api.injectEndpoints({
    endpoints: (build) => ({
        searchDocuments: build.infiniteQuery<Page<SearchResult>, SearchCriteria, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg, pageParam: cursor}, queryApi) {
                const overdueOnly = queryArg.overdueOnly?.toString();
                const query = {...queryArg, overdueOnly, cursor, limit: SEARCH_PAGE_SIZE};
                return callApi(queryApi, (http) => http.GET('/search', {params: {query}}));
            },
            providesTags: ['DocumentList'],

            // A repeated search would otherwise show its earlier results and request all of their pages again.
            keepUnusedDataFor: 0,
        }),
        getDepartments: build.query<Page<DepartmentOption>, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/departments')),
        }),
    }),
});

export const {useSearchDocumentsInfiniteQuery, useGetDepartmentsQuery} = searchApi;

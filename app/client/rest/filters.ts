import {api, callApi, type Page} from './api';

import type {SavedFilter, SearchCriteria} from '@typings/api';

type FilterWrite = {

    /** Undefined for a new filter. */
    id: string | undefined;
    name: string;
    criteria: SearchCriteria;
    idempotencyKey: string;
};

export const filtersApi = api.injectEndpoints({
    endpoints: (build) => ({
        getFilters: build.query<Page<SavedFilter>, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/filters')),
            providesTags: ['Filters', 'DocumentList'],
        }),
        saveFilter: build.mutation<SavedFilter, FilterWrite>({
            queryFn({id, idempotencyKey, ...body}, queryApi) {
                if (id) {
                    return callApi(queryApi, (http) => http.PATCH('/filters/{id}', {params: {path: {id}}, body}));
                }
                const params = {header: {'Idempotency-Key': idempotencyKey}};
                return callApi(queryApi, (http) => http.POST('/filters', {params, body}));
            },
            invalidatesTags: ['Filters'],
        }),
        deleteFilter: build.mutation<null, string>({
            async queryFn(id, queryApi) {
                // RTK Query rejects the undefined data of a response without a body.
                const {error} = await callApi(queryApi, (http) => http.DELETE('/filters/{id}', {params: {path: {id}}}));
                return error ? {error} : {data: null};
            },
            invalidatesTags: ['Filters'],
        }),
    }),
});

export const {useGetFiltersQuery, useSaveFilterMutation, useDeleteFilterMutation} = filtersApi;

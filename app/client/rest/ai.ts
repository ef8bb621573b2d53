import {api, callApi} from './api';

import type {AiOverview, AiRun, Summary} from '@typings/api';

export const aiApi = api.enhanceEndpoints({addTagTypes: ['AiOverview']}).injectEndpoints({
    endpoints: (build) => ({
        getAiOverview: build.query<AiOverview, string>({
            queryFn: (documentId, queryApi) => (
                callApi(queryApi, (http) => http.GET('/ai/overview', {params: {query: {documentId}}}))
            ),
            providesTags: (_overview, _error, documentId) => ['AiOverview', {type: 'Document', id: documentId}],
        }),
        getAiRun: build.query<AiRun, string>({
            queryFn: (id, queryApi) => callApi(queryApi, (http) => http.GET('/ai/runs/{id}', {params: {path: {id}}})),
        }),
        requestSummary: build.mutation<Summary, {documentId: string}>({
            queryFn: (body, queryApi) => callApi(queryApi, (http) => http.POST('/ai/summary', {body})),
            invalidatesTags: ['AiOverview'],
        }),

        // The server returns an unfinished run of the same action, so a repeated request needs no idempotency key.
        startAiRun: build.mutation<AiRun, {documentId: string; actionId: string}>({
            queryFn: (body, queryApi) => callApi(queryApi, (http) => http.POST('/ai/run', {body})),
            invalidatesTags: ['AiOverview'],
        }),
    }),
});

export const {useGetAiOverviewQuery, useGetAiRunQuery, useRequestSummaryMutation, useStartAiRunMutation} = aiApi;

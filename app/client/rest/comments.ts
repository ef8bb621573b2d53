import {api, callApi, CURSOR_PAGING, type Page} from './api';

import type {ApiClient} from '../create_client';
import type {Comment} from '@typings/api';
import type {OutboxItemOfKind} from '@typings/outbox';

export const commentsApi = api.injectEndpoints({
    endpoints: (build) => ({
        getComments: build.infiniteQuery<Page<Comment>, string, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg: documentId, pageParam: cursor}, queryApi) {
                return callApi(queryApi, (http) => http.GET('/comments', {params: {query: {documentId, cursor}}}));
            },
            providesTags: (_data, _error, id) => [{type: 'Document', id}],
        }),
    }),
});

export const {useGetCommentsInfiniteQuery} = commentsApi;

export function sendComment(client: ApiClient, {id, payload}: OutboxItemOfKind<'comment'>) {
    const params = {header: {'Idempotency-Key': id}};
    return client.sendRequest((http) => http.POST('/comments', {params, body: payload}));
}

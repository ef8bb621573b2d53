import {MAX_PAGE_SIZE} from '@contract/limits';

import {api, callApi, CURSOR_PAGING, type Page} from './api';

import type {ApiClient} from '../create_client';
import type {Discussion, Message, NewDiscussion, Reader} from '@typings/api';
import type {OutboxItemOfKind} from '@typings/outbox';

type DiscussionIds = {documentId: string; discussionId: string};

/** Everything about a document shares its tag, so one invalidation refreshes whichever screen is open. */
function getDocumentTags(_data: unknown, _error: unknown, {documentId}: {documentId: string}) {
    return [{type: 'Document' as const, id: documentId}];
}

export const discussionsApi = api.injectEndpoints({
    endpoints: (build) => ({
        getDiscussions: build.infiniteQuery<Page<Discussion>, {documentId: string}, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg: {documentId}, pageParam: cursor}, queryApi) {
                const query = {documentId, cursor, limit: MAX_PAGE_SIZE};
                return callApi(queryApi, (http) => http.GET('/discussions', {params: {query}}));
            },
            providesTags: getDocumentTags,
        }),
        getDiscussion: build.query<Discussion, DiscussionIds>({
            queryFn({discussionId: id}, queryApi) {
                return callApi(queryApi, (http) => http.GET('/discussions/{id}', {params: {path: {id}}}));
            },
            providesTags: getDocumentTags,
        }),
        getMessages: build.infiniteQuery<Page<Message>, DiscussionIds, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg, pageParam: cursor}, queryApi) {
                const params = {path: {id: queryArg.discussionId}, query: {cursor}};
                return callApi(queryApi, (http) => http.GET('/discussions/{id}/messages', {params}));
            },
            providesTags: getDocumentTags,
        }),
        getReaders: build.infiniteQuery<Page<Reader>, {documentId: string; query: string}, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn({queryArg: {documentId: id, query}, pageParam: cursor}, queryApi) {
                const params = {path: {id}, query: {query, cursor}};
                return callApi(queryApi, (http) => http.GET('/documents/{id}/readers', {params}));
            },
        }),
        createDiscussion: build.mutation<Discussion, NewDiscussion & {idempotencyKey: string}>({
            queryFn({idempotencyKey, ...body}, queryApi) {
                const params = {header: {'Idempotency-Key': idempotencyKey}};
                return callApi(queryApi, (http) => http.POST('/discussions', {params, body}));
            },
            invalidatesTags: getDocumentTags,
        }),
    }),
});

export const {
    useGetDiscussionsInfiniteQuery,
    useGetDiscussionQuery,
    useGetMessagesInfiniteQuery,
    useGetReadersInfiniteQuery,
    useCreateDiscussionMutation,
} = discussionsApi;

export function sendMessage(client: ApiClient, {id, payload: {discussionId, body}}: OutboxItemOfKind<'message'>) {
    const params = {path: {id: discussionId}, header: {'Idempotency-Key': id}};
    return client.sendRequest((http) => http.POST('/discussions/{id}/messages', {params, body: {body}}));
}

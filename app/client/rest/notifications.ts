import {api, callApi, CURSOR_PAGING, type Page} from './api';

import type {Notification, UnreadCount} from '@typings/api';

export const notificationsApi = api.injectEndpoints({
    endpoints: (build) => ({
        getNotifications: build.infiniteQuery<Page<Notification>, void, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: ({pageParam: cursor}, queryApi) => (
                callApi(queryApi, (http) => http.GET('/notifications', {params: {query: {cursor}}}))
            ),
            providesTags: ['Notifications'],
        }),

        getUnreadCount: build.query<UnreadCount, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/notifications/unread-count')),
            providesTags: ['Notifications'],
        }),

        markNotificationRead: build.mutation<UnreadCount, string>({
            queryFn: (id, queryApi) => (
                callApi(queryApi, (http) => http.POST('/notifications/{id}/read', {params: {path: {id}}}))
            ),
            invalidatesTags: ['Notifications'],
        }),

        markAllNotificationsRead: build.mutation<UnreadCount, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.POST('/notifications/read-all')),
            invalidatesTags: ['Notifications'],
        }),
    }),
});

export const {
    useGetNotificationsInfiniteQuery,
    useGetUnreadCountQuery,
    useMarkNotificationReadMutation,
    useMarkAllNotificationsReadMutation,
} = notificationsApi;

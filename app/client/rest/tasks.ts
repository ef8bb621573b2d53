import {MAX_PAGE_SIZE} from '@contract/limits';

import {api, callApi} from './api';

import type {ApiClient} from '../create_client';
import type {InboxTask} from '@typings/api';
import type {OutboxItemOfKind} from '@typings/outbox';

export const tasksApi = api.injectEndpoints({
    endpoints: (build) => ({

        // The Inbox shows group counts and a total, so it loads every page.
        getInbox: build.query<InboxTask[], void>({
            async queryFn(_argument, queryApi) {
                const tasks: InboxTask[] = [];
                let cursor: string | undefined;
                do {
                    const query = {cursor, limit: MAX_PAGE_SIZE};
                    const {data, error} = await callApi(queryApi, (http) => http.GET('/tasks', {params: {query}}));
                    if (error) {
                        return {error};
                    }
                    tasks.push(...data.items);
                    cursor = data.nextCursor ?? undefined;
                } while (cursor);
                return {data: tasks};
            },
            providesTags: ['Inbox'],
        }),
    }),
});

export const {useGetInboxQuery} = tasksApi;

export function sendTaskAction(client: ApiClient, {id, payload}: OutboxItemOfKind<'taskAction'>) {
    const params = {path: {id: payload.documentId, taskId: payload.taskId}, header: {'Idempotency-Key': id}};
    const {version} = payload;

    switch (payload.action) {
        case 'approve': {
            const body = {version, note: payload.note};
            return client.sendRequest((http) => http.POST('/documents/{id}/tasks/{taskId}/approve', {params, body}));
        }
        case 'reject': {
            const body = {version, reason: payload.reason};
            return client.sendRequest((http) => http.POST('/documents/{id}/tasks/{taskId}/reject', {params, body}));
        }
    }
}

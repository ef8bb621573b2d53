import {MAX_PAGE_SIZE} from '@contract/limits';

import {api, callApi} from './api';

import type {ApiClient} from '../create_client';
import type {DocumentWriteResult, InboxTask} from '@typings/api';
import type {OutboxItemOfKind} from '@typings/outbox';
import type {ProgressListener} from '@typings/platform/uploads';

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

export function sendTaskAction(
    client: ApiClient,
    {id, payload, files}: OutboxItemOfKind<'taskAction'>,
    onProgress: ProgressListener,
) {
    const params = {path: {id: payload.documentId, taskId: payload.taskId}, header: {'Idempotency-Key': id}};
    const {version} = payload;

    switch (payload.action) {
        case 'approve': {
            const body = {version, note: payload.note};
            return client.sendRequest((http) => http.POST('/documents/{id}/tasks/{taskId}/approve', {params, body}));
        }
        case 'forward': {
            const body = {version, stageId: payload.stageId, assigneeId: payload.assigneeId, note: payload.note};
            return client.sendRequest((http) => http.POST('/documents/{id}/tasks/{taskId}/forward', {params, body}));
        }
        case 'supplement':
            return client.sendUpload<DocumentWriteResult>({
                path: `/documents/${payload.documentId}/tasks/${payload.taskId}/supplement`,
                idempotencyKey: id,
                fields: {
                    version: String(version),
                    metadata: JSON.stringify(payload.metadata),
                    ...(payload.title && {title: payload.title}),
                    ...(payload.note && {note: payload.note}),
                    ...(payload.attachment && {fileName: payload.attachment.name}),
                },
                fileFieldName: 'file',
                files,
                onProgress,
            });
        case 'reject': {
            const body = {version, reason: payload.reason};
            return client.sendRequest((http) => http.POST('/documents/{id}/tasks/{taskId}/reject', {params, body}));
        }
    }
}

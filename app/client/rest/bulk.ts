import {api, callApi} from './api';

import type {ApiClient} from '../create_client';
import type {BulkRequest, ForwardGroup} from '@typings/api';

const bulkApi = api.injectEndpoints({
    endpoints: (build) => ({
        getForwardGroups: build.query<{groups: ForwardGroup[]}, {documentIds: string[]}>({
            queryFn: (body, queryApi) => callApi(queryApi, (http) => http.POST('/bulk/forward-groups', {body})),
            keepUnusedDataFor: 0,
        }),
    }),
});

export const {useGetForwardGroupsQuery} = bulkApi;

export function sendBulkRequest(client: ApiClient, body: BulkRequest, idempotencyKey: string) {
    const params = {header: {'Idempotency-Key': idempotencyKey}};
    return client.sendRequest((http) => http.POST('/bulk', {params, body}));
}

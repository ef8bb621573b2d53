import {createApi, fakeBaseQuery, type BaseQueryApi} from '@reduxjs/toolkit/query/react';

import type {ApiClient} from '../create_client';
import type {ApiCall} from '../transport';
import type {AppError} from '@typings/result';

/** The root of all endpoints. Each resource file adds its own with `injectEndpoints`. */
export const api = createApi({
    baseQuery: fakeBaseQuery<AppError>(),
    tagTypes: ['Inbox', 'Notifications', 'Folders', 'Filters', 'DocumentList', 'Document'],
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
    endpoints: () => ({}),
});

/** Sends a typed request from a `queryFn`. The client arrives as the thunk extra argument. */
export function callApi<Data>({extra}: BaseQueryApi, call: ApiCall<Data>) {
    return (extra as {client: ApiClient}).client.sendRequest(call);
}

export type Page<Item> = {items: Item[]; nextCursor: string | null};

/** An item that changed between two page requests can be in both pages, and list keys must be unique. */
export function getUniqueItems<Item extends {id: string}>(pages: Page<Item>[]) {
    return [...new Map(pages.flatMap(({items}) => items).map((item) => [item.id, item])).values()];
}

/** The `infiniteQueryOptions` of a keyset list. The server treats an empty cursor as the first page. */
export const CURSOR_PAGING = {
    initialPageParam: '',
    getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

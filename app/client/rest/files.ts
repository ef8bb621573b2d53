import {createAction} from '@reduxjs/toolkit';

import {isSameAccount, type CredentialStorage} from '../credential_storage';
import {sendDownloadRequest} from '../download';

import {api, CURSOR_PAGING, type Page} from './api';
import {getResourceRequest, type FileIds, type FileResource} from './file_resources';

import type {ApiClient} from '../create_client';
import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import type {FilePage} from '@typings/api';
import type {Services} from '@typings/platform/services';
import type {Result} from '@typings/result';

type Dependencies = {client: ApiClient; credentialStorage: CredentialStorage; services: Services};

export const previewProgressChanged = createAction<{fileId: string; fraction: number}>('files/previewProgressChanged');

/** Resolves with the path of the resource's cached copy, and downloads it first if there is none. */
async function getCachedPath(resource: FileResource, {extra, signal, dispatch}: BaseQueryApi): Promise<Result<string>> {
    const {client, credentialStorage, services} = extra as Dependencies;
    const request = getResourceRequest(resource);
    if (await services.files.hasFile(request.path)) {
        return {data: request.path};
    }

    let reportedPercent = 0;
    function onProgress(fraction: number) {
        const percent = Math.floor(fraction * 100);
        if (resource.kind === 'preview' && percent !== reportedPercent) {
            reportedPercent = percent;
            dispatch(previewProgressChanged({fileId: resource.fileId, fraction}));
        }
    }

    const ownerCredentials = credentialStorage.getCredentials();
    const isCancelled = () => signal.aborted || !isSameAccount(credentialStorage.getCredentials(), ownerCredentials);
    const download = {...request, isCancelled, onProgress};
    return client.sendWithAccessToken((connection) => sendDownloadRequest(services, connection, download));
}

// An entry is removed with its last subscriber, which cancels its download and keeps no path of an evicted file.
export const filesApi = api.injectEndpoints({
    endpoints: (build) => ({
        getCachedPath: build.query<string, FileResource>({
            queryFn: getCachedPath,
            keepUnusedDataFor: 0,
        }),
        getFileText: build.infiniteQuery<Page<FilePage>, FileIds, string>({
            infiniteQueryOptions: CURSOR_PAGING,
            async queryFn({queryArg, pageParam: cursor}, queryApi) {
                const {files} = (queryApi.extra as Dependencies).services;
                const {data: path, error} = await getCachedPath({...queryArg, kind: 'text', cursor}, queryApi);
                return error ? {error} : {data: JSON.parse(await files.readText(path))};
            },
            keepUnusedDataFor: 0,
        }),
    }),
});

export const {useGetCachedPathQuery, useGetFileTextInfiniteQuery} = filesApi;

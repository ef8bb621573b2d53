import {filesApi} from '@client/rest/files';
import {toAppError} from '@utils/errors';
import {getStorableFileName, hasPageImages} from '@utils/files';
import {logError} from '@utils/logger';

import type {Page} from '@client/rest/api';
import type {FileIds, FileResource, ShareableFile} from '@client/rest/file_resources';
import type {AppThunk} from '@store/create_store';
import type {DocumentFile} from '@typings/api';
import type {Result} from '@typings/result';

/** The thumbnails that a phone shows without scrolling. */
const OFFLINE_THUMBNAIL_COUNT = 4;

function cacheResource(resource: FileResource): AppThunk<Result<string>> {
    return async (dispatch) => {
        const subscription = dispatch(filesApi.endpoints.getCachedPath.initiate(resource, {forceRefetch: true}));
        const {data, error = {}} = await subscription;
        subscription.unsubscribe();
        return data === undefined ? {error: toAppError(error)} : {data};
    };
}

function cachePageImages(fileIds: FileIds, pageCount: number): AppThunk<Result<unknown>> {
    return async (dispatch) => {
        let result = await dispatch(cacheResource({...fileIds, kind: 'preview'}));
        const thumbnailCount = Math.min(pageCount, OFFLINE_THUMBNAIL_COUNT);
        for (let pageNumber = 1; pageNumber <= thumbnailCount && !result.error; pageNumber++) {
            result = await dispatch(cacheResource({...fileIds, kind: 'thumbnail', pageNumber}));
        }
        return result;
    };
}

function cacheText(fileIds: FileIds, cursor = ''): AppThunk<Result<unknown>> {
    return async (dispatch, _getState, {services}) => {
        const result = await dispatch(cacheResource({...fileIds, kind: 'text', cursor}));
        if (result.error) {
            return result;
        }
        const {nextCursor}: Page<unknown> = JSON.parse(await services.files.readText(result.data));
        return nextCursor ? dispatch(cacheText(fileIds, nextCursor)) : result;
    };
}

/** Downloads what the detail screen and the viewer need to show `file` offline. */
export function cacheFileForOffline(documentId: string, file: DocumentFile): AppThunk<Result<unknown>> {
    return async (dispatch) => {
        const fileIds = {documentId, fileId: file.id};
        if (hasPageImages(file)) {
            return dispatch(cachePageImages(fileIds, file.pageCount));
        }
        return file.textExtractionStatus === 'ready' ? dispatch(cacheText(fileIds)) : {data: null};
    };
}

/** Downloads the file, then opens the system share sheet. */
export function shareDocumentFile({resource, fileName, mimeType}: ShareableFile): AppThunk<Result<null>> {
    return async (dispatch, _getState, {services}) => {
        const {data: path, error} = await dispatch(cacheResource(resource));
        if (error) {
            return {error};
        }

        try {
            await services.files.shareFile(path, {fileName: getStorableFileName(fileName), mimeType});
            return {data: null};
        } catch (cause) {
            logError(`sharing file ${resource.fileId} failed`, cause);
            return {error: {code: 'storage_failed'}};
        }
    };
}

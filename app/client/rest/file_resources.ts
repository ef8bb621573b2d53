import {getDocumentCacheDirectory} from '@utils/cache_paths';

import type {Download} from '../download';

export type FileIds = {documentId: string; fileId: string};

/** Something that the server sends for a document's file. Each resource is immutable, so it is downloaded once. */
export type FileResource = FileIds & (
    | {kind: 'preview'}
    | {kind: 'thumbnail'; pageNumber: number}
    | {kind: 'text'; cursor: string}

    // A scan gains its text layer once, which makes it another resource.
    | {kind: 'download'; hasText: boolean}
);

/** Returns the request for a resource and the path of its cached copy. */
export function getResourceRequest(resource: FileResource): Pick<Download, 'path' | 'call'> {
    const {documentId: id, fileId} = resource;
    const directory = `${getDocumentCacheDirectory(id)}/${fileId}`;
    const parseAs = 'stream';

    switch (resource.kind) {
        case 'preview': {
            const params = {path: {id, fileId}};
            return {
                path: `${directory}/preview`,
                call: (http) => http.GET('/documents/{id}/files/{fileId}/preview', {params, parseAs}),
            };
        }
        case 'thumbnail': {
            const params = {path: {id, fileId, pageNumber: resource.pageNumber}};
            return {
                path: `${directory}/thumbnail-${resource.pageNumber}.jpg`,
                call: (http) => (
                    http.GET('/documents/{id}/files/{fileId}/pages/{pageNumber}/thumbnail', {params, parseAs})
                ),
            };
        }
        case 'text': {
            const params = {path: {id, fileId}, query: {cursor: resource.cursor}};
            return {
                path: `${directory}/text-${resource.cursor}.json`,
                call: (http) => http.GET('/documents/{id}/files/{fileId}/pages', {params, parseAs}),
            };
        }
        case 'download': {
            const params = {path: {id}, query: {fileId}};
            return {
                path: `${directory}/${resource.hasText ? 'download-with-text' : 'download'}`,
                call: (http) => http.GET('/documents/{id}/file', {params, parseAs}),
            };
        }
    }
}

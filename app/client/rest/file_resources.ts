import {getDocumentCacheDirectory} from '@utils/cache_paths';

import type {Download} from '../download';
import type {DocumentFile, User} from '@typings/api';

export type FileIds = {documentId: string; fileId: string};

/** Something that the server sends for a document's file. Each resource is immutable, so it is downloaded once. */
export type FileResource = FileIds & (
    | {kind: 'preview'}
    | {kind: 'thumbnail'; pageNumber: number}
    | {kind: 'text'; cursor: string}
    | {kind: 'approvalSheet'; version: number; language: User['language']}

    // A scan gains its text layer once, which makes it another resource.
    | {kind: 'download'; hasText: boolean}
);

export type ShareableFile = {resource: FileResource; fileName: string; mimeType: string};

export function getShareableFile(documentId: string, file: DocumentFile): ShareableFile {
    const {id: fileId, fileName, mimeType} = file;
    const hasText = file.textExtractionStatus === 'ready';
    return {resource: {documentId, fileId, kind: 'download', hasText}, fileName, mimeType};
}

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
        case 'approvalSheet': {
            const params = {path: {id}, query: {language: resource.language}};
            return {
                path: `${directory}/${resource.version}-${resource.language}.pdf`,
                call: (http) => http.GET('/documents/{id}/approval-sheet', {params, parseAs}),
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

import createOpenApiClient from 'openapi-fetch';

import {logError} from '@utils/logger';

import {convertErrorResponse, runWithTimeout, type ApiCall, type Connection} from './transport';

import type {paths} from '@typings/api';
import type {FileService} from '@typings/platform/files';
import type {Services} from '@typings/platform/services';
import type {ProgressListener} from '@typings/platform/uploads';
import type {Result} from '@typings/result';

type ByteStream = ReadableStream<Uint8Array<ArrayBuffer>>;

export type Download = {
    call: ApiCall<ByteStream | null>;

    /** Relative to the app's private directory. */
    path: string;

    /** Checked after each chunk. A cancelled download stores nothing. */
    isCancelled: () => boolean;
    onProgress: ProgressListener;
};

/** Resolves with undefined when the connection fails, so that every rejection in `saveStream` is a storage failure. */
function readChunk(reader: ReadableStreamDefaultReader<Uint8Array<ArrayBuffer>>) {
    return reader.read().catch(() => undefined);
}

/** Returns 0 for an unknown size. The Content-Length of a compressed response is not the size of its content. */
function getExpectedByteCount({headers}: Response) {
    return headers.has('Content-Encoding') ? 0 : Number(headers.get('Content-Length'));
}

/** Resolves with false, and stores nothing, when the stream ends early or the download is cancelled. */
async function saveStream(files: FileService, stream: ByteStream, expectedByteCount: number, download: Download) {
    const reader = stream.getReader();
    const writer = await files.createWriter(download.path);
    try {
        let byteCount = 0;
        let chunk = await readChunk(reader);
        while (chunk?.value && !download.isCancelled()) {
            await writer.write(chunk.value);
            byteCount += chunk.value.length;
            download.onProgress(expectedByteCount > 0 ? byteCount / expectedByteCount : 0);
            chunk = await readChunk(reader);
        }

        // On Android, expo/fetch can end the stream of a failed connection without an error.
        if (!chunk?.done || byteCount < expectedByteCount || download.isCancelled()) {
            return false;
        }
        await writer.commit();
        return true;
    } finally {
        await Promise.allSettled([reader.cancel(), writer.discard()]);
    }
}

/** Streams a response into a file, and resolves with its path. The timeout counts time without progress. */
export function sendDownloadRequest(
    {fetch, files}: Pick<Services, 'fetch' | 'files'>,
    connection: Connection,
    download: Download,
): Promise<Result<string>> {
    return runWithTimeout<string>(async (signal, restartTimeout) => {
        const {data: stream, error, response} = await download.call(
            createOpenApiClient<paths>({...connection, fetch, signal}),
        );
        if (!stream) {
            return {error: convertErrorResponse(response.status, error)};
        }

        const onProgress = (fraction: number) => {
            restartTimeout();
            download.onProgress(fraction);
        };

        try {
            const isSaved = await saveStream(files, stream, getExpectedByteCount(response), {...download, onProgress});
            return isSaved ? {data: download.path} : {error: {code: 'network_error'}};
        } catch (cause) {
            logError(`writing ${download.path} failed`, cause);
            return {error: {code: 'storage_failed'}};
        }
    });
}

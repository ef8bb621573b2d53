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

/** Resolves with false, and stores nothing, when the stream ends early or the download is cancelled. */
async function saveStream(files: FileService, stream: ByteStream, download: Download, onChunk: (size: number) => void) {
    const reader = stream.getReader();
    const writer = await files.createWriter(download.path);
    try {
        for (let chunk = await readChunk(reader); chunk && !download.isCancelled(); chunk = await readChunk(reader)) {
            if (chunk.done) {
                await writer.commit();
                return true;
            }
            await writer.write(chunk.value);
            onChunk(chunk.value.length);
        }
        return false;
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

        const totalByteCount = Number(response.headers.get('Content-Length') ?? Infinity);
        let receivedByteCount = 0;
        const countChunk = (byteCount: number) => {
            restartTimeout();
            receivedByteCount += byteCount;
            download.onProgress(Math.min(receivedByteCount / totalByteCount, 1));
        };

        try {
            const isSaved = await saveStream(files, stream, download, countChunk);
            const code = signal.aborted ? 'request_timeout' : 'network_error';
            return isSaved ? {data: download.path} : {error: {code}};
        } catch (cause) {
            logError(`writing ${download.path} failed`, cause);
            return {error: {code: 'storage_failed'}};
        }
    });
}

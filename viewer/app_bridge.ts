import {toByteArray} from 'base64-js';

import type {ViewerEvent} from '@typings/platform/viewer';

declare const ReactNativeWebView: {postMessage(message: string): void};

/** Bounds one message, so that a large file never blocks the app's JavaScript thread or fills its memory. */
const CHUNK_BYTES = 256 * 1024;

const resolversByRequestId = new Map<number, (base64: string) => void>();
let lastRequestId = 0;

export function sendEvent(event: ViewerEvent) {
    ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function receiveChunk(requestId: number, base64: string) {
    resolversByRequestId.get(requestId)?.(base64);
    resolversByRequestId.delete(requestId);
}

function requestChunk(begin: number, end: number) {
    const requestId = ++lastRequestId;
    return new Promise<string>((resolve) => {
        resolversByRequestId.set(requestId, resolve);
        sendEvent({type: 'read', requestId, begin, end});
    });
}

/** Reads the open file from offset `begin` up to, and excluding, offset `end`. */
export async function readFileRange(begin: number, end: number) {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += CHUNK_BYTES) {
        bytes.set(toByteArray(await requestChunk(offset, Math.min(offset + CHUNK_BYTES, end))), offset - begin);
    }
    return bytes;
}

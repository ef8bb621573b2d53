import createOpenApiClient, {type Client} from 'openapi-fetch';

import type {ErrorResponse, paths} from '@typings/api';
import type {Services} from '@typings/platform/services';
import type {Uploader, UploadRequest} from '@typings/platform/uploads';
import type {AppError, Result} from '@typings/result';

export const REQUEST_TIMEOUT_MS = 20_000;

export type Connection = {baseUrl: string; headers: Record<string, string>};

export type ApiCall<Data> = (http: Client<paths>) => Promise<{data?: Data; error?: unknown; response: Response}>;

function isErrorResponse(body: unknown): body is ErrorResponse {
    return typeof body === 'object' && body !== null && 'code' in body;
}

function parseErrorBody(bodyText: string): unknown {
    try {
        return JSON.parse(bodyText);
    } catch {
        return undefined;
    }
}

/** A response without an error code comes from a proxy. Except for its size limit, the server counts as unreachable. */
export function convertErrorResponse(status: number, body: unknown): AppError {
    if (isErrorResponse(body)) {
        return {code: body.code, status, details: body.details};
    }
    return status === 413 ? {code: 'request_too_large', status} : {code: 'network_error'};
}

/** Aborts `send` after REQUEST_TIMEOUT_MS without a call to `restartTimeout`. A rejection becomes an error result. */
export async function runWithTimeout<Data>(
    send: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result<Data>>,
): Promise<Result<Data>> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimeout = () => {
        clearTimeout(timer);
        timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    };

    // When the connection fails before the first read, expo/fetch never settles that read, not even after an abort.
    const timeoutResult = new Promise<Result<Data>>((resolve) => {
        controller.signal.addEventListener('abort', () => resolve({error: {code: 'request_timeout'}}));
    });

    restartTimeout();
    try {
        return await Promise.race([timeoutResult, send(controller.signal, restartTimeout)]);
    } catch {
        return {error: {code: 'network_error'}};
    } finally {
        clearTimeout(timer);
    }
}

export function sendJsonRequest<Data>(fetch: Services['fetch'], connection: Connection, call: ApiCall<Data>) {
    return runWithTimeout<Data>(async (signal) => {
        const {data, error, response} = await call(createOpenApiClient<paths>({...connection, fetch, signal}));
        return response.ok ? {data: data as Data} : {error: convertErrorResponse(response.status, error)};
    });
}

export function sendMultipartRequest<Data>(upload: Uploader, request: Omit<UploadRequest, 'signal'>) {
    return runWithTimeout<Data>(async (signal, restartTimeout) => {
        const onProgress = (fraction: number) => {
            restartTimeout();
            request.onProgress(fraction);
        };
        const {status, bodyText} = await upload({...request, signal, onProgress});
        if (status >= 300) {
            return {error: convertErrorResponse(status, parseErrorBody(bodyText))};
        }
        return {data: JSON.parse(bodyText)};
    });
}

import {logError} from '@utils/logger';

import {isSameAccount, type Credentials, type CredentialStorage} from './credential_storage';
import {sendJsonRequest, sendMultipartRequest, type ApiCall, type Connection} from './transport';

import type {OutboxFile} from '@typings/outbox';
import type {Services} from '@typings/platform/services';
import type {ProgressListener} from '@typings/platform/uploads';
import type {AppError, Result} from '@typings/result';

const NO_SESSION_ERROR: AppError = {code: 'unauthenticated', status: 401};

type ClientOptions = {
    services: Pick<Services, 'apiUrl' | 'fetch' | 'uploadMultipart' | 'files'>;
    credentialStorage: CredentialStorage;
    onSessionExpired: (cause: AppError) => void;
};

type Upload = {
    path: string;
    idempotencyKey: string;
    fields: Record<string, string>;
    fileFieldName: string;
    files: OutboxFile[];
    onProgress: ProgressListener;
};

type Sender<Data> = (connection: Connection) => Promise<Result<Data>>;

export type ApiClient = ReturnType<typeof createClient>;

function isSessionRefused(error: AppError | undefined) {
    return error?.status === 401 || error?.code === 'account_disabled';
}

export function createClient({services, credentialStorage, onSessionExpired}: ClientOptions) {
    const {getCredentials, saveCredentials} = credentialStorage;
    const getBaseUrl = (host: string) => services.apiUrl ?? `https://${host}`;
    let pendingRefresh: Promise<Result<Credentials>> | undefined;

    function getConnection({host, accessToken}: Credentials): Connection {
        return {baseUrl: getBaseUrl(host), headers: {Authorization: `Bearer ${accessToken}`}};
    }

    function sendPublicRequest<Data>(host: string, call: ApiCall<Data>) {
        return sendJsonRequest(services.fetch, {baseUrl: getBaseUrl(host), headers: {}}, call);
    }

    /** Only a refusal ends the session. A network error or a 5xx leaves the tokens in place. */
    async function refreshCredentials(expired: Credentials): Promise<Result<Credentials>> {
        const body = {refreshToken: expired.refreshToken};
        const {data, error} = await sendPublicRequest(expired.host, (http) => http.POST('/auth/refresh', {body}));
        if (getCredentials() !== expired) {
            return {error: NO_SESSION_ERROR};
        }
        if (error && isSessionRefused(error)) {
            onSessionExpired(error.code === 'account_disabled' ? error : NO_SESSION_ERROR);
            return {error: NO_SESSION_ERROR};
        }
        if (error) {
            return {error};
        }

        const credentials = {...expired, accessToken: data.accessToken, refreshToken: data.refreshToken};
        await saveCredentials(credentials).catch((cause) => logError('saving refreshed tokens failed', cause));
        return {data: credentials};
    }

    /** Concurrent callers share one refresh. A request is never repeated with another user's tokens. */
    async function replaceCredentials(refused: Credentials): Promise<Result<Credentials>> {
        const current = getCredentials();
        if (!current || !isSameAccount(current, refused)) {
            return {error: NO_SESSION_ERROR};
        }
        if (current !== refused) {
            return {data: current};
        }
        pendingRefresh ??= refreshCredentials(refused).finally(() => {
            pendingRefresh = undefined;
        });
        return pendingRefresh;
    }

    async function sendWithRefresh<Data>(credentials: Credentials, send: Sender<Data>): Promise<Result<Data>> {
        const result = await send(getConnection(credentials));
        if (!isSessionRefused(result.error)) {
            return result;
        }
        const replacement = await replaceCredentials(credentials);
        return replacement.error ? {error: replacement.error} : send(getConnection(replacement.data));
    }

    /**
     * Calls `send` with the current access token, and once more with a refreshed token after a 401.
     * A response that arrives after its user signed out is dropped, so that nothing stores it.
     */
    async function sendWithAccessToken<Data>(send: Sender<Data>): Promise<Result<Data>> {
        const credentials = getCredentials();
        if (!credentials) {
            return {error: NO_SESSION_ERROR};
        }
        const result = await sendWithRefresh(credentials, send);
        return isSameAccount(getCredentials(), credentials) ? result : {error: NO_SESSION_ERROR};
    }

    function sendRequest<Data>(call: ApiCall<Data>) {
        return sendWithAccessToken((connection) => sendJsonRequest(services.fetch, connection, call));
    }

    function sendUpload<Data>({path, idempotencyKey, fields, fileFieldName, files, onProgress}: Upload) {
        return sendWithAccessToken(async ({baseUrl, headers}) => sendMultipartRequest<Data>(services.uploadMultipart, {
            url: baseUrl + path,
            headers: {...headers, 'Idempotency-Key': idempotencyKey},
            fields,
            files: await Promise.all(files.map(async (file) => ({
                fieldName: fileFieldName,
                uri: await services.files.getUri(file.path),
                mimeType: file.mimeType,
            }))),
            onProgress,
        }));
    }

    return {sendPublicRequest, sendRequest, sendUpload, sendWithAccessToken};
}

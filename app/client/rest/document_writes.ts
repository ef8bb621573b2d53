import type {ApiClient} from '../create_client';
import type {MetadataInput} from '@contract/field-values';
import type {DocumentWriteResult} from '@typings/api';
import type {OutboxItemOfKind} from '@typings/outbox';
import type {ProgressListener} from '@typings/platform/uploads';

export type DocumentWrite =
    | {action: 'update'; title?: string; type?: string; metadata?: MetadataInput}
    | {action: 'move'; folderId: string}
    | {action: 'withdraw' | 'submit' | 'archive' | 'restore'};

export type DocumentWriteRequest = DocumentWrite & {documentId: string; version: number};

export function sendDocumentWrite(client: ApiClient, request: DocumentWriteRequest, idempotencyKey: string) {
    const {documentId, version} = request;
    const params = {path: {id: documentId}, header: {'Idempotency-Key': idempotencyKey}};

    switch (request.action) {
        case 'update': {
            const body = {version, title: request.title, type: request.type, metadata: request.metadata};
            return client.sendRequest((http) => http.PATCH('/documents/{id}', {params, body}));
        }
        case 'move': {
            const body = {version, folderId: request.folderId};
            return client.sendRequest((http) => http.POST('/documents/{id}/move', {params, body}));
        }
        default: {
            const path = `/documents/{id}/${request.action}` as const;
            return client.sendRequest((http) => http.POST(path, {params, body: {version}}));
        }
    }
}

export function sendFileReplacement(
    client: ApiClient,
    {id, payload, files}: OutboxItemOfKind<'fileReplacement'>,
    onProgress: ProgressListener,
) {
    return client.sendUpload<DocumentWriteResult>({
        path: `/documents/${payload.documentId}/file`,
        idempotencyKey: id,
        fields: {version: String(payload.version), fileName: files[0].name},
        fileFieldName: 'file',
        files,
        onProgress,
    });
}

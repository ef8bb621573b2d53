import type {ApiClient} from '../create_client';
import type {MetadataInput} from '@contract/field-values';
import type {DocumentWriteResult} from '@typings/api';
import type {NamedOutboxFile} from '@typings/outbox';

export type DocumentWrite =
    | {action: 'update'; title?: string; type?: string; metadata?: MetadataInput}
    | {action: 'move'; folderId: string}
    | {action: 'replace_file'; file: NamedOutboxFile}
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
        case 'replace_file':
            return client.sendUpload<DocumentWriteResult>({
                path: `/documents/${documentId}/file`,
                idempotencyKey,
                fields: {version: String(version), fileName: request.file.name},
                fileFieldName: 'file',
                files: [request.file],
                onProgress: () => undefined,
            });
        default: {
            const path = `/documents/{id}/${request.action}` as const;
            return client.sendRequest((http) => http.POST(path, {params, body: {version}}));
        }
    }
}

import type {ApiClient} from '../create_client';
import type {CreatedDocument} from '@typings/api';
import type {OutboxItemOfKind} from '@typings/outbox';

export function sendScan(client: ApiClient, item: OutboxItemOfKind<'scan'>, onProgress: (fraction: number) => void) {
    const {type, title, metadata} = item.payload;
    return client.sendUpload<CreatedDocument>({
        path: '/documents/scan',
        idempotencyKey: item.id,
        fields: {type, title, metadata: JSON.stringify(metadata)},
        fileFieldName: 'pages',
        files: item.files,
        onProgress,
    });
}

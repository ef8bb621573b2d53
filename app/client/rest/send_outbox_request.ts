import {sendComment} from './comments';
import {sendMessage} from './discussions';
import {sendFileReplacement} from './document_writes';
import {sendFileUpload, sendScan} from './ingestion';
import {sendTaskAction} from './tasks';

import type {ApiClient} from '../create_client';
import type {OutboxItem, OutboxResponse} from '@typings/outbox';
import type {ProgressListener} from '@typings/platform/uploads';
import type {Result} from '@typings/result';

export function sendOutboxRequest(
    client: ApiClient,
    item: OutboxItem,
    onProgress: ProgressListener,
): Promise<Result<OutboxResponse>> {
    switch (item.kind) {
        case 'scan':
            return sendScan(client, item, onProgress);
        case 'upload':
            return sendFileUpload(client, item, onProgress);
        case 'fileReplacement':
            return sendFileReplacement(client, item, onProgress);
        case 'comment':
            return sendComment(client, item);
        case 'message':
            return sendMessage(client, item);
        case 'taskAction':
            return sendTaskAction(client, item, onProgress);
    }
}

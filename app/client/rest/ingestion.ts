import {IMAGE_CORNERS, shiftCorners} from '@utils/geometry';

import type {ApiClient} from '../create_client';
import type {CreatedDocument} from '@typings/api';
import type {NewDocumentPayload, OutboxItemOfKind, ScanPage} from '@typings/outbox';
import type {ProgressListener} from '@typings/platform/uploads';

function serializePayload({type, title, metadata}: NewDocumentPayload) {
    return {type, title, metadata: JSON.stringify(metadata)};
}

/** The server puts the first corner at the top left of the page, so the order of the corners carries the rotation. */
function getPageCorners({corners, quarterTurnCount}: ScanPage) {
    return quarterTurnCount > 0 ? shiftCorners(corners ?? IMAGE_CORNERS, quarterTurnCount) : corners;
}

export function sendScan(client: ApiClient, item: OutboxItemOfKind<'scan'>, onProgress: ProgressListener) {
    const pages: ScanPage[] = item.files;
    return client.sendUpload<CreatedDocument>({
        path: '/documents/scan',
        idempotencyKey: item.id,
        fields: {...serializePayload(item.payload), pageCorners: JSON.stringify(pages.map(getPageCorners))},
        fileFieldName: 'pages',
        files: pages,
        onProgress,
    });
}

export function sendFileUpload(client: ApiClient, item: OutboxItemOfKind<'upload'>, onProgress: ProgressListener) {
    return client.sendUpload<CreatedDocument>({
        path: '/documents/upload',
        idempotencyKey: item.id,
        fields: {...serializePayload(item.payload), fileName: item.files[0].name},
        fileFieldName: 'file',
        files: item.files,
        onProgress,
    });
}

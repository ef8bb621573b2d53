import {MAX_PAGE_BYTES} from '@contract/limits';
import {mapPreviewToPhoto, type ImageOutline} from '@utils/camera_coordinates';
import {logError} from '@utils/logger';

import {getOutboxFilePath} from './outbox_files';

import type {AppThunk} from '@store/create_store';
import type {ScanPage} from '@typings/outbox';
import type {Services} from '@typings/platform/services';
import type {Result} from '@typings/result';
import type {DetectedPage} from '@utils/page_detection/detect_page';

/** The long side of an A4 page at 200 dpi. */
const MAX_PAGE_SIDE_PIXELS = 2339;
const PREFERRED_PAGE_BYTES = 700_000;

const ENCODINGS = [
    {quality: 0.7, maxByteCount: PREFERRED_PAGE_BYTES},
    {quality: 0.5, maxByteCount: MAX_PAGE_BYTES},
    {quality: 0.3, maxByteCount: MAX_PAGE_BYTES},
];

/** Returns the first of ENCODINGS that fits its `maxByteCount`, or undefined when none fits. */
async function compressPage({images, files}: Services, photoUri: string) {
    for (const {quality, maxByteCount} of ENCODINGS) {
        const image = await images.encodeJpeg(photoUri, {maxSidePixels: MAX_PAGE_SIDE_PIXELS, quality});
        if (await files.getByteCount(image.uri) <= maxByteCount) {
            return image;
        }
        await files.deleteTemporaryFile(image.uri);
    }
    return undefined;
}

/** Compresses a photo and moves it into durable storage. Without `outline`, the page is the whole photo. */
export function saveScanPage(photoUri: string, outline?: ImageOutline & DetectedPage): AppThunk<Result<ScanPage>> {
    return async (_dispatch, _getState, {services}) => {
        try {
            const deletePhoto = () => services.files.deleteTemporaryFile(photoUri);
            const image = await compressPage(services, photoUri).finally(deletePhoto);
            if (!image) {
                return {error: {code: 'page_too_large'}};
            }
            const {uri, ...size} = image;
            const file = {path: getOutboxFilePath(`${services.generateId()}.jpg`), mimeType: 'image/jpeg'};
            await services.files.importFile(uri, file.path);

            const corners = outline ? mapPreviewToPhoto(outline, size) : null;
            const fingerprint = outline?.fingerprint;
            return {data: {...file, size, corners, detectedCorners: corners, quarterTurnCount: 0, fingerprint}};
        } catch (cause) {
            logError('saving a scan page failed', cause);
            return {error: {code: 'storage_failed'}};
        }
    };
}

import {MAX_PAGE_BYTES} from '@contract/limits';
import {logError} from '@utils/logger';

import type {AppThunk} from '@store/create_store';
import type {OutboxFile} from '@typings/outbox';
import type {Services} from '@typings/platform/services';
import type {Result} from '@typings/result';

/** The long side of an A4 page at 200 dpi. */
const MAX_PAGE_SIDE_PIXELS = 2339;
const JPEG_QUALITIES = [0.75, 0.55, 0.35];

/** Returns the URI of the best encoding that fits MAX_PAGE_BYTES, or undefined when none fits. */
async function compressPage({images, files}: Services, photoUri: string) {
    for (const quality of JPEG_QUALITIES) {
        const {uri} = await images.encodeJpeg(photoUri, {maxSidePixels: MAX_PAGE_SIDE_PIXELS, quality});
        if (await files.getByteCount(uri) <= MAX_PAGE_BYTES) {
            return uri;
        }
        await files.deleteTemporaryFile(uri);
    }
    return undefined;
}

/** Compresses a photo and moves it into durable storage. */
export function saveScanPage(photoUri: string): AppThunk<Result<OutboxFile>> {
    return async (_dispatch, _getState, {services}) => {
        try {
            const jpegUri = await compressPage(services, photoUri);
            await services.files.deleteTemporaryFile(photoUri);
            if (!jpegUri) {
                return {error: {code: 'page_too_large'}};
            }
            const path = `outbox/${services.generateId()}.jpg`;
            await services.files.importFile(jpegUri, path);
            return {data: {path, mimeType: 'image/jpeg'}};
        } catch (cause) {
            logError('saving a scan page failed', cause);
            return {error: {code: 'storage_failed'}};
        }
    };
}

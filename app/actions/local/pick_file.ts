import {MAX_FILE_BYTES} from '@contract/limits';
import {logError} from '@utils/logger';

import {getOutboxFilePath} from './outbox_files';

import type {AppThunk} from '@store/create_store';
import type {NamedOutboxFile} from '@typings/outbox';
import type {Result} from '@typings/result';

/** Opens the file picker and moves the chosen file into durable storage. `data` is null when the user cancels. */
export function pickOutboxFile(): AppThunk<Result<NamedOutboxFile | null>> {
    return async (_dispatch, _getState, {services}) => {
        try {
            const pickedFile = await services.pickFile();
            if (!pickedFile) {
                return {data: null};
            }
            const {uri, name, mimeType} = pickedFile;
            const byteCount = await services.files.getByteCount(uri);
            if (byteCount === 0 || byteCount > MAX_FILE_BYTES) {
                await services.files.deleteTemporaryFile(uri);
                return {error: {code: byteCount === 0 ? 'file_empty' : 'file_too_large'}};
            }
            const path = getOutboxFilePath(services.generateId());
            await services.files.importFile(uri, path);
            return {data: {path, mimeType: mimeType || 'application/octet-stream', name, byteCount}};
        } catch (cause) {
            logError('importing the picked file failed', cause);
            return {error: {code: 'storage_failed'}};
        }
    };
}

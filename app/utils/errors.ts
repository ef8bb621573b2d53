import type {SerializedError} from '@reduxjs/toolkit';
import type {AppError} from '@typings/result';

function isAppError(error: AppError | SerializedError): error is AppError {
    return error.code !== undefined && !('message' in error);
}

/** RTK Query reports an exception inside an endpoint as a SerializedError, which becomes `internal_error`. */
export function toAppError(error: AppError | SerializedError): AppError {
    return isAppError(error) ? error : {code: 'internal_error'};
}

/** Whether the same request can succeed later: no response, 429 or 5xx. */
export function isTransientError({status}: AppError) {
    return status === undefined || status === 429 || status >= 500;
}

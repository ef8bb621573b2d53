import type {ErrorCode, ErrorResponse} from './api';

type LocalErrorCode =
    | 'network_error'
    | 'request_timeout'
    | 'storage_failed'
    | 'preceding_item_discarded'
    | 'camera_failed'
    | 'passcode_missing'
    | 'unlock_failed';

/** The app's one error type. It is a plain object, so the store and the outbox can hold it. */
export type AppError = {
    code: ErrorCode | LocalErrorCode;

    /** The HTTP status. Undefined when no response of the Paraph server arrived. */
    status?: number;
    details?: ErrorResponse['details'];
};

export type Result<Data> = {data: Data; error?: undefined} | {data?: undefined; error: AppError};

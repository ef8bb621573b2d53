export type UploadFile = {fieldName: string; uri: string; mimeType: string};

/** Receives the transferred fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type UploadRequest = {
    url: string;
    headers: Record<string, string>;
    fields: Record<string, string>;
    files: UploadFile[];
    signal: AbortSignal;
    onProgress: ProgressListener;
};

/** Posts a multipart body. Rejects on a network failure or an abort. */
export type Uploader = (request: UploadRequest) => Promise<{status: number; bodyText: string}>;

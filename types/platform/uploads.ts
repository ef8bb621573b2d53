export type UploadFile = {fieldName: string; uri: string; mimeType: string};

export type UploadRequest = {
    url: string;
    headers: Record<string, string>;
    fields: Record<string, string>;
    files: UploadFile[];
    signal: AbortSignal;

    /** Receives the sent fraction, from 0 to 1. */
    onProgress: (fraction: number) => void;
};

/** Posts a multipart body. Rejects on a network failure or an abort. */
export type Uploader = (request: UploadRequest) => Promise<{status: number; bodyText: string}>;

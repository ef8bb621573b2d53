/** A `path` is relative to the app's private directory. A `uri` is absolute and can point anywhere on the device. */
export type FileService = {

    /** Moves a temporary file into durable storage. */
    importFile(temporaryUri: string, path: string): Promise<void>;
    getUri(path: string): Promise<string>;
    getByteCount(uri: string): Promise<number>;

    /** Both delete functions resolve also when the file does not exist. */
    deleteFile(path: string): Promise<void>;
    deleteTemporaryFile(uri: string): Promise<void>;
};

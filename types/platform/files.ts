/** Writes a file atomically: it appears at its path only after `commit`. */
export type FileWriter = {
    write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
    commit(): Promise<void>;

    /** Deletes the partial content. It does nothing after a successful `commit`. */
    discard(): Promise<void>;
};

/** A `path` is relative to the app's private directory. A `uri` is absolute and can point anywhere on the device. */
export type FileService = {

    /** Moves a temporary file into durable storage. */
    importFile(temporaryUri: string, path: string): Promise<void>;
    createWriter(path: string): Promise<FileWriter>;
    getUri(path: string): Promise<string>;
    getByteCount(uri: string): Promise<number>;
    getFreeByteCount(): Promise<number>;
    hasFile(path: string): Promise<boolean>;
    readText(path: string): Promise<string>;

    /** Reads the bytes from offset `begin` up to, and excluding, offset `end`. */
    readBase64(path: string, begin: number, end: number): Promise<string>;

    /** Returns the names of the direct children. A directory that does not exist is empty. */
    listDirectory(path: string): Promise<string[]>;

    /** Opens the system share sheet with a copy named `fileName`. The copy is stored under the file's directory. */
    shareFile(path: string, options: {fileName: string; mimeType: string}): Promise<void>;

    /** The delete functions resolve also when their target does not exist. */
    deleteFile(path: string): Promise<void>;
    deleteDirectory(path: string): Promise<void>;
    deleteTemporaryFile(uri: string): Promise<void>;
};

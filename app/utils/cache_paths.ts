/** Holds the downloaded files, in one directory per document. It is relative to the app's private directory. */
export const CACHE_DIRECTORY = 'cache';

/** Holds one directory per file id. */
export function getDocumentCacheDirectory(documentId: string) {
    return `${CACHE_DIRECTORY}/${documentId}`;
}
